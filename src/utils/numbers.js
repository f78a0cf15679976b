import { normalizeDigits } from './identifiers';

const numberFormat = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 3 });
const paiseFormat = new Intl.NumberFormat('en-IN', { minimumFractionDigits: 2 });

// Indian (1,00,000) or international (100,000) grouping, with commas or spaces.
const GROUPED_NUMBER = /^[1-9]\d{0,2}([, ]\d{2,3})*[, ]\d{3}(\.\d*)?$/;
const PLAIN_NUMBER = /^(\d+\.?\d*|\.\d+)$/;

export function formatNumber(value) {
  return numberFormat.format(value);
}

export function formatSignedNumber(value) {
  return `${value < 0 ? '−' : '+'}${formatNumber(Math.abs(value))}`;
}

export function formatRupees(rupees) {
  return `₹${Number.isInteger(rupees) ? formatNumber(rupees) : paiseFormat.format(rupees)}`;
}

/**
 * Parses typed text into an exact integer: the number multiplied by 10 ** decimalPlaces.
 *
 * @returns {{scaledValue: number} | {errorCode: string}}
 */
export function parseScaledInteger(text, decimalPlaces) {
  const input = normalizeDigits(text).trim();
  if (input === '') return { errorCode: 'required' };

  const plainInput = GROUPED_NUMBER.test(input) ? input.replace(/[, ]/g, '') : input;
  if (!PLAIN_NUMBER.test(plainInput)) {
    return { errorCode: /^[\d.]*,[\d.,]*$/.test(input) ? 'ambiguous_comma' : 'not_a_number' };
  }

  const [wholeDigits, fractionDigits = ''] = plainInput.split('.');
  const significantFraction = fractionDigits.replace(/0+$/, '');
  if (significantFraction.length > decimalPlaces) return { errorCode: 'too_many_decimals' };
  return { scaledValue: Number(wholeDigits + significantFraction.padEnd(decimalPlaces, '0')) };
}
