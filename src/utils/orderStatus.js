import { t } from 'i18next';

import { countDaysUntil, formatDay } from './dates';

export const ORDER_STEPS = ['requested', 'accepted', 'dispatched', 'delivered', 'completed'];

/** `step` counts the ORDER_STEPS reached. It is 0 for an order that will not complete. */
export const ORDER_STATUSES = {
  requested: { icon: 'clock-outline', tone: 'primary', step: 1 },
  accepted: { icon: 'check', tone: 'primary', step: 2 },
  dispatched: { icon: 'truck-fast', tone: 'primary', step: 3 },
  delivered: { icon: 'truck-check', tone: 'success', step: 4 },
  flagged: { icon: 'flag', tone: 'warning', step: 4 },
  completed: { icon: 'check-decagram', tone: 'success', step: 5 },
  declined: { icon: 'close-circle', tone: 'danger', step: 0 },
  cancelled: { icon: 'cancel', tone: 'neutral', step: 0 },
};

export const STATUSES_BY_TAB = {
  active: ['requested', 'accepted', 'dispatched', 'delivered', 'flagged'],
  completed: ['completed'],
  cancelled: ['cancelled', 'declined'],
};

export function isOrderActive(order) {
  return STATUSES_BY_TAB.active.includes(order.status);
}

/** @returns {'dealer' | 'requester'} The side of the user who reads the order. */
export function getReaderSide(order) {
  return order.counterparty.role === 'dealer' ? 'requester' : 'dealer';
}

/** Says who must act next. */
export function describeNextStep(order) {
  if (order.status === 'flagged' && order.allowedActions.includes('submit_pod')) {
    return t('orders.nextStep.latePod');
  }
  return t(`orders.nextStep.${getReaderSide(order)}.${order.status}`);
}

export function describeDueDate(preferredDate) {
  const dayCount = countDaysUntil(preferredDate);
  if (dayCount < 0) return t('orders.overdue', { count: -dayCount });
  return t('orders.due', { day: formatDay(preferredDate) });
}
