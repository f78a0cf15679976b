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

/** Compares a request body with a stored redemption, whose account number is masked. */
export function isSameRedemption(first, second) {
  const extractTerms = ({ kind, points, details }) => ({
    kind,
    points,
    ...details,
    accountNumber: details.accountNumber?.slice(-4),
  });
  return isEqual(extractTerms(first), extractTerms(second));
}
