import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useProgramRules } from '../../contexts/AccountContext';
import { RADII, SIZES, SPACING, TIER_COLORS } from '../../theme';
import { findTierRule } from '../../utils/points';
import { joinParts } from '../../utils/text';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';

function TierSurface({ tier, iconSize, style, children }) {
  const { gradient, color } = TIER_COLORS[tier];
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.surface, style]}
    >
      <Icon name="medal-outline" size={iconSize} color={color} />
      {children}
    </LinearGradient>
  );
}

export function TierMedal({ tier, size = SIZES.tile }) {
  return <TierSurface tier={tier} iconSize={size * 0.55} style={{ width: size, height: size }} />;
}

export function TierBadge({ tier }) {
  const { t } = useTranslation();
  const { multiplier } = findTierRule(useProgramRules().tiers, tier);
  return (
    <TierSurface tier={tier} iconSize={16} style={styles.badge}>
      <AppText variant="captionStrong" color={TIER_COLORS[tier].color}>
        {joinParts(t(`tiers.${tier}`), multiplier > 1 && `${multiplier}×`)}
      </AppText>
    </TierSurface>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  badge: {
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
