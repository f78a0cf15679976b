// Each parse function returns the canonical form of typed or pasted text, or null if it is invalid.

const DEVANAGARI_DIGITS = '०१२३४५६७८९';
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const SEPARATORS = /[\s().\u2010-\u2015-]/g;

/** Converts Devanagari and full-width digits to ASCII, and drops the marks that pasting adds. */
export function normalizeDigits(text) {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[०-९]/g, (digit) => DEVANAGARI_DIGITS.indexOf(digit));
}

export function extractDigits(text) {
  return normalizeDigits(text).replace(/\D/g, '');
}

function matchIdentifier(text, pattern) {
  const match = normalizeDigits(text).replace(SEPARATORS, '').toUpperCase().match(pattern);
  return match ? match[1] : null;
}

/** @returns {string | null} The number in E.164 format. */
export function parsePhone(text) {
  const nationalNumber = matchIdentifier(text, /^(?:\+910?|0091|91|0)?([6-9]\d{9})$/);
  return nationalNumber && `+91${nationalNumber}`;
}

export function parsePinCode(text) {
  return matchIdentifier(text, /^([1-9]\d{5})$/);
}

export function parseIfsc(text) {
  return matchIdentifier(text, /^([A-Z]{4}0[A-Z0-9]{6})$/);
}

export function parseAccountNumber(text) {
  return matchIdentifier(text, /^(\d{9,18})$/);
}

/** Groups the digits of a mobile or toll-free number. */
export function formatPhone(phone) {
  return phone
    .replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2')
    .replace(/^1800(\d{3})(\d+)$/, '1800\u00A0$1\u00A0$2');
}

export function maskAccountNumber(accountNumber) {
  return `•••• ${accountNumber.slice(-4)}`;
}
