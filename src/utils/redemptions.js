import isEqual from 'lodash/isEqual';

export const REWARD_ICONS = {
  recharge: 'cellphone',
  voucher: 'gift-outline',
  bank_transfer: 'bank-outline',
};

export const DETAIL_FIELDS_BY_KIND = {
  recharge: ['mobileOperator', 'phone'],
  voucher: ['brand'],
  bank_transfer: ['accountHolder', 'accountNumber', 'ifsc'],
};

export const REDEMPTION_STATES = {
  pending: { icon: 'clock-outline', tone: 'primary' },
  held: { icon: 'shield-search', tone: 'warning' },
  processing: { icon: 'progress-clock', tone: 'primary' },
  paid: { icon: 'check-circle', tone: 'success' },
  failed: { icon: 'close-circle', tone: 'danger' },
};

/** @returns {keyof REDEMPTION_STATES} The status, or 'held' while an operator must release it. */
export function getRedemptionState({ status, requiresReview }) {
  return status === 'pending' && requiresReview ? 'held' : status;
}

/** Omits what the server rewrites: it cleans `accountHolder` and masks `accountNumber`. */
function getComparableFields({ kind, points, details }) {
  const { mobileOperator, phone, brand, ifsc, accountNumber } = details;
  return [kind, points, mobileOperator, phone, brand, ifsc, accountNumber?.slice(-4)];
}

/** True when `redemption` pays the amount of `requestBody` to the same destination. */
export function isSameRedemption(redemption, requestBody) {
  return isEqual(getComparableFields(redemption), getComparableFields(requestBody));
}
