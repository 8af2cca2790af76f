import type { AdminEvent } from '@pasyal/core/contracts/admin/events';
import { formatInManila } from '@pasyal/core/rules/manilaTime';
import { CalendarDays } from 'lucide-react';
import type { ReactElement } from 'react';
import { Badge } from '../components/Badge';
import { RecordName, Thumbnail } from '../components/RecordName';
import { UsageBar } from '../components/UsageBar';
import { formatDate } from '../formatDates';
import { MallFilter, SearchFilter, SelectFilter } from '../lists/filters';
import { ListPage } from '../lists/ListPage';
import type { Column } from '../lists/RecordTable';
import { EVENT_BADGES } from './eventBadges';

const COLUMNS: Column<AdminEvent>[] = [
  {
    label: 'Event',
    sortField: 'title',
    render: event => (
      <RecordName
        name={event.title}
        image={<Thumbnail imageUrl={event.imageUrl} Icon={CalendarDays} />}
      />
    ),
  },
  { label: 'Mall', render: event => <RecordName name={event.mallName} detail={event.venue} /> },
  {
    label: 'Starts',
    sortField: 'startsAt',
    render: ({ startsAt }) => (
      <RecordName name={formatDate(startsAt)} detail={formatInManila(startsAt, 'EEEE, h:mm a')} />
    ),
  },
  { label: 'Status', render: event => <Badge {...EVENT_BADGES[event.status]} /> },
  {
    label: 'Registered',
    sortField: 'registeredCount',
    render: event => (
      <UsageBar label="Registered" usedCount={event.registeredCount} totalCount={event.capacity} />
    ),
  },
];

export function EventList(): ReactElement {
  return (
    <ListPage
      title="Events"
      subtitle="What’s on at your malls, with registrations and check-in"
      createLabel="New event"
      columns={COLUMNS}
      sort={{ field: 'startsAt', order: 'DESC' }}
      filters={
        <>
          <SearchFilter label="Search by title or venue" />
          <MallFilter />
          <SelectFilter
            source="status"
            label="Status"
            emptyLabel="Any status"
            options={{ upcoming: 'Upcoming', started: 'Started', cancelled: 'Cancelled' }}
          />
        </>
      }
      empty={{
        Icon: CalendarDays,
        title: 'No events yet',
        text: 'Shoppers register in the app and get a ticket that you check in at the door.',
      }}
    />
  );
}
