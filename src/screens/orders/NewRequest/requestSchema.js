import { array, mixed, object } from 'yup';

import { countDaysUntil } from '../../../utils/dates';
import { DECIMAL_PLACES_BY_UNIT, parseQuantity } from '../../../utils/quantity';
import {
  createCheckedTextSchema,
  createMessage,
  createOptionalTextSchema,
  createRequiredTextSchema,
  pinCodeSchema,
} from '../../../utils/validation';

function findQuantityError(text, unit, maxQuantityKg) {
  const { quantityKg, errorCode } = parseQuantity(text, unit);
  if (errorCode === 'required' || quantityKg === 0) return { code: 'quantity_required' };
  if (errorCode) return { code: errorCode, limit: DECIMAL_PLACES_BY_UNIT[unit] };
  return quantityKg > maxQuantityKg ? { code: 'quantity_too_large', limit: maxQuantityKg } : null;
}

function findDateError(isoDate, maxDayCount) {
  const dayCount = countDaysUntil(isoDate);
  if (dayCount < 0) return { code: 'date_in_past' };
  return dayCount > maxDayCount ? { code: 'date_too_far', limit: maxDayCount } : null;
}

function findProductError(productId, products) {
  return products.some(({ id, active }) => id === productId && active)
    ? null
    : { code: 'product_unavailable' };
}

export function createRequestSchema({ orders, textLimits }, products) {
  const lineSchema = object({
    productId: createCheckedTextSchema((productId) => findProductError(productId, products)),
    spec: createRequiredTextSchema(textLimits.spec, 'spec_required'),
    quantity: createCheckedTextSchema((text, line) =>
      findQuantityError(text, line.unit, orders.maxQuantityKg),
    ),
  });
  return object({
    lines: array(lineSchema),
    site: mixed().required(createMessage('site_pin_required')),
    address: createRequiredTextSchema(textLimits.address, 'address_required'),
    pinCode: pinCodeSchema,
    preferredDate: createCheckedTextSchema((isoDate) =>
      findDateError(isoDate, orders.maxPreferredDateDays),
    ),
    projectName: createOptionalTextSchema(textLimits.name),
    dealer: mixed().required(createMessage('dealer_required')),
    note: createOptionalTextSchema(textLimits.note),
  });
}
