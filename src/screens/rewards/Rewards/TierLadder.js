import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption, Card, FittedText, TierMedal } from '../../../components';
import { useProgramRules } from '../../../contexts/AccountContext';
import { formatNumber } from '../../../utils/numbers';
import { styles } from './styles';

export function TierLadder({ currentTier }) {
  const { t } = useTranslation();
  const { tiers } = useProgramRules();
  return (
    <Card style={styles.ladder}>
      {tiers.map(({ tier, minLifetimePoints, multiplier }) => (
        <View
          key={tier}
          accessible
          aria-selected={tier === currentTier}
          style={[styles.tier, tier === currentTier && styles.currentTier]}
        >
          <TierMedal tier={tier} />
          <FittedText variant="captionStrong" style={styles.tierName}>
            {t(`tiers.${tier}`)}
          </FittedText>
          <Caption>{formatNumber(minLifetimePoints)}</Caption>
          <Caption>{`${multiplier}×`}</Caption>
        </View>
      ))}
    </Card>
  );
}
