import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useProgramRules } from '../../contexts/AccountContext';
import { COLORS, SPACING } from '../../theme';
import { formatNumber, formatRupees } from '../../utils/numbers';
import { calculateTierProgress } from '../../utils/points';
import { joinParts } from '../../utils/text';
import { AppText, Caption } from '../basics/AppText';
import { SkeletonLine } from '../feedback/Skeleton';
import { RibbedProgressBar } from './RibbedProgressBar';
import { TierBadge } from './TierBadge';

function WalletSkeleton({ isOnNavy }) {
  return (
    <View style={styles.skeleton}>
      <SkeletonLine width="40%" height={44} isOnNavy={isOnNavy} />
      <SkeletonLine width="100%" isOnNavy={isOnNavy} />
      <SkeletonLine width="55%" isOnNavy={isOnNavy} />
    </View>
  );
}

/** Balance, tier and progress to the next tier. It is a skeleton until `wallet` is loaded. */
export function WalletSummary({ wallet, isOnNavy = false, showsLifetimePoints = false }) {
  const { t } = useTranslation();
  const { tiers, rupeesPerPoint } = useProgramRules();
  if (!wallet) return <WalletSkeleton isOnNavy={isOnNavy} />;

  const { nextTier, remainingPoints, fraction } = calculateTierProgress(wallet, tiers);
  const captionColor = isOnNavy ? COLORS.textMutedOnNavy : COLORS.textMuted;
  const balanceCaption = joinParts(
    t('wallet.points'),
    wallet.balance > 0 &&
      t('wallet.worth', { rupees: formatRupees(wallet.balance * rupeesPerPoint) }),
    showsLifetimePoints && t('wallet.lifetime', { points: wallet.lifetimePoints }),
  );

  return (
    <View style={styles.summary}>
      <View>
        <View style={styles.balanceRow}>
          <AppText
            variant={isOnNavy ? 'display' : 'headline'}
            color={isOnNavy ? COLORS.accent : COLORS.text}
            aria-label={t('wallet.balanceLabel', { points: wallet.balance })}
          >
            {formatNumber(wallet.balance)}
          </AppText>
          <TierBadge tier={wallet.tier} />
        </View>
        <Caption color={captionColor}>{balanceCaption}</Caption>
      </View>
      <RibbedProgressBar fraction={fraction} label={t('wallet.tierProgress')} isOnNavy={isOnNavy} />
      <Caption color={captionColor}>
        {nextTier
          ? t('wallet.toNextTier', { count: remainingPoints, tier: t(`tiers.${nextTier}`) })
          : t('wallet.topTier')}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  skeleton: { gap: SPACING.lg, paddingVertical: SPACING.sm },
  balanceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
