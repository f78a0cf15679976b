import { StyleSheet } from 'react-native';

import { SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  panel: { alignItems: 'center', paddingVertical: SPACING.xl },
});
