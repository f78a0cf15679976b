import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { ErrorText } from './Field';

/**
 * Submits the enclosing form. After a failed request it shows the cause and offers Retry.
 * A form whose invalid fields can be scrolled out of sight passes `invalidMessage`.
 */
export function SubmitButton({ label, invalidMessage, ...buttonProps }) {
  const { t } = useTranslation();
  const { status, isValid, isSubmitting, submitForm } = useFormikContext();
  return (
    <>
      <ErrorText message={isValid ? status : invalidMessage} />
      <Button
        label={status ? t('common.retry') : label}
        isLoading={isSubmitting}
        onPress={submitForm}
        {...buttonProps}
      />
    </>
  );
}
