import type { ListedAdminStore } from '@pasyal/core/contracts/admin/stores';
import { formatOpeningHours } from '@pasyal/core/rules/storeHours';
import { Store } from 'lucide-react';
import type { ReactElement } from 'react';
import { Badge } from '../components/Badge';
import { BrandLogo, RecordName } from '../components/RecordName';
import { MallFilter, RecordFilter, SearchFilter, SelectFilter } from '../lists/filters';
import { ListPage } from '../lists/ListPage';
import type { Column } from '../lists/RecordTable';
import { CATEGORY_LABELS, getStoreBadge } from './storeLabels';

const COLUMNS: Column<ListedAdminStore>[] = [
  {
    label: 'Store',
    sortField: 'brandName',
    render: ({ brand }) => <RecordName name={brand.name} image={<BrandLogo brand={brand} />} />,
  },
  {
    label: 'Mall',
    sortField: 'mallName',
    render: store => <RecordName name={store.mallName} detail={store.location} />,
  },
  { label: 'Category', render: store => CATEGORY_LABELS[store.category] },
  { label: 'Hours', render: formatOpeningHours },
  { label: 'Status', render: store => <Badge {...getStoreBadge(store)} /> },
];

export function StoreList(): ReactElement {
  return (
    <ListPage
      title="Stores"
      subtitle="A brand at one mall, with its own hours and products"
      createLabel="New store"
      columns={COLUMNS}
      sort={{ field: 'brandName', order: 'ASC' }}
      filters={
        <>
          <SearchFilter label="Search stores" />
          <MallFilter />
          <RecordFilter source="brandId" resource="brands" label="Brand" emptyLabel="All brands" />
          <SelectFilter
            source="category"
            label="Category"
            emptyLabel="All categories"
            options={CATEGORY_LABELS}
          />
          <SelectFilter
            source="active"
            label="Status"
            emptyLabel="Any status"
            options={{ true: 'Visible', false: 'Hidden' }}
          />
        </>
      }
      empty={{
        Icon: Store,
        title: 'No stores yet',
        text: 'Add a mall and a brand first. To add many stores at once, use Import and export.',
      }}
    />
  );
}
