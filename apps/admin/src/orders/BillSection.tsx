import { Divider, Stack, Typography } from '@mui/material';
import type { AdminOrder } from '@pasyal/core/contracts/admin/orders';
import type { PaymentStatus } from '@pasyal/core/contracts/enums';
import { formatPesos } from '@pasyal/core/rules/money';
import { UNPAID_STATUSES } from '@pasyal/core/rules/orderDeadlines';
import { PAYMENT_METHOD_LABELS, PAYMENT_STATUS_LABELS } from '@pasyal/core/rules/orderLabels';
import { isVoidedStatus } from '@pasyal/core/rules/orderStatus';
import type { ReactElement } from 'react';
import { Amount } from '../components/Amount';
import { Badge, type BadgeProps } from '../components/Badge';
import { Section } from '../components/Section';
import type { Tone } from '../theme';

const PAYMENT_STATUS_TONES: Record<PaymentStatus, Tone> = {
  pending: 'warning',
  paid: 'success',
  failed: 'error',
  refunded: 'neutral',
};

function getPaymentBadge({ status, paymentStatus }: AdminOrder): BadgeProps {
  if (isVoidedStatus(status) && UNPAID_STATUSES.includes(paymentStatus))
    return { label: 'Not charged', tone: 'neutral' };
  return { label: PAYMENT_STATUS_LABELS[paymentStatus], tone: PAYMENT_STATUS_TONES[paymentStatus] };
}

function formatPaymentMethod({ paymentMethod, installment }: AdminOrder): string {
  const label = PAYMENT_METHOD_LABELS[paymentMethod];
  if (!installment) return label;
  return `${label}: ${formatPesos(installment.monthlyCentavos)} for ${installment.months} months`;
}

interface RowProps {
  label: string;
  centavos: number;
  isTotal?: boolean;
}

/** Renders nothing for an amount of 0, unless it is a total. */
function BillRow({ label, centavos, isTotal }: RowProps): ReactElement | null {
  if (centavos === 0 && !isTotal) return null;
  return (
    <>
      {isTotal && <Divider />}
      <Typography
        component="p"
        variant={isTotal ? 'h3' : 'body1'}
        color={isTotal ? 'textPrimary' : 'textSecondary'}
        sx={{ display: 'flex', justifyContent: 'space-between' }}
      >
        {label} <Amount centavos={centavos} />
      </Typography>
    </>
  );
}

export function BillSection({ order }: { order: AdminOrder }): ReactElement {
  return (
    <Section
      title="Bill"
      description={formatPaymentMethod(order)}
      action={<Badge {...getPaymentBadge(order)} />}
    >
      <Stack spacing={1}>
        <BillRow label="Subtotal" centavos={order.subtotal} />
        <BillRow label="Coupon" centavos={-order.couponDiscount} />
        <BillRow label="Voucher" centavos={-order.voucherDiscount} />
        <BillRow label="Delivery fee" centavos={order.deliveryFee} />
        <BillRow label="Total" centavos={order.total} isTotal />
        {order.cancelledAmount > 0 && (
          <>
            <BillRow label="Cancelled or unavailable" centavos={-order.cancelledAmount} />
            <BillRow label="New total" centavos={order.netTotal} isTotal />
          </>
        )}
      </Stack>
    </Section>
  );
}
