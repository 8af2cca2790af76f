import type { ProductSummary } from '@pasyal/core/contracts/catalog';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLoadFavoriteIds } from '../api/favorites';
import { Card } from '../design-system/components/Card';
import { SkeletonBlock } from '../design-system/components/Skeleton';
import { Column, Row } from '../design-system/components/Stack';
import { spacing } from '../design-system/tokens/layout';
import { CardSkeleton } from './CardSkeleton';
import { PagedList, type PagedListProps } from './PagedList';
import { ProductCard, type ProductLayout } from './ProductCard';

interface ProductListProps extends Omit<
  PagedListProps<ProductSummary>,
  'renderItem' | 'skeleton' | 'columnCount'
> {
  layout?: ProductLayout;
}

function GridCardSkeleton(): ReactNode {
  return (
    <Card style={styles.skeletonCard}>
      <SkeletonBlock height={148} borderRadius={0} />
      <Column gap="sm" style={styles.skeletonText}>
        <SkeletonBlock width="85%" height={14} />
        <SkeletonBlock width="55%" height={10} />
        <SkeletonBlock width="35%" height={18} />
      </Column>
    </Card>
  );
}

export function ProductGridSkeleton(): ReactNode {
  return Array.from({ length: 3 }, (_, rowIndex) => (
    <Row key={rowIndex} gap="md">
      <GridCardSkeleton />
      <GridCardSkeleton />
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
    skeleton: <CardSkeleton height={110} imageSize={88} count={5} />,
  },
};

/** A paged list of products with bottom padding for the cart bar. */
export function ProductList({ layout = 'grid', ...listProps }: ProductListProps): ReactNode {
  useLoadFavoriteIds();
  return <PagedList hasFloatingBar {...PROPS_BY_LAYOUT[layout]} {...listProps} />;
}

const styles = StyleSheet.create({
  skeletonCard: { flex: 1, gap: 0, padding: 0 },
  skeletonText: { padding: spacing.md },
});
