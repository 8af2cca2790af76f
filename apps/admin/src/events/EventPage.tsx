import { Button, Stack } from '@mui/material';
import { adminEventEndpoints, type AdminEvent } from '@pasyal/core/contracts/admin/events';
import { emptySchema } from '@pasyal/core/contracts/fields';
import { ScanLine } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router-dom';
import { useEndpointMutation } from '../api/endpointHooks';
import { Badge } from '../components/Badge';
import { Section } from '../components/Section';
import { UsageBar } from '../components/UsageBar';
import { FormDialogButton } from '../forms/FormDialog';
import { FormSection } from '../forms/FormSection';
import { ImageInput } from '../forms/imageInputs';
import { MultilineInput, NumberInput, TextInput } from '../forms/inputs';
import { RecordPage } from '../forms/RecordPage';
import { ReferenceInput } from '../forms/referenceInputs';
import { DateTimeInput } from '../forms/timeInputs';
import { EVENT_BADGES } from './eventBadges';

function EventFields({ event }: { event?: AdminEvent }): ReactElement {
  return (
    <>
      <FormSection title="Details">
        <TextInput source="title" label="Title" isWide />
        <MultilineInput source="description" label="Description (optional)" />
        <ImageInput source="imageUrl" label="Image (optional)" />
      </FormSection>
      <FormSection
        title="When and where"
        description={event && 'Registered shoppers are notified if the time or venue changes.'}
      >
        <ReferenceInput source="mallId" resource="malls" label="Mall" fixedName={event?.mallName} />
        <TextInput source="venue" label="Venue" />
        <DateTimeInput source="startsAt" label="Starts" />
        <NumberInput source="capacity" label="Capacity" unit="people" />
      </FormSection>
    </>
  );
}

function CancelEventButton({ event }: { event: AdminEvent }): ReactElement {
  const cancelEvent = useEndpointMutation(adminEventEndpoints.cancel);
  return (
    <FormDialogButton
      label="Cancel event"
      title={`Cancel ${event.title}?`}
      text="Everyone who registered is notified, and their tickets stop working. This can’t be undone."
      submitLabel="Cancel event"
      cancelLabel="Keep event"
      isDestructive
      schema={emptySchema}
      onSubmit={() => cancelEvent.mutateAsync({ id: event.id })}
    />
  );
}

export function EventPage(): ReactElement {
  return (
    <RecordPage<AdminEvent>
      noun="event"
      deleteText="It disappears from the app and from any post that links to it. This can’t be undone."
      renderFields={event => <EventFields event={event} />}
      renderBadge={event => <Badge {...EVENT_BADGES[event.status]} />}
      renderActions={event => event.status !== 'cancelled' && <CancelEventButton event={event} />}
      renderAside={event => (
        <Section title="Registrations">
          <Stack spacing={2}>
            <UsageBar
              label="Registered"
              usedCount={event.registeredCount}
              totalCount={event.capacity}
            />
            <Button
              variant="outlined"
              startIcon={<ScanLine />}
              component={RouterLink}
              to={`/events/${event.id}/show`}
            >
              Guest list and check-in
            </Button>
          </Stack>
        </Section>
      )}
    />
  );
}
