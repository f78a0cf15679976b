import { useTranslation } from 'react-i18next';

import { useProgramRules } from '../../contexts/AccountContext';
import { formatPhone } from '../../utils/identifiers';
import { startPhoneCall } from '../feedback/phoneCall';
import { Button } from './Button';

export function HelplineButton({ variant = 'outline' }) {
  const { t } = useTranslation();
  const { helplinePhone } = useProgramRules();
  return (
    <Button
      variant={variant}
      icon="phone"
      label={t('common.callHelpline', { phone: formatPhone(helplinePhone) })}
      onPress={() => startPhoneCall(helplinePhone)}
    />
  );
}
