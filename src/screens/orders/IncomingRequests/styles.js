import { StyleSheet } from 'react-native';

import { SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  fill: { flex: 1 },
});
