import { Stack, Typography } from '@mui/material';
import { authEndpoints } from '@pasyal/core/contracts/auth';
import type { ReactElement } from 'react';
import { callEndpoint } from '../api/callEndpoint';
import { hasErrorCode } from '../api/RequestError';
import { TextInput } from '../forms/inputs';
import { FormError, SchemaForm, SubmitButton } from '../forms/SchemaForm';

interface Props {
  defaultRecipient: string;
  onCodeSent: (recipient: string) => void;
}

export function RecipientForm({ defaultRecipient, onCodeSent }: Props): ReactElement {
  async function requestCode({ recipient }: { recipient: string }): Promise<void> {
    try {
      await callEndpoint(authEndpoints.requestCode, { recipient });
    } catch (error) {
      // The code that was sent moments ago is still valid.
      if (!hasErrorCode(error, 'CODE_RESEND_TOO_SOON')) throw error;
    }
    onCodeSent(recipient);
  }

  return (
    <SchemaForm
      schema={authEndpoints.requestCode.request}
      defaultValues={{ recipient: defaultRecipient }}
      onSubmit={requestCode}
    >
      <Typography variant="h1">Sign in</Typography>
      <Stack spacing={2.5} sx={{ mt: 1 }}>
        <Typography color="textSecondary">
          We’ll send you a 6-digit code. No password needed.
        </Typography>
        <TextInput
          source="recipient"
          label="Email or mobile number"
          autoComplete="username"
          autoFocus
        />
        <FormError />
        <SubmitButton>Send code</SubmitButton>
      </Stack>
    </SchemaForm>
  );
}
