import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';

import { Divider, layoutStyles } from './Layout';
import { QueryView } from './QueryView';
import { PullToRefresh } from './Screen';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
}

/** Shows a paged query as one virtualized card of rows, and loads the next page near its end. */
export function PagedList<Item extends { id: string | number }>({
  query,
  renderRow,
  emptyState,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const items = query.data?.pages.flatMap(page => page.items) ?? [];

  return (
    <QueryView query={query}>
      {() => (
        <FlatList
          data={items}
          keyExtractor={item => String(item.id)}
          renderItem={({ item, index }) => (
            <View
              style={[
                styles.row,
                index === 0 && styles.firstRow,
                index === items.length - 1 && styles.lastRow,
              ]}
            >
              {index > 0 && <Divider />}
              {renderRow(item)}
            </View>
          )}
          onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
          ListEmptyComponent={emptyState}
          ListFooterComponent={
            query.isFetchingNextPage ? (
              <ActivityIndicator
                aria-label={t('common.loading')}
                color={colors.brand}
                style={styles.spinner}
              />
            ) : null
          }
          refreshControl={<PullToRefresh onRefresh={query.refetch} />}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={[layoutStyles.scrollContent, styles.content]}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  spinner: { padding: spacing.lg },
});
