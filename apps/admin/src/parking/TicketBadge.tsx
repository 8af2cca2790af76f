import type { AdminParkingTicket } from '@pasyal/core/contracts/admin/parkingTickets';
import type { ReactElement } from 'react';
import { Badge } from '../components/Badge';

export function TicketBadge({ ticket }: { ticket: AdminParkingTicket }): ReactElement {
  return ticket.exitAt ? (
    <Badge label="Exited" tone="neutral" />
  ) : (
    <Badge label="Parked" tone="info" />
  );
}
