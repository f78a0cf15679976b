import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { BounceIn } from 'react-native-reanimated';

import { NavyPanel, Sheet, TierBadge, TierMedal } from '../../../components';
import { useCurrentUser, useProgramRules } from '../../../contexts/AccountContext';
import { useStoredValue } from '../../../hooks/useStoredValue';
import { useWallet } from '../../../hooks/useWallet';
import { findTierRule } from '../../../utils/points';
import { styles } from './styles';

/**
 * Celebrates a tier above the last one that the user has seen on this phone. It waits for the
 * tabs to be in front, so that it never interrupts a form or the camera.
 */
export function TierCelebration() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const user = useCurrentUser();
  const { tiers } = useProgramRules();
  const tier = useWallet().data?.tier;
  const [seenTier, storeSeenTier] = useStoredValue(`seen-tier/${user.id}`);

  useEffect(() => {
    if (tier && seenTier === null) storeSeenTier(tier);
  }, [tier, seenTier, storeSeenTier]);

  if (!isFocused || !tier || !seenTier) return null;
  const { minLifetimePoints, multiplier } = findTierRule(tiers, tier);
  if (minLifetimePoints <= findTierRule(tiers, seenTier).minLifetimePoints) return null;

  return (
    <Sheet
      title={t('tierCelebration.title', { tier: t(`tiers.${tier}`) })}
      message={t('tierCelebration.message', { multiplier })}
      closeLabel={t('common.continue')}
      onClose={() => storeSeenTier(tier)}
    >
      <NavyPanel style={styles.panel}>
        <Animated.View entering={BounceIn.delay(200)}>
          <TierMedal tier={tier} size={112} />
        </Animated.View>
        <TierBadge tier={tier} />
      </NavyPanel>
    </Sheet>
  );
}
