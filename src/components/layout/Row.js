import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';

/** Lays children out in a line. With `isWrapping`, those that do not fit start a new line. */
export function Row({ isWrapping = false, style, children }) {
  return <View style={[styles.row, isWrapping && styles.wrapping, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
});
