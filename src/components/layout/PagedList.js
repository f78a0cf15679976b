import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '../../theme';
import { ErrorState, QueryPlaceholder } from '../feedback/QueryPlaceholder';
import { useRefreshControl } from './useRefreshControl';

/** Gives part of a PagedList's header the margins of the list's items. */
export function ListSection({ children }) {
  return <View style={styles.item}>{children}</View>;
}

function getItemId(item) {
  return item.id;
}

/**
 * A virtualised list of a `usePagedQuery` result, with its loading, error and empty states.
 * `header` has no margin. With `isCompact`, there is no gap between items.
 */
export function PagedList({
  query,
  header,
  emptyState,
  isCompact = false,
  renderItem,
  keyExtractor = getItemId,
  onRefresh = query.refetch,
}) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  return (
    <FlashList
      data={query.data}
      keyExtractor={keyExtractor}
      renderItem={({ item, index }) => (
        <View style={[styles.item, isCompact && styles.compactItem]}>
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={[styles.item, query.data && styles.emptyState]}>
          {query.data ? emptyState : <QueryPlaceholder query={query} />}
        </View>
      }
      ListFooterComponent={
        <View style={[styles.item, { paddingBottom: SPACING.lg + insets.bottom }]}>
          {query.isFetchingNextPage ? <ActivityIndicator color={COLORS.primary} /> : null}
          {query.isFetchNextPageError && !query.isFetching ? (
            <ErrorState error={query.error} onRetry={loadNextPage} />
          ) : null}
        </View>
      }
      // By default a new first item is inserted out of sight, above the visible ones.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  emptyState: { paddingTop: SPACING.xxl },
  compactItem: { gap: 0, paddingTop: 0 },
});
