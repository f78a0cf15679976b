// Conversions between the New Request form's values and the API's orders.

import { countDaysUntil, getIsoDateFromToday } from '../../../utils/dates';
import { parsePinCode } from '../../../utils/identifiers';
import { parseQuantity } from '../../../utils/quantity';

export function createEmptyLine(productId, unit = 'kg') {
  return { productId, spec: '', quantity: '', unit };
}

export function createEmptyValues({ products, pinCode, projectName }) {
  return {
    lines: [createEmptyLine((products.find(({ active }) => active) ?? products[0]).id)],
    // {pin} from the map, {pin, accuracyM} from GPS, or {pin, copiedAddress} from an earlier order.
    site: null,
    address: '',
    pinCode,
    preferredDate: getIsoDateFromToday(1),
    projectName: projectName ?? '',
    dealer: null,
    note: '',
  };
}

function convertToFormLine({ productId, spec, quantityKg }) {
  return { productId, spec, quantity: String(quantityKg), unit: 'kg' };
}

export function copySiteValues({ sitePin, address, pinCode, projectName }) {
  return {
    site: { pin: sitePin, copiedAddress: address },
    address,
    pinCode,
    projectName: projectName ?? '',
    dealer: null,
  };
}

/** Repeats an order for tomorrow. After a decline or cancellation the user picks the dealer. */
export function copyOrderValues(order) {
  const { id, displayName } = order.counterparty;
  const keepsDealer = displayName !== null && !['declined', 'cancelled'].includes(order.status);
  return {
    ...copySiteValues(order),
    lines: order.lines.map(convertToFormLine),
    preferredDate: getIsoDateFromToday(1),
    dealer: keepsDealer ? { id, businessName: displayName } : null,
    note: '',
  };
}

export function copyDraftValues({ request, dealerName, refusal }) {
  const isDealerRefused = refusal.fields.some(({ field }) => field === 'dealerId');
  const isDateInPast = countDaysUntil(request.preferredDate) < 0;
  return {
    ...copySiteValues(request),
    lines: request.lines.map(convertToFormLine),
    preferredDate: isDateInPast ? getIsoDateFromToday(0) : request.preferredDate,
    dealer: isDealerRefused ? null : { id: request.dealerId, businessName: dealerName },
    note: request.note ?? '',
  };
}

/** Adds the product's line and rate. `quantityKg` is 0 while the typed quantity is invalid. */
export function resolveLine(line, products) {
  const product = products.find(({ id }) => id === line.productId);
  return {
    productLine: product.line,
    pointsPerTonne: product.pointsPerTonne,
    spec: line.spec,
    quantityKg: parseQuantity(line.quantity, line.unit).quantityKg ?? 0,
  };
}

/** @returns {import('../../../services/schema').OrderCreate} */
export function buildRequest(values) {
  return {
    dealerId: values.dealer.id,
    lines: values.lines.map(({ productId, spec, quantity, unit }) => ({
      productId,
      spec: spec.trim(),
      quantityKg: parseQuantity(quantity, unit).quantityKg,
    })),
    address: values.address.trim(),
    pinCode: parsePinCode(values.pinCode),
    sitePin: values.site.pin,
    preferredDate: values.preferredDate,
    projectName: values.projectName.trim() || null,
    note: values.note.trim() || null,
  };
}

export function mapServerField(field) {
  return field
    .replace('quantityKg', 'quantity')
    .replace('dealerId', 'dealer')
    .replace(/^sitePin.*/, 'site');
}
