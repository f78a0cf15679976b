import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../theme';
import { AppText } from '../basics/AppText';
import { LinkButton } from '../controls/LinkButton';

export function SectionHeader({ title, actionLabel, onAction }) {
  return (
    <View style={styles.header}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {onAction ? <LinkButton label={actionLabel} onPress={onAction} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the height that the link's touch target adds.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
    marginVertical: -SPACING.sm,
  },
  title: { flex: 1 },
});
