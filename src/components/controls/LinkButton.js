import { StyleSheet } from 'react-native';

import { COLORS, SIZES } from '../../theme';
import { AppText } from '../basics/AppText';
import { Touchable } from './Touchable';

export function LinkButton({ label, color = COLORS.primary, onPress }) {
  return (
    <Touchable style={styles.button} onPress={() => onPress()}>
      <AppText variant="bodyStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
  },
});
