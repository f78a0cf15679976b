import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../theme';
import { IconTile } from '../basics/IconTile';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';

const CARD_COUNT = 3;

export function SkeletonLine({ width, height = SPACING.md, isOnNavy = false }) {
  const backgroundColor = isOnNavy ? COLORS.surfaceOnNavy : COLORS.track;
  return <View style={[styles.line, { width, height, backgroundColor }]} />;
}

export function SkeletonCards() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.cards}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Row>
            <IconTile tone="neutral" />
            <View style={styles.texts}>
              <SkeletonLine width="70%" />
              <SkeletonLine width="45%" />
            </View>
          </Row>
          <SkeletonLine width="100%" />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.sm },
  line: { borderRadius: RADII.field },
});
