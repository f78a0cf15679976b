import { StyleSheet } from 'react-native';

import { SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  statusLink: { paddingVertical: SPACING.xs },
});
