import { t } from 'i18next';

import { parseScaledInteger } from './numbers';

// The decimal places of each unit that make one gram, the smallest quantity.
export const DECIMAL_PLACES_BY_UNIT = { kg: 3, tonne: 6 };

const BAR_LENGTH_M = 12;
// A steel bar with a diameter of d mm weighs d² / 162.2 kg a metre.
const BAR_WEIGHT_DIVISOR = 162.2;
const RIBBED_BAR_LINES = ['rebar', 'premium_bar'];

/**
 * @param {'kg' | 'tonne'} unit
 * @returns {{quantityKg: number} | {errorCode: string}}
 */
export function parseQuantity(text, unit) {
  const { scaledValue: grams, errorCode } = parseScaledInteger(text, DECIMAL_PLACES_BY_UNIT[unit]);
  return errorCode ? { errorCode } : { quantityKg: grams / 1000 };
}

export function convertToGrams(quantityKg) {
  return Math.round(quantityKg * 1000);
}

/** Uses tonnes from 1,000 kg, unless that would round the quantity. */
export function formatQuantity(quantityKg) {
  return quantityKg >= 1000 && Number.isInteger(quantityKg)
    ? t('units.tonneAmount', { value: quantityKg / 1000 })
    : t('units.kgAmount', { value: quantityKg });
}

/** Rounds a total of 1,000 kg or more to 0.1 tonne. */
export function formatTonnage(totalKg) {
  return formatQuantity(totalKg >= 1000 ? Math.round(totalKg / 100) * 100 : totalKg);
}

/** @returns {number} The count of 12 m bars, or 0 when `spec` is not a bar diameter in mm. */
export function estimateBarCount({ productLine, spec, quantityKg }) {
  const diameterMm = Number(spec.trim().match(/^(\d+)\s*mm$/i)?.[1]);
  if (!RIBBED_BAR_LINES.includes(productLine) || !diameterMm) return 0;
  return Math.round(quantityKg / ((BAR_LENGTH_M * diameterMm ** 2) / BAR_WEIGHT_DIVISOR));
}
