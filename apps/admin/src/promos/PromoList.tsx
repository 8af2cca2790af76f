import type { AdminPromo } from '@pasyal/core/contracts/admin/promos';
import { Megaphone } from 'lucide-react';
import type { ReactElement } from 'react';
import { RecordName, Thumbnail } from '../components/RecordName';
import { ValidityBadge } from '../components/ValidityBadge';
import { formatLocalDate } from '../formatDates';
import { MallFilter, SearchFilter, SelectFilter } from '../lists/filters';
import { ListPage } from '../lists/ListPage';
import type { Column } from '../lists/RecordTable';
import { KIND_LABELS } from './promoLabels';

const COLUMNS: Column<AdminPromo>[] = [
  {
    label: 'Title',
    sortField: 'title',
    render: promo => (
      <RecordName
        name={promo.title}
        detail={KIND_LABELS[promo.kind]}
        image={<Thumbnail imageUrl={promo.imageUrl} Icon={Megaphone} />}
      />
    ),
  },
  { label: 'Mall', render: promo => promo.mallName ?? 'All malls' },
  { label: 'First day', sortField: 'startsAt', render: promo => formatLocalDate(promo.startDate) },
  { label: 'Last day', sortField: 'endsAt', render: promo => formatLocalDate(promo.endDate) },
  { label: 'Status', render: promo => <ValidityBadge status={promo.status} /> },
];

export function PromoList(): ReactElement {
  return (
    <ListPage
      title="Promos and news"
      subtitle="Banners, sale events and announcements in the app"
      createLabel="New promo"
      columns={COLUMNS}
      sort={{ field: 'startsAt', order: 'DESC' }}
      filters={
        <>
          <SearchFilter label="Search by title" />
          <MallFilter />
          <SelectFilter source="kind" label="Type" emptyLabel="All types" options={KIND_LABELS} />
          <SelectFilter
            source="status"
            label="Status"
            emptyLabel="Any status"
            options={{ active: 'Active', scheduled: 'Scheduled', expired: 'Expired' }}
          />
        </>
      }
      empty={{
        Icon: Megaphone,
        title: 'No promos yet',
        text: 'Banners and sale events are the first thing shoppers see on Home.',
      }}
    />
  );
}
