import { Typography } from '@mui/material';
import {
  adminLoyaltyEntryEndpoints,
  type AdminLoyaltyCard,
  type AdminLoyaltyEntry,
} from '@pasyal/core/contracts/admin/loyalty';
import { formatCount, formatInteger } from '@pasyal/core/rules/text';
import { Sparkles } from 'lucide-react';
import type { ReactElement } from 'react';
import { useEndpointMutation } from '../api/endpointHooks';
import { Section } from '../components/Section';
import { formatDateTime } from '../formatDates';
import { FormDialogButton } from '../forms/FormDialog';
import { NumberInput, TextInput } from '../forms/inputs';
import { ListView } from '../lists/ListView';
import type { Column } from '../lists/RecordTable';

function Points({ points }: { points: number }): ReactElement {
  return (
    <Typography
      variant="inherit"
      color={points > 0 ? 'success' : 'textPrimary'}
      sx={{ fontWeight: 700 }}
    >
      {points > 0 ? '+' : '−'}
      {formatInteger(Math.abs(points))}
    </Typography>
  );
}

const COLUMNS: Column<AdminLoyaltyEntry>[] = [
  { label: 'Date', sortField: 'createdAt', render: entry => formatDateTime(entry.createdAt) },
  { label: 'Description', render: entry => entry.description },
  { label: 'Points', align: 'right', render: entry => <Points points={entry.points} /> },
];

function AdjustPointsButton({ cardId }: { cardId: string }): ReactElement {
  const adjustPoints = useEndpointMutation(adminLoyaltyEntryEndpoints.create);
  return (
    <FormDialogButton
      label="Adjust points"
      title="Adjust points"
      submitLabel="Save adjustment"
      schema={adminLoyaltyEntryEndpoints.create.request}
      defaultValues={{ cardId }}
      onSubmit={adjustPoints.mutateAsync}
    >
      <NumberInput
        source="points"
        label="Points"
        helperText="Use a minus sign to deduct, as in -50"
        autoFocus
      />
      <TextInput
        source="description"
        label="Reason"
        helperText="The shopper sees this in their points history"
      />
    </FormDialogButton>
  );
}

export function LedgerSection({ card }: { card: AdminLoyaltyCard }): ReactElement {
  return (
    <Section
      title={formatCount(card.pointsBalance, 'point')}
      description="The balance is the sum of these entries."
      action={<AdjustPointsButton cardId={card.id} />}
      disablePadding
    >
      <ListView
        resource="loyalty-entries"
        permanentFilter={{ cardId: card.id }}
        label="Points history"
        columns={COLUMNS}
        sort={{ field: 'createdAt', order: 'DESC' }}
        perPage={10}
        empty={{
          Icon: Sparkles,
          title: 'No points yet',
          text: 'A linked card earns points from each completed order.',
        }}
      />
    </Section>
  );
}
