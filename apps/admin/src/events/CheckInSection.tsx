import { Alert, Stack } from '@mui/material';
import { adminRegistrationEndpoints } from '@pasyal/core/contracts/admin/events';
import { formatCount } from '@pasyal/core/rules/text';
import { ScanLine } from 'lucide-react';
import { useEffect, type ReactElement } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useEndpointMutation } from '../api/endpointHooks';
import { Section } from '../components/Section';
import { TextInput } from '../forms/inputs';
import { FormError, SchemaForm, SubmitButton } from '../forms/SchemaForm';

/** Prepares for the next scan: clears an accepted code, and selects a refused one. */
function TicketCodeInput(): ReactElement {
  const { setFocus, reset } = useFormContext();
  const { submitCount, isSubmitSuccessful } = useFormState();
  useEffect(() => {
    if (isSubmitSuccessful) reset(undefined, { keepFieldsRef: true });
    if (submitCount > 0) setFocus('ticketCode', { shouldSelect: !isSubmitSuccessful });
  }, [isSubmitSuccessful, reset, setFocus, submitCount]);
  return <TextInput source="ticketCode" label="Ticket code" autoFocus />;
}

export function CheckInSection({ eventId }: { eventId: string }): ReactElement {
  const { data: registration, mutateAsync: checkIn } = useEndpointMutation(
    adminRegistrationEndpoints.checkIn,
  );
  return (
    <Section
      title="Check in"
      description="Scan the ticket’s QR code with a handheld scanner, or type the code under it."
    >
      <SchemaForm
        schema={adminRegistrationEndpoints.checkIn.request}
        defaultValues={{ eventId, ticketCode: '' }}
        onSubmit={checkIn}
      >
        <Stack spacing={1.5}>
          <Stack direction="row" spacing={1.25} sx={{ alignItems: 'flex-start' }}>
            <TicketCodeInput />
            <SubmitButton startIcon={<ScanLine />} sx={{ mt: 3.2 }}>
              Check in
            </SubmitButton>
          </Stack>
          <FormError />
          {registration && (
            <Alert severity="success">
              <strong>{registration.name}</strong> is checked in. Admit{' '}
              {formatCount(registration.headcount, 'person', 'people')}.
            </Alert>
          )}
        </Stack>
      </SchemaForm>
    </Section>
  );
}
