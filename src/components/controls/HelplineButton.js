import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { useProgramRules } from '../../contexts/AccountContext';
import { startPhoneCall } from '../feedback/phoneCall';

export function HelplineButton({ variant = 'outline' }) {
  const { t } = useTranslation();
  const { helplinePhone } = useProgramRules();
  return (
    <Button
      variant={variant}
      icon="phone"
      label={t('common.callHelpline', { phone: helplinePhone })}
      onPress={() => startPhoneCall(helplinePhone)}
    />
  );
}
