import { getErrorMessage, getFieldErrorMessage } from './errorMessages';

test('a lock of 61 s is rounded up to 2 minutes', () => {
  expect(getErrorMessage({ code: 'phone_locked', retryAfterSeconds: 61 })).toBe(
    'Too many wrong codes. This number is locked for 2 min.',
  );
});

test('an error with fields gives the message of its first field', () => {
  const error = { code: 'validation_failed', fields: [{ code: 'too_long', limit: 300 }] };

  expect(getErrorMessage(error)).toBe('Use at most 300 characters.');
});

test('an error code of a newer server gets the general message', () => {
  expect(getErrorMessage({ code: 'future_code' })).toBe('Something went wrong. Try again.');
});

test('a field error code of a newer server gets the general message', () => {
  expect(getFieldErrorMessage({ code: 'future_code' })).toBe(
    'This is not valid. Check it and try again.',
  );
});
