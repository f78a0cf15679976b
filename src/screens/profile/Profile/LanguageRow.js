import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { styles } from './styles';
import { AppText, IconTile, Row, SegmentedControl, showErrorToast } from '../../../components';
import { useCurrentUser } from '../../../contexts/AccountContext';
import { useUpdateProfile } from '../../../hooks/useProfile';
import { LANGUAGES } from '../../../i18n/language';
import { COLORS } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessages';

export function LanguageRow() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();

  function changeLanguage(language) {
    updateProfile.mutate(
      { language },
      { onError: (error) => showErrorToast(getErrorMessage(error)) },
    );
  }

  return (
    <Row isWrapping>
      <IconTile icon={updateProfile.isPending ? undefined : 'translate'}>
        <ActivityIndicator color={COLORS.primary} />
      </IconTile>
      <AppText variant="bodyStrong" style={styles.languageTitle}>
        {t('profile.language')}
      </AppText>
      <SegmentedControl
        label={t('profile.language')}
        options={LANGUAGES.map(({ code, name }) => ({ value: code, label: name }))}
        value={user.language}
        isInline
        onChange={changeLanguage}
      />
    </Row>
  );
}
