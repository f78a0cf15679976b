import { object } from 'yup';

import { parseAccountNumber, parseIfsc, parsePhone } from '../../../utils/identifiers';
import { formatRupees, parseScaledInteger } from '../../../utils/numbers';
import {
  accountNumberSchema,
  createCheckedTextSchema,
  createRequiredTextSchema,
  ifscSchema,
  phoneSchema,
} from '../../../utils/validation';

const PAISE_PER_RUPEE = 100;

/**
 * @param {{amount: string, unit: 'rupees' | 'points'}} values
 * @returns {{points: number} | {errorCode: string}}
 */
export function parseAmount({ amount = '', unit }, rupeesPerPoint) {
  const { scaledValue: hundredths, errorCode } = parseScaledInteger(
    amount.replace(/^\s*(₹|rs\.?)/i, ''),
    2,
  );
  if (errorCode === 'required') return { errorCode: 'amount_required' };
  if (errorCode === 'too_many_decimals') return { errorCode: 'fractional_points' };
  if (errorCode) return { errorCode };

  const paisePerPoint = Math.round(rupeesPerPoint * PAISE_PER_RUPEE);
  const points = unit === 'rupees' ? hundredths / paisePerPoint : hundredths / 100;
  return Number.isInteger(points) ? { points } : { errorCode: 'fractional_points' };
}

export function formatAmount(points, unit, rupeesPerPoint) {
  return String(unit === 'rupees' ? points * rupeesPerPoint : points);
}

export function createInitialValues(user, rules) {
  return {
    kind: rules.redemption.kinds[0],
    amount: formatAmount(rules.redemption.minPoints, 'rupees', rules.rupeesPerPoint),
    unit: 'rupees',
    mobileOperator: '',
    phone: user.phone.replace('+91', ''),
    brand: '',
    accountHolder: user.name,
    accountNumber: '',
    repeatedAccountNumber: '',
    ifsc: '',
  };
}

/** @returns {'balance' | 'offline' | 'dailyLimit' | null} Why the user cannot redeem now. */
export function findBlocker({ isOnline, balance, remainingToday }, rules) {
  if (balance < rules.redemption.minPoints) return 'balance';
  if (!isOnline) return 'offline';
  return remainingToday === 0 ? 'dailyLimit' : null;
}

function findAmountError(values, rules, balance) {
  const { points, errorCode } = parseAmount(values, rules.rupeesPerPoint);
  const { minPoints } = rules.redemption;
  const createLimitError = (code, limit) => ({
    code,
    limit,
    rupees: formatRupees(limit * rules.rupeesPerPoint),
  });

  if (errorCode) return { code: errorCode, limit: rules.rupeesPerPoint };
  if (points < minPoints) return createLimitError('below_minimum', minPoints);
  return points > balance ? createLimitError('above_balance', balance) : null;
}

function findRepeatError(text, { accountNumber = '' }) {
  return parseAccountNumber(text) === parseAccountNumber(accountNumber)
    ? null
    : { code: 'account_number_mismatch' };
}

export function createRedemptionSchema(kind, rules, balance) {
  const maxLength = rules.textLimits.name;
  const detailSchemasByKind = {
    recharge: {
      mobileOperator: createRequiredTextSchema(maxLength, 'choice_required'),
      phone: phoneSchema,
    },
    voucher: { brand: createRequiredTextSchema(maxLength, 'choice_required') },
    bank_transfer: {
      accountHolder: createRequiredTextSchema(maxLength),
      accountNumber: accountNumberSchema,
      repeatedAccountNumber: createCheckedTextSchema(findRepeatError),
      ifsc: ifscSchema,
    },
  };
  return object({
    amount: createCheckedTextSchema((_text, values) => findAmountError(values, rules, balance)),
    ...detailSchemasByKind[kind],
  });
}

/** Converts valid form values to the body of POST /redemptions. */
export function buildRedemption(values, rupeesPerPoint) {
  const detailsByKind = {
    recharge: { mobileOperator: values.mobileOperator, phone: parsePhone(values.phone) },
    voucher: { brand: values.brand },
    bank_transfer: {
      accountHolder: values.accountHolder.trim(),
      accountNumber: parseAccountNumber(values.accountNumber),
      ifsc: parseIfsc(values.ifsc),
    },
  };
  return {
    kind: values.kind,
    points: parseAmount(values, rupeesPerPoint).points,
    details: detailsByKind[values.kind],
  };
}

export function mapServerField(field) {
  return field === 'points' ? 'amount' : field.replace('details.', '');
}
