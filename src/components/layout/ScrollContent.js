import { use, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDebouncedCallback } from 'use-debounce';

import { FooterHeightContext, ScrollToViewContext } from '../../contexts/ScreenContext';
import { SPACING } from '../../theme';
import { useRefreshControl } from './useRefreshControl';

// The height that stays visible above a view that is scrolled to.
const SCROLL_MARGIN = 180;

/** The scrolling body of a Screen. `hero` scrolls with `children`, but has no margin. */
export function ScrollContent({ hero, isDisabled = false, onRefresh, children }) {
  const insets = useSafeAreaInsets();
  const footerHeight = use(FooterHeightContext);
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef(null);
  const containerRef = useRef(null);

  const scrollToView = useDebouncedCallback(
    (view) =>
      view.measureLayout(containerRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(y - SCROLL_MARGIN, 0) }),
      ),
    0,
    { leading: true, trailing: false },
  );

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + SPACING.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      refreshControl={onRefresh ? refreshControl : undefined}
    >
      <View
        ref={containerRef}
        collapsable={false}
        style={[styles.container, isDisabled && styles.disabled]}
      >
        {hero}
        <View style={[styles.content, { paddingBottom: SPACING.lg + insets.bottom }]}>
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  disabled: { opacity: 0.6, pointerEvents: 'none' },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
