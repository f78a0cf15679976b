import { StyleSheet } from 'react-native';

import { COLORS, RADII, SIZES } from '../../theme';
import { Icon } from '../basics/Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, isOnNavy = false, onPress, children }) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isOnNavy && styles.onNavy]}
      onPress={() => onPress()}
    >
      <Icon name={icon} color={COLORS.textOnNavy} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.primary,
  },
  onNavy: { backgroundColor: COLORS.surfaceOnNavy },
});
