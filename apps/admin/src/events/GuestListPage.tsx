import { Card, Stack } from '@mui/material';
import {
  adminEventEndpoints,
  type AdminEvent,
  type AdminRegistration,
} from '@pasyal/core/contracts/admin/events';
import { formatCode, formatCount, formatInteger } from '@pasyal/core/rules/text';
import { UsersRound } from 'lucide-react';
import type { ReactElement } from 'react';
import { useParams } from 'react-router-dom';
import { useEndpointQuery } from '../api/endpointHooks';
import { Badge } from '../components/Badge';
import { Page } from '../components/Page';
import { QueryView } from '../components/QueryView';
import { StatCard } from '../components/StatCard';
import { formatDateTime } from '../formatDates';
import { SearchFilter, SelectFilter } from '../lists/filters';
import { ListView } from '../lists/ListView';
import type { Column } from '../lists/RecordTable';
import { CheckInSection } from './CheckInSection';
import { EVENT_BADGES } from './eventBadges';
import { GuestActions } from './GuestActions';

const GUEST_COLUMNS: Column<AdminRegistration>[] = [
  {
    label: 'Name',
    sortField: 'name',
    render: registration => <strong>{registration.name}</strong>,
  },
  {
    label: 'Party',
    render: registration => formatCount(registration.headcount, 'person', 'people'),
  },
  { label: 'Ticket', render: registration => formatCode(registration.ticketCode, 4) },
  {
    label: 'Registered',
    sortField: 'createdAt',
    render: registration => formatDateTime(registration.createdAt),
  },
];

function GuestList({ event }: { event: AdminEvent }): ReactElement {
  return (
    <>
      <Stack direction="row" spacing={2} sx={{ flexWrap: 'wrap' }}>
        <StatCard label="Capacity" value={formatInteger(event.capacity)} />
        <StatCard label="Registered" value={formatInteger(event.registeredCount)} />
        <StatCard label="Checked in" value={formatInteger(event.checkedInCount)} />
      </Stack>
      {event.status !== 'cancelled' && <CheckInSection eventId={event.id} />}
      <Card>
        <ListView
          resource="registrations"
          permanentFilter={{ eventId: event.id }}
          label="Guest list"
          columns={[
            ...GUEST_COLUMNS,
            {
              label: 'Check-in',
              align: 'right',
              render: registration => <GuestActions event={event} registration={registration} />,
            },
          ]}
          sort={{ field: 'name', order: 'ASC' }}
          filters={
            <>
              <SearchFilter label="Search by name or ticket" />
              <SelectFilter
                source="checkedIn"
                label="Check-in"
                emptyLabel="All guests"
                options={{ true: 'Checked in', false: 'Not checked in' }}
              />
            </>
          }
          empty={{
            Icon: UsersRound,
            title: 'Nobody has registered yet',
            text: 'Shoppers register under Events in the app. Link the event in a community post to spread the word.',
          }}
        />
      </Card>
    </>
  );
}

export function GuestListPage(): ReactElement {
  const { id = '' } = useParams();
  const query = useEndpointQuery(adminEventEndpoints.get, { id });
  const { data } = query;
  return (
    <Page
      title={data?.title ?? 'Guest list'}
      subtitle={data && `${formatDateTime(data.startsAt)} · ${data.venue}, ${data.mallName}`}
      badge={data && <Badge {...EVENT_BADGES[data.status]} />}
      backPath={`/events/${id}`}
    >
      <QueryView query={query}>{event => <GuestList event={event} />}</QueryView>
    </Page>
  );
}
