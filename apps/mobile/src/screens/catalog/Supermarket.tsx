import type { StoreSummary } from '@pasyal/core/contracts/catalog';
import { useState, type ReactNode } from 'react';
import {
  LONG_LIST_OPTIONS,
  useGetStoreQuery,
  useListProductsInfiniteQuery,
  useListStoresInfiniteQuery,
} from '../../api/catalog';
import { CardSkeleton } from '../../components/CardSkeleton';
import type { ScrollHandler } from '../../components/CoverScreen';
import { ProductGridSkeleton, ProductList } from '../../components/ProductList';
import { QueryFallback } from '../../components/QueryView';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StoreBlockerNotice } from '../../components/StoreBlockerNotice';
import { StoreCard } from '../../components/StoreCard';
import { Chip } from '../../design-system/components/Chip';
import { HorizontalScroll } from '../../design-system/components/HorizontalScroll';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import { Row } from '../../design-system/components/Stack';
import { useMall } from '../../store/hooks';
import { AisleSelector } from './AisleSelector';
import { CategoryHeader } from './CategoryHeader';
import { NoProductsState } from './NoProductsState';

interface AisleListProps {
  store: StoreSummary;
  header: ReactNode;
  onScroll: ScrollHandler;
}

function AisleList({ store, header, onScroll }: AisleListProps): ReactNode {
  const [section, setSection] = useState<string>();
  const { currentData: storeDetail, refetch: refetchStore } = useGetStoreQuery({
    storeId: store.id,
  });
  const productsQuery = useListProductsInfiniteQuery(
    { storeId: store.id, section },
    LONG_LIST_OPTIONS,
  );
  return (
    <ProductList
      query={productsQuery}
      header={
        <>
          {header}
          <StoreCard store={storeDetail ?? store} />
          {storeDetail && (
            <>
              <StoreBlockerNotice store={storeDetail} />
              <AisleSelector
                sections={storeDetail.sections}
                value={section}
                onChange={setSection}
              />
            </>
          )}
        </>
      }
      emptyState={<NoProductsState />}
      onScroll={onScroll}
      onRefresh={() => Promise.all([refetchStore(), productsQuery.refetch()])}
    />
  );
}

/** The mall's grocery store by aisle, with a choice of store if the mall has several. */
export function Supermarket({ onScroll }: { onScroll: ScrollHandler }): ReactNode {
  const query = useListStoresInfiniteQuery({ mallId: useMall().id, category: 'grocery' });
  const [selectedStoreId, setSelectedStoreId] = useState<string>();
  const stores = query.currentData?.pages[0]?.items;
  const selectedStore = stores?.find(store => store.id === selectedStoreId) ?? stores?.[0];

  if (!stores || !selectedStore) {
    const skeleton = (
      <>
        <CardSkeleton height={112} imageSize={56} />
        <Row gap="lg">
          <SkeletonBlock flex={1} height={70} count={4} />
        </Row>
        <ProductGridSkeleton />
      </>
    );
    return (
      <ScreenScrollView onScroll={onScroll} onRefresh={query.refetch}>
        <CategoryHeader category="grocery" />
        {stores ? <NoProductsState /> : <QueryFallback query={query} skeleton={skeleton} />}
      </ScreenScrollView>
    );
  }

  const header = (
    <>
      <CategoryHeader category="grocery" />
      {stores.length > 1 && (
        <HorizontalScroll>
          {stores.map(store => (
            <Chip
              key={store.id}
              label={store.brandName}
              isSelected={store === selectedStore}
              onPress={() => setSelectedStoreId(store.id)}
            />
          ))}
        </HorizontalScroll>
      )}
    </>
  );
  return (
    <AisleList key={selectedStore.id} store={selectedStore} header={header} onScroll={onScroll} />
  );
}
