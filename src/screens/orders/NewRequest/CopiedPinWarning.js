import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';

/** Appears when the address differs from that of the earlier order whose pin the form holds. */
export function CopiedPinWarning() {
  const { t } = useTranslation();
  const { site, address } = useFormikContext().values;
  if (!site?.copiedAddress || site.copiedAddress === address) return null;

  return (
    <Notice
      icon="alert"
      tone="warning"
      title={t('sitePin.addressChanged')}
      message={t('sitePin.addressChangedAdvice', { address: site.copiedAddress })}
    />
  );
}
