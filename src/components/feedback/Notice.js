import { StyleSheet, View } from 'react-native';

import { SPACING, TONES } from '../../theme';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { Card } from '../layout/Card';

/** A tinted message. `children` are its actions. */
export function Notice({ icon, tone = 'primary', title, message, children }) {
  const { color } = TONES[tone];
  return (
    <Card tone={tone}>
      <View accessible aria-live="polite" style={styles.row}>
        <Icon name={icon} color={color} />
        <View style={styles.texts}>
          {title ? (
            <AppText variant="bodyStrong" color={color}>
              {title}
            </AppText>
          ) : null}
          {message ? <AppText>{message}</AppText> : null}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  texts: { flex: 1 },
});
