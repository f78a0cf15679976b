import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FooterHeightContext, ScreenRefContext } from '../../contexts/ScreenContext';
import { useIsVisible } from '../../contexts/VisibilityContext';
import { COLORS, SPACING } from '../../theme';

/** Keeps `children` below the status bar, and `footer` above the keyboard and the home bar. */
export function Screen({ hasHero = false, footer, children }) {
  const isVisible = useIsVisible();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const screenRef = useRef(null);

  return (
    <ScreenRefContext value={screenRef}>
      <View ref={screenRef} style={styles.screen}>
        {isVisible ? <StatusBar style={hasHero ? 'light' : 'dark'} /> : null}
        <View style={[{ height: insets.top }, hasHero && styles.heroStatusBar]} />
        <FooterHeightContext value={footerHeight}>{children}</FooterHeightContext>
        {footer ? (
          <KeyboardStickyView
            offset={{ opened: insets.bottom }}
            style={[styles.footer, { paddingBottom: insets.bottom }]}
          >
            <View
              style={styles.footerContent}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </ScreenRefContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  heroStatusBar: { backgroundColor: COLORS.headerBackground },
  footer: { borderTopWidth: 1, borderTopColor: COLORS.border, backgroundColor: COLORS.surface },
  footerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
