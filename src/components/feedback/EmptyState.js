import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../theme';
import { AppText } from '../basics/AppText';
import { IconTile } from '../basics/IconTile';

const ARTWORK_SIZE = 112;

/** A picture (`icon` or `artwork`), a title, a sentence and, as `children`, the next action. */
export function EmptyState({ icon, artwork, tone, title, message, children }) {
  return (
    <View style={styles.container}>
      <View style={styles.artwork}>
        <IconTile icon={icon} tone={tone} size={ARTWORK_SIZE} isRound>
          {artwork}
        </IconTile>
      </View>
      <View>
        <AppText variant="title" role="heading" align="center">
          {title}
        </AppText>
        <AppText color={COLORS.textMuted} align="center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  artwork: { alignItems: 'center', paddingTop: SPACING.sm },
});
