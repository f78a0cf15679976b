import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';

import { IconTile, ListRow, showErrorToast } from '../../../components';
import { useAppLock } from '../../../contexts/AppLockContext';
import { COLORS } from '../../../theme';

export function AppLockRow() {
  const { t } = useTranslation();
  const { isEnabled, availability, enableLock, disableLock } = useAppLock();
  const isAvailable = availability === 'available';

  async function toggleLock() {
    if (isEnabled) await disableLock();
    else if (!(await enableLock())) showErrorToast(t('appLock.notEnabled'));
  }

  return (
    <ListRow
      leading={<IconTile icon="fingerprint" />}
      title={t('appLock.setting')}
      subtitle={isAvailable ? undefined : t(`appLock.unavailable.${availability}`)}
      maxSubtitleLines={0}
      trailing={
        <Switch
          accessibilityLabel={t('appLock.setting')}
          value={isEnabled}
          disabled={!isAvailable && !isEnabled}
          hitSlop={12}
          thumbColor={COLORS.surface}
          trackColor={{ false: COLORS.borderStrong, true: COLORS.primary }}
          onValueChange={toggleLock}
        />
      }
    />
  );
}
