import { string } from 'yup';

import { getFieldErrorMessage } from './errorMessages';
import { parseAccountNumber, parseIfsc, parsePhone, parsePinCode } from './identifiers';

/** yup calls the returned function at validation time, so it uses the current language. */
export function createMessage(code, limit) {
  return () => getFieldErrorMessage({ code, limit });
}

export function createOptionalTextSchema(maxLength) {
  return string().trim().max(maxLength, createMessage('too_long', maxLength));
}

export function createRequiredTextSchema(maxLength, requiredCode = 'required') {
  return createOptionalTextSchema(maxLength).required(createMessage(requiredCode));
}

function createIdentifierSchema(parseIdentifier, errorCode) {
  return string().test(
    errorCode,
    createMessage(errorCode),
    (text = '') => parseIdentifier(text) !== null,
  );
}

/** `findError(text, siblingValues)` returns `{code, limit?}`, or null for valid text. */
export function createCheckedTextSchema(findError) {
  return string().test('checked', (text = '', { parent, createError }) => {
    const error = findError(text, parent);
    return error ? createError({ message: getFieldErrorMessage(error) }) : true;
  });
}

export const phoneSchema = createIdentifierSchema(parsePhone, 'invalid_phone');
export const pinCodeSchema = createIdentifierSchema(parsePinCode, 'invalid_pin_code');
export const ifscSchema = createIdentifierSchema(parseIfsc, 'invalid_ifsc');
export const accountNumberSchema = createIdentifierSchema(
  parseAccountNumber,
  'invalid_account_number',
);
