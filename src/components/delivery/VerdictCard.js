import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useProgramRules } from '../../contexts/AccountContext';
import { COLORS, SPACING, TONES } from '../../theme';
import { formatDistance } from '../../utils/distance';
import { listExceededLimits } from '../../utils/verification';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { DistanceDiagram } from './DistanceDiagram';

function Measurement({ label, value, isWithinLimit }) {
  return (
    <View style={styles.measurement}>
      <Icon
        name={isWithinLimit ? 'check-circle' : 'alert-circle'}
        size={18}
        color={isWithinLimit ? COLORS.success : COLORS.warning}
      />
      <AppText variant="caption" style={styles.measurementLabel}>
        {label}
      </AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </View>
  );
}

function Measurements({ distanceM, accuracyM, limits }) {
  const { t } = useTranslation();
  const exceededLimits = listExceededLimits({ distanceM, accuracyM }, limits);
  return (
    <>
      <Measurement
        label={t('verdict.distance')}
        value={formatDistance(distanceM, limits.maxDistanceM)}
        isWithinLimit={!exceededLimits.includes('distance_exceeded')}
      />
      <Measurement
        label={t('verdict.accuracy')}
        value={
          accuracyM === null
            ? t('verdict.unknownAccuracy')
            : formatDistance(accuracyM, limits.maxAccuracyM)
        }
        isWithinLimit={!exceededLimits.includes('low_accuracy')}
      />
    </>
  );
}

/** The verdict on a delivery position. `fix` and `distanceM` are null without a location. */
export function VerdictCard({ title, tone, sitePin, fix, distanceM, children }) {
  const limits = useProgramRules().verification;
  const { color } = TONES[tone];
  // A mock position is not judged on distance or accuracy, so neither is shown.
  const measuredFix = fix?.isMockLocation ? null : fix;

  return (
    <Card tone={tone} style={styles.card}>
      <Row>
        <DistanceDiagram
          sitePin={sitePin}
          fix={measuredFix}
          distanceM={measuredFix && distanceM}
          limitM={limits.maxDistanceM}
          color={color}
        />
        <View style={styles.details}>
          <View accessible aria-live="polite">
            <AppText variant="heading" color={color}>
              {title}
            </AppText>
          </View>
          {measuredFix ? (
            <Measurements distanceM={distanceM} accuracyM={measuredFix.accuracyM} limits={limits} />
          ) : null}
          {children}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: SPACING.xs, paddingVertical: SPACING.sm },
  details: { flex: 1, gap: 2 },
  measurement: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
  measurementLabel: { flexGrow: 1 },
});
