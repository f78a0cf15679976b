import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../theme';
import { AppText } from '../basics/AppText';

export function ValueRow({ label, value }) {
  return (
    <View style={styles.row}>
      <AppText color={COLORS.textMuted} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" align="right" selectable style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
  value: { maxWidth: '60%' },
});
