import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FooterHeightContext } from './Screen';
import { useRefreshControl } from './useRefreshControl';
import { SPACING } from '../../theme';

/** The scrolling body of a Screen. `hero` scrolls with `children`, but has no margin. */
export function ScrollContent({ ref, hero, onRefresh, children }) {
  const insets = useSafeAreaInsets();
  const footerHeight = use(FooterHeightContext);
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={footerHeight + SPACING.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      refreshControl={onRefresh ? refreshControl : undefined}
    >
      {hero}
      <View style={[styles.content, { paddingBottom: SPACING.lg + insets.bottom }]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
