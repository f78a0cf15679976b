import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { COLORS, GRADIENTS, RADII, SPACING } from '../../theme';

const OVERSCROLL_HEIGHT = 1000;

export function NavyPanel({ style, children }) {
  return (
    <LinearGradient colors={GRADIENTS.header} locations={[0, 0.7, 1]} style={[styles.panel, style]}>
      {children}
    </LinearGradient>
  );
}

/** The navy top of a screen whose Screen has `hasHero`. */
export function Hero({ style, children }) {
  return (
    <>
      <View style={styles.overscroll} />
      <NavyPanel style={[styles.hero, style]}>{children}</NavyPanel>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card },
  // Fills the gap that opens above the hero when iOS lets the content be pulled down.
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
    backgroundColor: COLORS.headerBackground,
  },
  hero: {
    borderRadius: 0,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
  },
});
