import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../theme';
import { AppText, Caption } from '../basics/AppText';
import { Touchable } from '../controls/Touchable';

/** `maxSubtitleLines` of 0 shows the whole subtitle. `children` go below the subtitle. */
export function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  maxSubtitleLines = 1,
  trailing,
  onPress,
  children,
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.row} onPress={onPress}>
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? <Caption numberOfLines={maxSubtitleLines}>{subtitle}</Caption> : null}
        {children}
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
  },
  texts: { flex: 1 },
});
