import { Button, Stack, Typography } from '@mui/material';
import { authEndpoints, CODE_LENGTH, CODE_RESEND_DELAY_SECONDS } from '@pasyal/core/contracts/auth';
import { formatMobileNumber } from '@pasyal/core/rules/mobileNumber';
import { useMutation } from '@tanstack/react-query';
import { ArrowLeft } from 'lucide-react';
import { useEffect, useState, type ReactElement } from 'react';
import { useLogin } from 'react-admin';
import { callEndpoint } from '../api/callEndpoint';
import { ErrorNotice } from '../components/ErrorNotice';
import { TextInput } from '../forms/inputs';
import { FormError, SchemaForm, SubmitButton } from '../forms/SchemaForm';

interface Props {
  recipient: string;
  onBack: () => void;
}

export function CodeForm({ recipient, onBack }: Props): ReactElement {
  const logIn = useLogin();
  const [remainingSeconds, setRemainingSeconds] = useState(CODE_RESEND_DELAY_SECONDS);
  const resend = useMutation({
    mutationFn: () => callEndpoint(authEndpoints.requestCode, { recipient }),
    onSuccess: () => setRemainingSeconds(CODE_RESEND_DELAY_SECONDS),
  });

  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSeconds(seconds => Math.max(0, seconds - 1)),
      1_000,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <SchemaForm
      schema={authEndpoints.verifyCode.request}
      defaultValues={{ recipient, code: '' }}
      onSubmit={request => logIn(request)}
    >
      <Typography variant="h1">Enter your code</Typography>
      <Stack spacing={2.5} sx={{ mt: 1 }}>
        <Typography color="textSecondary" sx={{ overflowWrap: 'anywhere' }}>
          We sent it to <strong>{formatMobileNumber(recipient)}</strong>.
        </Typography>
        <TextInput
          source="code"
          label="6-digit code"
          autoComplete="one-time-code"
          autoFocus
          parse={(text: string) => text.replace(/\D/g, '').slice(0, CODE_LENGTH)}
          slotProps={{ htmlInput: { inputMode: 'numeric' } }}
          sx={{
            '& input': { fontSize: 26, fontWeight: 800, letterSpacing: 12, textAlign: 'center' },
          }}
        />
        <FormError />
        <ErrorNotice error={resend.error} />
        <SubmitButton>Sign in</SubmitButton>
        <Stack direction="row" sx={{ justifyContent: 'space-between' }}>
          <Button size="small" startIcon={<ArrowLeft />} onClick={onBack}>
            Back
          </Button>
          <Button
            size="small"
            disabled={remainingSeconds > 0}
            loading={resend.isPending}
            onClick={() => resend.mutate()}
            sx={{ '&.Mui-disabled:not(.MuiButton-loading)': { color: 'text.secondary' } }}
          >
            {remainingSeconds > 0 ? `Resend in ${remainingSeconds} s` : 'Resend code'}
          </Button>
        </Stack>
      </Stack>
    </SchemaForm>
  );
}
