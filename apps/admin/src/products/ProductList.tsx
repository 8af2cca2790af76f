import type { ListedAdminProduct } from '@pasyal/core/contracts/admin/products';
import { formatCount, formatInteger } from '@pasyal/core/rules/text';
import { Package } from 'lucide-react';
import type { ReactElement } from 'react';
import { Amount } from '../components/Amount';
import { Badge, type BadgeProps } from '../components/Badge';
import { RecordName, Thumbnail } from '../components/RecordName';
import { MallFilter, SearchFilter, SelectFilter, StoreFilter } from '../lists/filters';
import { ListPage } from '../lists/ListPage';
import type { Column } from '../lists/RecordTable';

function getStockBadge({ stock, soldOutCount, variantCount }: ListedAdminProduct): BadgeProps {
  if (soldOutCount === variantCount) return { label: 'Sold out', tone: 'error' };
  if (stock === 0) return { label: 'No stock', tone: 'error' };
  if (soldOutCount > 0) return { label: 'Partly sold out', tone: 'warning' };
  return { label: 'In stock', tone: 'success' };
}

function getDetail({ section, variantCount }: ListedAdminProduct): string {
  return [section, variantCount > 1 && formatCount(variantCount, 'variant')]
    .filter(Boolean)
    .join(' · ');
}

const COLUMNS: Column<ListedAdminProduct>[] = [
  {
    label: 'Product',
    sortField: 'name',
    render: product => (
      <RecordName
        name={product.name}
        detail={getDetail(product)}
        image={<Thumbnail imageUrl={product.imageUrls[0]} Icon={Package} />}
      />
    ),
  },
  {
    label: 'Store',
    render: product => <RecordName name={product.brandName} detail={product.mallName} />,
  },
  { label: 'Status', render: product => <Badge {...getStockBadge(product)} /> },
  { label: 'Stock', align: 'right', render: product => formatInteger(product.stock) },
  {
    label: 'Price from',
    align: 'right',
    render: product => <Amount centavos={product.priceCentavos} />,
  },
];

function ProductFilters(): ReactElement {
  return (
    <>
      <SearchFilter label="Search by name or SKU" />
      <MallFilter />
      <StoreFilter />
      <SelectFilter
        source="soldOut"
        label="Status"
        emptyLabel="Any status"
        options={{ true: 'Sold out', false: 'Not sold out' }}
      />
    </>
  );
}

export function ProductList(): ReactElement {
  return (
    <ListPage
      title="Products"
      subtitle="What each store sells, with prices and stock"
      createLabel="New product"
      columns={COLUMNS}
      sort={{ field: 'name', order: 'ASC' }}
      filters={<ProductFilters />}
      empty={{
        Icon: Package,
        title: 'No products yet',
        text: 'Add a product to one of your stores. To add a whole catalog at once, use Import and export.',
      }}
    />
  );
}
