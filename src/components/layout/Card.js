import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SHADOWS, SPACING, TONES } from '../../theme';
import { Touchable } from '../controls/Touchable';

/** A white card, or a flat tinted one when `tone` is given. */
export function Card({ tone, style, onPress, children }) {
  const Container = onPress ? Touchable : View;
  const surfaceStyle = tone ? { backgroundColor: TONES[tone].tint } : styles.raised;
  return (
    <Container style={[styles.card, surfaceStyle, style]} onPress={onPress}>
      {children}
    </Container>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

/** A card with a divider between its children. */
export function DividedCard({ children }) {
  return (
    <Card style={styles.dividedCard}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 ? <Divider /> : null}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.card },
  raised: { ...SHADOWS.card, backgroundColor: COLORS.surface },
  dividedCard: { paddingVertical: SPACING.sm },
  divider: { height: 1, backgroundColor: COLORS.border },
});
