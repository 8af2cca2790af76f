import type { AdminBrand } from '@pasyal/core/contracts/admin/brands';
import { formatInteger } from '@pasyal/core/rules/text';
import { Tag } from 'lucide-react';
import type { ReactElement } from 'react';
import { BrandLogo, RecordName } from '../components/RecordName';
import { SearchFilter } from '../lists/filters';
import { ListPage } from '../lists/ListPage';
import type { Column } from '../lists/RecordTable';

const COLUMNS: Column<AdminBrand>[] = [
  {
    label: 'Brand',
    sortField: 'name',
    render: brand => <RecordName name={brand.name} image={<BrandLogo brand={brand} />} />,
  },
  { label: 'Tagline', sortField: 'tagline', render: brand => brand.tagline },
  { label: 'Stores', align: 'right', render: brand => formatInteger(brand.storeCount) },
];

export function BrandList(): ReactElement {
  return (
    <ListPage
      title="Brands"
      subtitle="The partners behind your stores, coupons and offers"
      createLabel="New brand"
      columns={COLUMNS}
      sort={{ field: 'name', order: 'ASC' }}
      filters={<SearchFilter label="Search by name or tagline" />}
      empty={{
        Icon: Tag,
        title: 'No brands yet',
        text: 'Add a brand once, then open its stores in any of your malls.',
      }}
    />
  );
}
