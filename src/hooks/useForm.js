import { useFormik } from 'formik';
import { useState } from 'react';

import { getErrorMessage, getFieldErrorMessage } from '../utils/errorMessages';

/** @returns {boolean} False when the ApiError names none of the form's fields. */
export function showFieldErrors(form, { fields = [] }, mapServerField) {
  const fieldErrors = fields.filter(
    ({ field }) => mapServerField(field).split('.')[0] in form.values,
  );
  for (const fieldError of fieldErrors) {
    form.setFieldError(mapServerField(fieldError.field), getFieldErrorMessage(fieldError));
  }
  return fieldErrors.length > 0;
}

/**
 * Formik with the app's conventions:
 * - Errors appear after a failed submit, and then follow the typing.
 * - An ApiError that `onSubmit` throws appears at the fields that it names. Any other error
 *   becomes the message `form.status`.
 *
 * @param {object} config
 * @param {(serverField: string) => string} [config.mapServerField] Converts an API field path to
 *   the form's field name.
 */
export function useForm({
  initialValues,
  validationSchema,
  onSubmit,
  mapServerField = (field) => field,
}) {
  const [validateOnChange, setValidateOnChange] = useState(false);

  async function submitValues(values) {
    form.setStatus(undefined);
    try {
      await onSubmit(values);
    } catch (error) {
      if (!showFieldErrors(form, error, mapServerField)) form.setStatus(getErrorMessage(error));
    }
  }

  const form = useFormik({
    initialValues,
    validationSchema,
    validateOnChange,
    onSubmit: submitValues,
  });
  const hasErrors = !form.isValid;
  if (validateOnChange !== hasErrors) setValidateOnChange(hasErrors);
  return form;
}
