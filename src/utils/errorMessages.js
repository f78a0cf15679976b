import { t } from 'i18next';

/** Translates a field error of the server or of a form's own validation. */
export function getFieldErrorMessage({ code, ...values }) {
  return t([`fieldErrors.${code}`, 'fieldErrors.invalid'], values);
}

/** Translates an ApiError, or a stored refusal, into the cause that the user reads. */
export function getErrorMessage({ code, fields, attemptsLeft, retryAfterSeconds }) {
  if (fields?.length > 0) return getFieldErrorMessage(fields[0]);
  return t([`errors.${code}`, 'errors.internal_error'], {
    count: attemptsLeft ?? undefined,
    seconds: retryAfterSeconds,
    minutes: Math.ceil(retryAfterSeconds / 60),
  });
}
