import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { IconTile, ListRow, SegmentedControl, showErrorToast } from '../../../components';
import { useCurrentUser } from '../../../contexts/AccountContext';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useUpdateProfile } from '../../../hooks/useProfile';
import { LANGUAGES } from '../../../i18n/language';
import { COLORS } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessages';

const MIN_ROW_WIDTH = 330;

export function LanguageRow() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const isNarrow = useIsNarrow(MIN_ROW_WIDTH);

  function changeLanguage(language) {
    updateProfile.mutate(
      { language },
      { onError: (error) => showErrorToast(getErrorMessage(error)) },
    );
  }

  const control = (
    <SegmentedControl
      label={t('profile.language')}
      options={LANGUAGES.map(({ code, name }) => ({ value: code, label: name }))}
      value={user.language}
      isInline={!isNarrow}
      onChange={changeLanguage}
    />
  );

  return (
    <>
      <ListRow
        leading={
          <IconTile icon={updateProfile.isPending ? undefined : 'translate'}>
            <ActivityIndicator color={COLORS.primary} />
          </IconTile>
        }
        title={t('profile.language')}
        trailing={isNarrow ? null : control}
      />
      {isNarrow ? control : null}
    </>
  );
}
