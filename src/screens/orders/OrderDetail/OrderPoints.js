import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import {
  AppText,
  Caption,
  Card,
  Divider,
  Icon,
  NavyPanel,
  SectionHeader,
  ValueRow,
} from '../../../components';
import { useOrderTexts } from '../../../hooks/useOrderTexts';
import { COLORS } from '../../../theme';
import { formatNumber, formatSignedNumber } from '../../../utils/numbers';
import { isOrderActive } from '../../../utils/orderStatus';
import { styles } from './styles';

function PointsCalculation({ points: { lines, basePoints, tier, multiplier, totalPoints } }) {
  const { t } = useTranslation();
  const { getProductName } = useOrderTexts();
  return (
    <Card>
      {lines.map((line, index) => (
        <ValueRow
          key={index}
          label={t('orderDetail.linePoints', {
            product: getProductName(line.productLine),
            tonnes: line.quantityKg / 1000,
            rate: line.pointsPerTonne,
          })}
          value={formatNumber(line.points)}
        />
      ))}
      {multiplier > 1 ? (
        <ValueRow
          label={t('orderDetail.tierBonus', { tier: t(`tiers.${tier}`), multiplier })}
          value={formatSignedNumber(totalPoints - basePoints)}
        />
      ) : null}
      <Divider />
      <ValueRow label={t('orderDetail.total')} value={formatNumber(totalPoints)} />
    </Card>
  );
}

export function AwardedPoints({ points }) {
  const { t } = useTranslation();
  return (
    <>
      <NavyPanel style={styles.award}>
        <View style={styles.awardIcon}>
          <Icon name="check-bold" color={COLORS.textOnNavy} />
        </View>
        <Animated.View entering={ZoomIn}>
          <AppText variant="display" color={COLORS.accent}>
            {formatSignedNumber(points.totalPoints)}
          </AppText>
        </Animated.View>
        <Caption color={COLORS.textMutedOnNavy}>{t('orderDetail.pointsAdded')}</Caption>
      </NavyPanel>
      <PointsCalculation points={points} />
    </>
  );
}

export function EstimatedPoints({ order }) {
  const { t } = useTranslation();
  if (!isOrderActive(order)) return null;
  return (
    <>
      <SectionHeader title={t('orderDetail.pointsOnCompletion')} />
      <PointsCalculation points={order.points} />
    </>
  );
}
