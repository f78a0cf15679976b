import { getReaderSide, isOrderActive } from '../../../utils/orderStatus';

// Each status allows at most one action that advances the order. It comes first.
const ACTIONS_BY_PRIORITY = [
  'accept',
  'dispatch',
  'submit_pod',
  'confirm',
  'decline',
  'cancel',
  'dispute',
];

/** Returns the order's `allowedActions`, or else what the user can do next outside the order. */
export function listFooterActions(order) {
  if (order.allowedActions.length > 0) {
    return ACTIONS_BY_PRIORITY.filter((action) => order.allowedActions.includes(action));
  }
  if (order.status === 'flagged') return ['call_helpline'];
  return getReaderSide(order) === 'requester' && !isOrderActive(order) ? ['order_again'] : [];
}
