import { useFormik } from 'formik';
import { useState } from 'react';

import { getErrorMessage, getFieldErrorMessage } from '../../utils/errorMessages';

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
  const [hasErrors, setHasErrors] = useState(false);

  async function submitValues(values, { setFieldError, setStatus }) {
    setStatus(undefined);
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldErrors = (error.fields ?? []).filter(
        ({ field }) => mapServerField(field).split('.')[0] in values,
      );
      for (const fieldError of fieldErrors) {
        setFieldError(mapServerField(fieldError.field), getFieldErrorMessage(fieldError));
      }
      if (fieldErrors.length === 0) setStatus(getErrorMessage(error));
    }
  }

  const form = useFormik({
    initialValues,
    validationSchema,
    validateOnChange: hasErrors,
    onSubmit: submitValues,
  });
  if (hasErrors === form.isValid) setHasErrors(!form.isValid);
  return form;
}
