import { Alert, Stack, Typography } from '@mui/material';
import { adminFulfillmentEndpoints } from '@pasyal/core/contracts/admin/fulfillment';
import type { AdminRefund, RefundState } from '@pasyal/core/contracts/admin/refunds';
import { formatTime } from '@pasyal/core/rules/manilaTime';
import { formatPesos } from '@pasyal/core/rules/money';
import { PAYMENT_METHOD_LABELS, REFUND_REASON_LABELS } from '@pasyal/core/rules/orderLabels';
import { formatCount } from '@pasyal/core/rules/text';
import { RotateCw } from 'lucide-react';
import type { ReactElement } from 'react';
import { useEndpointMutation } from '../api/endpointHooks';
import { Amount } from '../components/Amount';
import { Badge } from '../components/Badge';
import { DateTimeCell } from '../components/DateTimeCell';
import { RecordName } from '../components/RecordName';
import { FormDialogButton } from '../forms/FormDialog';
import type { Column } from '../lists/RecordTable';
import type { Tone } from '../theme';

const { retryRefund } = adminFulfillmentEndpoints;

export const REFUND_STATE_LABELS: Record<RefundState, string> = {
  failed: 'Failed',
  pending: 'Sending',
  completed: 'Refunded',
};

const REFUND_STATE_TONES: Record<RefundState, Tone> = {
  failed: 'error',
  pending: 'warning',
  completed: 'success',
};

function RetryButton({ refund }: { refund: AdminRefund }): ReactElement {
  const amount = formatPesos(refund.amountCentavos);
  const retry = useEndpointMutation(retryRefund, `${amount} refunded`);
  return (
    <FormDialogButton
      label="Retry"
      buttonProps={{ size: 'small', startIcon: <RotateCw /> }}
      title={`Retry the ${amount} refund?`}
      text="This sends the same refund to the payment gateway now. The shopper is never refunded twice."
      submitLabel="Retry now"
      schema={retryRefund.request}
      defaultValues={{ refundId: refund.id }}
      onSubmit={retry.mutateAsync}
    >
      <Alert role="note" severity="warning" sx={{ overflowWrap: 'anywhere' }}>
        The gateway hasn’t confirmed it after {formatCount(refund.failedAttemptCount, 'attempt')}.
        <Typography variant="caption" component="p">
          For technical support: {refund.lastError}
        </Typography>
      </Alert>
    </FormDialogButton>
  );
}

function StateCell({ refund }: { refund: AdminRefund }): ReactElement {
  const { state, nextAttemptAt } = refund;
  const badge = <Badge label={REFUND_STATE_LABELS[state]} tone={REFUND_STATE_TONES[state]} />;
  if (state !== 'failed') return badge;
  return (
    <Stack direction="row" spacing={2} sx={{ alignItems: 'center' }}>
      <div>
        {badge}
        <Typography variant="caption" component="p" color="textSecondary" noWrap>
          Next try at {formatTime(nextAttemptAt)}
        </Typography>
      </div>
      <RetryButton refund={refund} />
    </Stack>
  );
}

export const REFUND_COLUMNS: Column<AdminRefund>[] = [
  {
    label: 'Started',
    sortField: 'createdAt',
    render: refund => <DateTimeCell instant={refund.createdAt} />,
  },
  {
    label: 'Reason',
    render: ({ reason, method }) => (
      <RecordName name={REFUND_REASON_LABELS[reason]} detail={PAYMENT_METHOD_LABELS[method]} />
    ),
  },
  { label: 'Status', render: refund => <StateCell refund={refund} /> },
  {
    label: 'Amount',
    align: 'right',
    render: refund => <Amount centavos={refund.amountCentavos} />,
  },
];
