import { Stack } from '@mui/material';
import {
  adminParkingTicketEndpoints,
  type AdminParkingTicket,
} from '@pasyal/core/contracts/admin/parkingTickets';
import { emptySchema } from '@pasyal/core/contracts/fields';
import { formatInManila } from '@pasyal/core/rules/manilaTime';
import { formatPesos } from '@pasyal/core/rules/money';
import type { ReactElement } from 'react';
import { useEndpointMutation } from '../api/endpointHooks';
import { StatCard } from '../components/StatCard';
import { FormDialogButton } from '../forms/FormDialog';
import { FormSection } from '../forms/FormSection';
import { TextInput } from '../forms/inputs';
import { RecordPage } from '../forms/RecordPage';
import { ReferenceInput } from '../forms/referenceInputs';
import { DateTimeInput } from '../forms/timeInputs';
import { TicketBadge } from './TicketBadge';

function RecordExitButton({ id }: { id: string }): ReactElement {
  const recordExit = useEndpointMutation(adminParkingTicketEndpoints.recordExit);
  return (
    <FormDialogButton
      label="Mark as exited"
      title="Mark this ticket as exited?"
      text="Do this when the vehicle has left and the gate didn’t report it. The ticket can then no longer be paid."
      submitLabel="Mark as exited"
      schema={emptySchema}
      onSubmit={() => recordExit.mutateAsync({ id })}
    />
  );
}

export function ParkingTicketPage(): ReactElement {
  return (
    <RecordPage<AdminParkingTicket>
      noun="ticket"
      deleteText="The app and the exit gate will no longer know this ticket. This can’t be undone."
      renderBadge={ticket => <TicketBadge ticket={ticket} />}
      renderActions={ticket => !ticket.exitAt && <RecordExitButton id={ticket.id} />}
      renderSummary={ticket => (
        <Stack direction="row" spacing={2} sx={{ flexWrap: 'wrap' }}>
          <StatCard label="Paid in the app" value={formatPesos(ticket.paidCentavos)} />
          <StatCard
            label="Exited"
            value={ticket.exitAt ? formatInManila(ticket.exitAt, 'MMM d, h:mm a') : 'Not yet'}
          />
        </Stack>
      )}
      renderFields={ticket => (
        <FormSection
          title="Ticket"
          description="The fee is counted from the entry time."
          columnCount={3}
        >
          <ReferenceInput
            source="mallId"
            resource="malls"
            label="Mall"
            fixedName={ticket?.mallName}
          />
          <TextInput source="ticketNo" label="Ticket number" />
          <DateTimeInput source="entryAt" label="Entry time" />
        </FormSection>
      )}
    />
  );
}
