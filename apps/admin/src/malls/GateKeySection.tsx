import { Alert, Box, Button, Stack } from '@mui/material';
import { adminMallEndpoints, type AdminMall } from '@pasyal/core/contracts/admin/malls';
import { emptySchema } from '@pasyal/core/contracts/fields';
import { GATE_KEY_HEADER } from '@pasyal/core/contracts/parkingGate';
import { Copy, KeyRound } from 'lucide-react';
import type { ReactElement } from 'react';
import { useNotify } from 'react-admin';
import { useEndpointMutation } from '../api/endpointHooks';
import { Section } from '../components/Section';
import { FormDialogButton } from '../forms/FormDialog';
import { colors } from '../theme';

function NewGateKey({ gateKey }: { gateKey: string }): ReactElement {
  const notify = useNotify();

  async function copyKey(): Promise<void> {
    await navigator.clipboard.writeText(gateKey);
    notify('Key copied');
  }

  return (
    <>
      <Alert severity="warning">Copy this key now. It won’t be shown again.</Alert>
      <Box
        component="code"
        sx={{
          p: 1.5,
          borderRadius: '12px',
          bgcolor: colors.muted,
          overflowWrap: 'anywhere',
          userSelect: 'all',
        }}
      >
        {gateKey}
      </Box>
      <Button variant="contained" startIcon={<Copy />} onClick={copyKey}>
        Copy key
      </Button>
    </>
  );
}

export function GateKeySection({ mall }: { mall: AdminMall }): ReactElement {
  const issueKey = useEndpointMutation(adminMallEndpoints.issueGateKey);
  const label = mall.hasGateKey ? 'Replace key' : 'Create key';
  return (
    <Section
      title="Gate key"
      description={`The parking gates send it in the ${GATE_KEY_HEADER} header to report entries and exits.`}
    >
      <Stack spacing={1.5}>
        {issueKey.data && <NewGateKey gateKey={issueKey.data.gateKey} />}
        <FormDialogButton
          label={label}
          buttonProps={{ startIcon: <KeyRound /> }}
          title={mall.hasGateKey ? 'Replace the gate key?' : 'Create a gate key?'}
          text={
            mall.hasGateKey
              ? 'The current key stops working at once. The gates can’t report tickets until they have the new one.'
              : 'The key is shown only once. Be ready to pass it to whoever runs the gates.'
          }
          submitLabel={label}
          isDestructive={mall.hasGateKey}
          schema={emptySchema}
          onSubmit={() => issueKey.mutateAsync({ id: mall.id })}
        />
      </Stack>
    </Section>
  );
}
