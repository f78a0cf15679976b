import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES } from '../../theme';
import { getInitials } from '../../utils/text';
import { AppText } from './AppText';

const LARGE_SIZE = 68;

export function Avatar({ name, isLarge = false }) {
  const size = isLarge ? LARGE_SIZE : SIZES.touchTarget;
  return (
    <View style={[styles.circle, { width: size, height: size }]} aria-hidden>
      <AppText
        variant={isLarge ? 'headline' : 'heading'}
        color={COLORS.textOnNavy}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surfaceOnNavy,
  },
});
