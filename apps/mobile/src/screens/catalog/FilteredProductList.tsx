import type { StoreCategory } from '@pasyal/core/contracts/enums';
import { useState, type ReactNode } from 'react';
import { LONG_LIST_OPTIONS, useListProductsInfiniteQuery } from '../../api/catalog';
import type { ScrollHandler } from '../../components/CoverScreen';
import { ProductFilterChips } from '../../components/ProductFilterChips';
import { countActiveFilters, type ProductFilters } from '../../components/productFilters';
import { ProductList } from '../../components/ProductList';
import { EmptyState } from '../../design-system/components/EmptyState';
import { useMall } from '../../store/hooks';
import { NoProductsState } from './NoProductsState';

interface FilteredProductListProps {
  category?: StoreCategory;
  header?: ReactNode;
  onScroll?: ScrollHandler;
  /** Refetches the data of `header` on pull to refresh and on Try again. */
  onRefresh?: () => unknown;
}

/** The products of the chosen mall, below their sort and filter chips. */
export function FilteredProductList({
  category,
  header,
  onScroll,
  onRefresh,
}: FilteredProductListProps): ReactNode {
  const [filters, setFilters] = useState<ProductFilters>({});
  const mall = useMall();
  const query = useListProductsInfiniteQuery(
    { mallId: mall.id, category, ...filters },
    LONG_LIST_OPTIONS,
  );
  const noMatchState = (
    <EmptyState
      illustration="magnifier"
      title="Nothing matches those filters"
      message="Clear them to see everything again."
      action={{ label: 'Clear filters', onPress: () => setFilters({}) }}
    />
  );

  return (
    <ProductList
      query={{ ...query, refetch: () => Promise.all([query.refetch(), onRefresh?.()]) }}
      header={
        <>
          {header}
          <ProductFilterChips
            filters={filters}
            hasDelivery={mall.fullService}
            onChange={setFilters}
          />
        </>
      }
      emptyState={countActiveFilters(filters) > 0 ? noMatchState : <NoProductsState />}
      onScroll={onScroll}
    />
  );
}
