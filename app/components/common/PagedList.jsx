import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Notice from './Notice';
import QueryView from './QueryView';
import { colors, spacing } from '../../theme';

const Gap = () => <View style={styles.gap} />;

/** `renderItem` receives `{ item, index }`. Put it in a `Screen` with `scroll={false}`. */
export default function PagedList({ query, renderItem, header, empty }) {
  const [isPulled, setPulled] = useState(false);
  const refresh = () => {
    setPulled(true);
    query.refetch().finally(() => setPulled(false));
  };
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  };
  return (
    <FlashList
      data={query.items}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isPulled && !query.isPaused}
      onRefresh={refresh}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {query.isRefetchError && (
            <Notice
              tone="error"
              message={query.error.message}
              actionLabel="Try again"
              onAction={refresh}
            />
          )}
        </View>
      }
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label="Loading more" color={colors.primary} />
          )}
          {query.isFetchNextPageError && (
            <Notice
              tone="error"
              message={query.error.message}
              actionLabel="Try again"
              onAction={() => query.fetchNextPage()}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { paddingVertical: spacing.md },
  gap: { height: spacing.md },
});
