import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { GRADIENTS, RADII, SPACING } from '../../theme';

export function NavyPanel({ style, children }) {
  return (
    <LinearGradient colors={GRADIENTS.header} locations={[0, 0.7, 1]} style={[styles.panel, style]}>
      {children}
    </LinearGradient>
  );
}

/** The navy top of a screen whose Screen has `hasHero`. */
export function Hero({ style, children }) {
  return <NavyPanel style={[styles.hero, style]}>{children}</NavyPanel>;
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card },
  hero: {
    borderRadius: 0,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
  },
});
