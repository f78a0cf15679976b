import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, TONES } from '../../theme';
import { Icon } from './Icon';

/** A tinted square or circle around `icon`, or around `children` when there is no icon. */
export function IconTile({ icon, tone = 'primary', size = SIZES.tile, isRound = false, children }) {
  const { color, tint } = TONES[tone];
  const borderRadius = isRound ? RADII.pill : RADII.field;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: tint }]}>
      {icon ? <Icon name={icon} size={size / 2} color={color} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
