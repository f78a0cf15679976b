import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../contexts/AdaptersContext';
import { Button } from '../controls/Button';

/** The button that resolves a location problem. Other values of `state` render nothing. */
export function LocationRecoveryButton({ state, onRetry }) {
  const { t } = useTranslation();
  const { systemSettings } = useAdapters();
  const openAppSettings = {
    icon: 'cog-outline',
    label: t('common.openSettings'),
    onPress: systemSettings.openAppSettings,
  };
  const propsByState = {
    denied: openAppSettings,
    approximate: openAppSettings,
    disabled: {
      icon: 'crosshairs-gps',
      label: t('location.turnOn'),
      onPress: systemSettings.openLocationSettings,
    },
    no_fix: { icon: 'refresh', label: t('location.tryAgain'), onPress: onRetry },
  };
  return propsByState[state] ? (
    <Button variant="outline" isCompact {...propsByState[state]} />
  ) : null;
}
