import type { PaymentAttempt } from '@pasyal/core/contracts/admin/orders';
import type { AdminRefund } from '@pasyal/core/contracts/admin/refunds';
import type { PaymentAttemptStatus } from '@pasyal/core/contracts/enums';
import { PAYMENT_METHOD_LABELS } from '@pasyal/core/rules/orderLabels';
import type { ReactElement } from 'react';
import { Amount } from '../components/Amount';
import { Badge, type BadgeProps } from '../components/Badge';
import { DateTimeCell } from '../components/DateTimeCell';
import { RecordName } from '../components/RecordName';
import { Section } from '../components/Section';
import { RecordTable, type Column } from '../lists/RecordTable';
import { REFUND_COLUMNS } from '../refunds/refundColumns';

const PAYMENT_BADGES: Record<PaymentAttemptStatus, BadgeProps> = {
  pending: { label: 'Not finished', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  failed: { label: 'Failed', tone: 'error' },
};

const PAYMENT_COLUMNS: Column<PaymentAttempt>[] = [
  { label: 'Started', render: payment => <DateTimeCell instant={payment.createdAt} /> },
  {
    label: 'Method and gateway reference',
    render: ({ method, id }) => <RecordName name={PAYMENT_METHOD_LABELS[method]} detail={id} />,
  },
  { label: 'Status', render: payment => <Badge {...PAYMENT_BADGES[payment.status]} /> },
  {
    label: 'Amount',
    align: 'right',
    render: ({ status, capturedCentavos, amountCentavos }) => (
      <Amount centavos={status === 'paid' ? capturedCentavos : amountCentavos} />
    ),
  },
];

export function PaymentsSection({ payments }: { payments: PaymentAttempt[] }): ReactElement {
  return (
    <Section title="Payments" disablePadding>
      <RecordTable label="Payments" rows={payments} columns={PAYMENT_COLUMNS} />
    </Section>
  );
}

export function RefundsSection({ refunds }: { refunds: AdminRefund[] }): ReactElement {
  return (
    <Section title="Refunds" disablePadding>
      <RecordTable label="Refunds" rows={refunds} columns={REFUND_COLUMNS} />
    </Section>
  );
}
