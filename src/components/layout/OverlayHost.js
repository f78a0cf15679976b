import { StyleSheet, View } from 'react-native';

import { VisibilityProvider } from '../../contexts/VisibilityContext';

/**
 * Covers `children` with `overlay`, when there is one. The children stay mounted, so they keep
 * their input, but screen readers cannot reach them.
 */
export function OverlayHost({ overlay, children }) {
  return (
    <View style={styles.fill}>
      <View style={styles.fill} aria-hidden={Boolean(overlay)} collapsable={false}>
        <VisibilityProvider isVisible={!overlay}>{children}</VisibilityProvider>
      </View>
      {overlay ? <View style={StyleSheet.absoluteFill}>{overlay}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
