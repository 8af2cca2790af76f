import { Button, Stack } from '@mui/material';
import {
  adminRegistrationEndpoints,
  type AdminEvent,
  type AdminRegistration,
} from '@pasyal/core/contracts/admin/events';
import { emptySchema } from '@pasyal/core/contracts/fields';
import { formatTime } from '@pasyal/core/rules/manilaTime';
import type { ReactElement } from 'react';
import { useNotify } from 'react-admin';
import { useEndpointMutation } from '../api/endpointHooks';
import { getErrorMessage } from '../api/getErrorMessage';
import { Badge } from '../components/Badge';
import { FormDialogButton } from '../forms/FormDialog';
import { EVENT_BADGES } from './eventBadges';

interface Props {
  event: AdminEvent;
  registration: AdminRegistration;
}

export function GuestActions({ event, registration }: Props): ReactElement {
  const checkIn = useEndpointMutation(adminRegistrationEndpoints.checkIn);
  const undoCheckIn = useEndpointMutation(adminRegistrationEndpoints.undoCheckIn);
  const remove = useEndpointMutation(
    adminRegistrationEndpoints.remove,
    `Removed ${registration.name}`,
  );
  const notify = useNotify();
  const { id: registrationId, name, ticketCode, checkedInAt } = registration;
  const eventId = event.id;
  const onError = (error: Error): void => notify(getErrorMessage(error), { type: 'error' });

  if (checkedInAt) {
    return (
      <Stack direction="row" spacing={1} sx={ACTIONS_STYLE}>
        <Badge label={`In at ${formatTime(checkedInAt)}`} tone="success" />
        <Button
          size="small"
          variant="text"
          aria-label={`Undo check-in of ${name}`}
          loading={undoCheckIn.isPending}
          onClick={() => undoCheckIn.mutate({ eventId, registrationId }, { onError })}
        >
          Undo
        </Button>
      </Stack>
    );
  }
  if (event.status === 'cancelled') return <Badge {...EVENT_BADGES.cancelled} />;

  return (
    <Stack direction="row" spacing={1} sx={ACTIONS_STYLE}>
      <FormDialogButton
        label="Remove"
        buttonProps={{ size: 'small', variant: 'text', 'aria-label': `Remove ${name}` }}
        title={`Remove ${name}?`}
        text="Their ticket stops working and their spots open up. We’ll notify them."
        submitLabel="Remove"
        isDestructive
        schema={emptySchema}
        onSubmit={() => remove.mutateAsync({ eventId, registrationId })}
      />
      <Button
        size="small"
        variant="outlined"
        aria-label={`Check in ${name}`}
        loading={checkIn.isPending}
        onClick={() => checkIn.mutate({ eventId, ticketCode }, { onError })}
      >
        Check in
      </Button>
    </Stack>
  );
}

const ACTIONS_STYLE = { alignItems: 'center', justifyContent: 'flex-end' };
