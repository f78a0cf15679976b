import { StyleSheet } from 'react-native';

import { SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  footer: { justifyContent: 'space-between', marginTop: SPACING.xs },
});
