import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';

export function NewRequestButton({ projectName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="accent"
      icon="plus"
      label={t('newRequest.title')}
      onPress={() => navigation.navigate('NewRequest', { projectName })}
    />
  );
}
