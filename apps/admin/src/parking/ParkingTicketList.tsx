import type { AdminParkingTicket } from '@pasyal/core/contracts/admin/parkingTickets';
import { formatTicketNo } from '@pasyal/core/rules/parkingText';
import { SquareParking } from 'lucide-react';
import type { ReactElement } from 'react';
import { Amount } from '../components/Amount';
import { formatDateTime } from '../formatDates';
import { MallFilter, SearchFilter, SelectFilter } from '../lists/filters';
import { ListPage } from '../lists/ListPage';
import type { Column } from '../lists/RecordTable';
import { TicketBadge } from './TicketBadge';

const COLUMNS: Column<AdminParkingTicket>[] = [
  { label: 'Ticket', sortField: 'ticketNo', render: ticket => formatTicketNo(ticket.ticketNo) },
  { label: 'Mall', render: ticket => ticket.mallName },
  { label: 'Entered', sortField: 'entryAt', render: ticket => formatDateTime(ticket.entryAt) },
  {
    label: 'Exited',
    render: ticket => (ticket.exitAt ? formatDateTime(ticket.exitAt) : 'Not yet'),
  },
  { label: 'Status', render: ticket => <TicketBadge ticket={ticket} /> },
  {
    label: 'Paid in the app',
    align: 'right',
    render: ticket => <Amount centavos={ticket.paidCentavos} />,
  },
];

export function ParkingTicketList(): ReactElement {
  return (
    <ListPage
      title="Parking"
      subtitle="Tickets from the gates. Tariffs and gate keys are on each mall’s page"
      createLabel="New ticket"
      columns={COLUMNS}
      sort={{ field: 'entryAt', order: 'DESC' }}
      filters={
        <>
          <SearchFilter label="Search by ticket number" />
          <MallFilter />
          <SelectFilter
            source="exited"
            label="Status"
            emptyLabel="Any status"
            options={{ false: 'Parked', true: 'Exited' }}
          />
        </>
      }
      empty={{
        Icon: SquareParking,
        title: 'No parking tickets yet',
        text: 'Tickets appear as the gates report them. If a gate is offline, enter the ticket here.',
      }}
    />
  );
}
