import type { RequestOf } from '@pasyal/core/contracts/endpoint';
import type { searchEndpoints } from '@pasyal/core/contracts/search';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useSearchCatalogInfiniteQuery } from '../../api/search';
import { ProductList } from '../../components/ProductList';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StoreStrip } from '../../components/StoreStrip';
import { EmptyState } from '../../design-system/components/EmptyState';
import { SectionHeader } from '../../design-system/components/SectionHeader';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { useColors } from '../../design-system/theme';
import { useAnnouncement } from '../../design-system/useAnnouncement';
import { useAppDispatch, useIsOffline } from '../../store/hooks';
import { querySearched } from '../../store/searchSlice';

interface SearchResultsProps {
  request: RequestOf<typeof searchEndpoints.searchCatalog> & { query: string };
  emptyState: ReactNode;
}

export function SearchResults({ request, emptyState }: SearchResultsProps): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const colors = useColors();
  const isOffline = useIsOffline();
  const query = useSearchCatalogInfiniteQuery(request);
  // Each request has its own cache entry, so a late response never replaces that of a newer request.
  // `data` holds the previous results, which stay on screen until the current ones arrive.
  const data = query.currentData ?? (query.isFetching ? query.data : undefined);
  const { items = [], stores = [], correctedQuery = null } = data?.pages[0] ?? {};
  const hasResults = items.length > 0 || stores.length > 0;

  useAnnouncement(correctedQuery ? `Showing results for ${correctedQuery}` : undefined);

  // Opening a result counts as a search, like the return key does. A typed prefix does not.
  useEffect(() => {
    if (request.query === '' || !hasResults) return undefined;
    return navigation.addListener('blur', () => dispatch(querySearched(request.query)));
  }, [dispatch, hasResults, navigation, request.query]);

  if (isOffline && !query.currentData) {
    return (
      <ScreenScrollView>
        <EmptyState
          illustration="antenna"
          title="Search needs a connection"
          message="Your results will show as soon as you’re back online. Pages you’ve visited still work."
          action={{ label: 'Try again', onPress: () => query.refetch() }}
        />
      </ScreenScrollView>
    );
  }

  const header = hasResults && (
    <>
      {correctedQuery !== null && (
        <Text variant="small" color="secondary">
          Showing results for <Text variant="label">{correctedQuery}</Text>
        </Text>
      )}
      <StoreStrip title="Stores" stores={stores} />
      {items.length > 0 && (
        <Row>
          <Column fill>
            <SectionHeader title="Products" />
          </Column>
          {!query.currentData && <ActivityIndicator aria-label="Searching" color={colors.accent} />}
        </Row>
      )}
    </>
  );

  return (
    <ProductList
      query={hasResults ? { ...query, currentData: data } : query}
      resetKey={JSON.stringify(request)}
      header={header}
      emptyState={!hasResults && emptyState}
    />
  );
}
