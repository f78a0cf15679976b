import { StyleSheet } from 'react-native';

import { SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.xs },
});
