import { useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { COLORS } from '../../theme';

/** Returns a list's `refreshControl`. Background refetches show no spinner. */
export function useRefreshControl(refetch) {
  const [isRefetching, setIsRefetching] = useState(false);
  const isOnline = useIsOnline();

  async function refreshContent() {
    setIsRefetching(true);
    await refetch();
    setIsRefetching(false);
  }

  // An offline refetch stays paused until the connection returns, so it shows no spinner.
  return (
    <RefreshControl
      refreshing={isRefetching && isOnline}
      tintColor={COLORS.accentDark}
      colors={[COLORS.primary]}
      style={styles.aboveHero}
      onRefresh={refreshContent}
    />
  );
}

const styles = StyleSheet.create({
  aboveHero: { zIndex: 1 },
});
