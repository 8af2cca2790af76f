import type { ProductSummary } from '@pasyal/core/contracts/catalog';
import type { ReactNode } from 'react';
import { useLoadFavoriteIds } from '../api/favorites';
import { SkeletonBlock } from '../design-system/components/Skeleton';
import { Row } from '../design-system/components/Stack';
import { PagedList, type PagedListProps } from './PagedList';
import { ProductCard, type ProductLayout } from './ProductCard';

interface ProductListProps extends Omit<
  PagedListProps<ProductSummary>,
  'renderItem' | 'skeleton' | 'columnCount'
> {
  layout?: ProductLayout;
}

export function ProductGridSkeleton(): ReactNode {
  return Array.from({ length: 3 }, (_, rowIndex) => (
    <Row key={rowIndex} gap="md">
      <SkeletonBlock flex={1} height={235} count={2} />
    </Row>
  ));
}

const PROPS_BY_LAYOUT = {
  grid: {
    columnCount: 2,
    renderItem: (product: ProductSummary): ReactNode => (
      <ProductCard product={product} layout="grid" />
    ),
    skeleton: <ProductGridSkeleton />,
  },
  row: {
    columnCount: 1,
    renderItem: (product: ProductSummary): ReactNode => (
      <ProductCard product={product} layout="row" />
    ),
    skeleton: <SkeletonBlock height={110} count={5} />,
  },
};

/** A paged list of products that leaves room for the cart bar. */
export function ProductList({ layout = 'grid', ...listProps }: ProductListProps): ReactNode {
  useLoadFavoriteIds();
  return <PagedList hasFloatingBar {...PROPS_BY_LAYOUT[layout]} {...listProps} />;
}
