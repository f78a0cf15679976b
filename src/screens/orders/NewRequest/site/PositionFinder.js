import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationRecoveryButton, Notice } from '../../../../components';
import { useLocationWatch } from '../../../../hooks/useLocationWatch';

/** Reports the first fix and each more accurate one, and explains why there is none. */
export function PositionFinder({ onBetterFix }) {
  const { t } = useTranslation();
  const bestAccuracyRef = useRef(null);

  const { access, fix, missingFixReason, restartWatch } = useLocationWatch((nextFix) => {
    const accuracyM = nextFix.accuracyM ?? Infinity;
    if (bestAccuracyRef.current !== null && accuracyM >= bestAccuracyRef.current) return;
    bestAccuracyRef.current = accuracyM;
    onBetterFix(nextFix);
  });

  if (fix && access === 'precise') return null;
  const state = access === 'approximate' ? access : missingFixReason;
  const isSearching = state === 'locating';
  return (
    <Notice
      icon={isSearching ? 'crosshairs-question' : 'map-marker-alert-outline'}
      tone={isSearching ? 'primary' : 'warning'}
      title={t(`location.states.${state}`)}
      message={t(`sitePin.advice.${state}`)}
    >
      <LocationRecoveryButton state={state} onRetry={restartWatch} />
    </Notice>
  );
}
