import type { Page } from '@pasyal/core/contracts/fields';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { LinkButton } from '../design-system/components/LinkButton';
import { useColors } from '../design-system/theme';
import { spacing } from '../design-system/tokens/layout';
import { useScrollProps, type ScrollOptions } from '../hooks/useScrollProps';
import { QueryFallback, type QueryResult } from './QueryView';

const CELL_MARGIN = spacing.md / 2;

export interface PagedQueryResult<Item> extends QueryResult<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

export interface PagedListProps<Item> extends ScrollOptions, Pick<ScrollViewProps, 'onScroll'> {
  query: PagedQueryResult<Item>;
  /** Define it outside the component, or every row renders again with the screen. */
  renderItem: (item: Item, index: number) => ReactNode;
  skeleton: ReactNode;
  emptyState: ReactNode;
  /** Scrolls with the items, and stays while they load. */
  header?: ReactNode;
  columnCount?: number;
  /** The list returns to its top when this changes, as it should for a new search or filter. */
  resetKey?: string;
}

function NextPageIndicator({ query }: { query: PagedQueryResult<unknown> }): ReactNode {
  const colors = useColors();
  if (!query.currentData || !query.hasNextPage) return null;
  if (query.isFetching)
    return (
      <ActivityIndicator aria-label="Loading more" color={colors.accent} style={styles.spinner} />
    );
  return (
    <LinkButton
      label={query.error ? 'Couldn’t load more. Try again' : 'Show more'}
      onPress={() => query.fetchNextPage()}
    />
  );
}

/** A virtualized list of a paged query, with pull to refresh and its loading, empty and error states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  skeleton,
  emptyState,
  header,
  columnCount = 1,
  resetKey,
  onRefresh = query.refetch,
  hasFloatingBar,
  onScroll,
}: PagedListProps<Item>): ReactNode {
  const { contentContainerStyle, ...scrollProps } = useScrollProps({ onRefresh, hasFloatingBar });
  const items = useMemo(
    () => query.currentData?.pages.flatMap(page => page.items),
    [query.currentData],
  );
  const renderCell = useCallback(
    ({ item, index }: { item: Item; index: number }) => (
      <View style={styles.cell}>{renderItem(item, index)}</View>
    ),
    [renderItem],
  );

  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [resetKey]);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return (
    <FlashList
      ref={listRef}
      {...scrollProps}
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        ...contentContainerStyle,
        flexGrow: 1,
        paddingHorizontal: spacing.gutter - CELL_MARGIN,
      }}
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderCell}
      numColumns={columnCount}
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={onScroll}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        <View style={styles.cell}>
          {items ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={<NextPageIndicator query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: CELL_MARGIN, paddingBottom: spacing.md },
  cell: { flexGrow: 1, paddingHorizontal: CELL_MARGIN, paddingBottom: spacing.md },
  spinner: { padding: spacing.md },
});
