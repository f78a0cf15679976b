import { StyleSheet } from 'react-native';

import { SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.xs },
});
