import type { AdminMall } from '@pasyal/core/contracts/admin/malls';
import { formatOpeningHours } from '@pasyal/core/rules/storeHours';
import { formatInteger } from '@pasyal/core/rules/text';
import { Building2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { Badge, type BadgeProps } from '../components/Badge';
import { RecordName, Thumbnail } from '../components/RecordName';
import { SearchFilter, SelectFilter } from '../lists/filters';
import { ListPage } from '../lists/ListPage';
import type { Column } from '../lists/RecordTable';

const SERVICE_LABELS = { true: 'Full service', false: 'Deals & services' };

function getParkingBadge({ parkingEnabled, hasGateKey }: AdminMall): BadgeProps {
  if (!parkingEnabled) return { label: 'Off', tone: 'neutral' };
  return hasGateKey ? { label: 'On', tone: 'success' } : { label: 'No gate key', tone: 'warning' };
}

const COLUMNS: Column<AdminMall>[] = [
  {
    label: 'Mall',
    sortField: 'name',
    render: mall => (
      <RecordName
        name={mall.name}
        image={<Thumbnail imageUrl={mall.imageUrl} Icon={Building2} />}
      />
    ),
  },
  {
    label: 'City',
    sortField: 'city',
    render: mall => <RecordName name={mall.city} detail={mall.region} />,
  },
  { label: 'Hours', render: formatOpeningHours },
  {
    label: 'Service',
    render: ({ fullService }) => (
      <Badge label={SERVICE_LABELS[`${fullService}`]} tone={fullService ? 'success' : 'info'} />
    ),
  },
  { label: 'Parking', render: mall => <Badge {...getParkingBadge(mall)} /> },
  { label: 'Stores', align: 'right', render: mall => formatInteger(mall.storeCount) },
];

export function MallList(): ReactElement {
  return (
    <ListPage
      title="Malls"
      subtitle="Your branches, with their delivery and parking settings"
      createLabel="New mall"
      columns={COLUMNS}
      sort={{ field: 'name', order: 'ASC' }}
      filters={
        <>
          <SearchFilter label="Search by name, city or region" />
          <SelectFilter
            source="fullService"
            label="Service"
            emptyLabel="Any service"
            options={SERVICE_LABELS}
          />
        </>
      }
      empty={{
        Icon: Building2,
        title: 'Add your first mall',
        text: 'Everything starts here: stores, events and parking all belong to a mall.',
      }}
    />
  );
}
