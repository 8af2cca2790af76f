import type { Order } from '@pasyal/core/contracts/orders';
import { formatPesos } from '@pasyal/core/rules/money';
import { PAYMENT_METHOD_LABELS } from '@pasyal/core/rules/orderLabels';
import { isVoidedStatus } from '@pasyal/core/rules/orderStatus';
import type { ReactNode } from 'react';
import { BillRows } from '../../components/BillRows';
import { formatInstallmentTerms } from '../../components/installmentText';
import { AmountRow } from '../../design-system/components/AmountRow';
import { DashedDivider } from '../../design-system/components/Divider';
import { Column } from '../../design-system/components/Stack';
import { wasCharged } from './orderState';

function getCancelledAmountLabel(order: Order): string {
  if (!wasCharged(order)) return 'Not charged';
  return order.refunds.some(refund => refund.status === 'pending')
    ? 'Refund on its way'
    : 'Refunded';
}

function getTotalLabel(order: Order): string {
  if (wasCharged(order) || isVoidedStatus(order.status))
    return order.installment ? 'Total' : 'You paid';
  return order.paymentMethod === 'cod' ? 'Pay on delivery' : 'Amount due';
}

/** Render it inside a Card. */
export function OrderBill({ order }: { order: Order }): ReactNode {
  return (
    <>
      <Column gap="xs">
        <BillRows bill={order} storeCount={order.subOrders.length} />
        {order.cancelledAmount > 0 && (
          <AmountRow
            kind="credit"
            label={getCancelledAmountLabel(order)}
            value={formatPesos(-order.cancelledAmount)}
          />
        )}
      </Column>
      <DashedDivider />
      <AmountRow kind="total" label={getTotalLabel(order)} value={formatPesos(order.netTotal)} />
    </>
  );
}

/** The payment method, and the plan of an installment order. */
export function PaymentRows({ order }: { order: Order }): ReactNode {
  const { installment } = order;
  return (
    <>
      <AmountRow label="Payment" value={PAYMENT_METHOD_LABELS[order.paymentMethod]} />
      {installment && (
        <AmountRow
          label={formatInstallmentTerms(installment)}
          value={`${formatPesos(installment.monthlyCentavos)}/month`}
        />
      )}
    </>
  );
}
