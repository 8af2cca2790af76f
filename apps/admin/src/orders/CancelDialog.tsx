import { adminFulfillmentEndpoints } from '@pasyal/core/contracts/admin/fulfillment';
import type { AdminOrder, AdminSubOrder } from '@pasyal/core/contracts/admin/orders';
import { ADMIN_CANCELLATION_REASONS } from '@pasyal/core/contracts/orders';
import { formatPesos } from '@pasyal/core/rules/money';
import { calculateAmountOwed } from '@pasyal/core/rules/orderAmounts';
import { isAwaitingPayment } from '@pasyal/core/rules/orderDeadlines';
import { formatOrderNumber, STATUS_REASON_LABELS } from '@pasyal/core/rules/orderLabels';
import { isActiveStatus } from '@pasyal/core/rules/orderStatus';
import type { ReactElement } from 'react';
import { useEndpointMutation } from '../api/endpointHooks';
import { FormDialog } from '../forms/FormDialog';
import { MultilineInput, SelectInput } from '../forms/inputs';

const { cancelOrder } = adminFulfillmentEndpoints;

interface Props {
  order: AdminOrder;
  /** Without it, the dialog cancels every active sub-order. */
  subOrder?: AdminSubOrder;
  onClose: () => void;
}

function getReasonOptions({ mode }: AdminOrder): Record<string, string> {
  const otherModeReason = mode === 'pickup' ? 'deliveryFailed' : 'notCollected';
  const reasons = ADMIN_CANCELLATION_REASONS.filter(reason => reason !== otherModeReason);
  return Object.fromEntries(reasons.map(reason => [reason, STATUS_REASON_LABELS[reason]]));
}

function describeConsequence(order: AdminOrder, subOrder?: AdminSubOrder): string {
  if (isAwaitingPayment(order)) return 'The order isn’t paid, so there is nothing to refund.';
  const amountOwed = calculateAmountOwed({
    ...order,
    subOrders: order.subOrders.filter(({ id, status }) =>
      subOrder ? id !== subOrder.id : !isActiveStatus(status),
    ),
  });
  if (order.paymentMethod === 'cod')
    return `The cash to collect drops to ${formatPesos(amountOwed)}.`;
  const feeText = order.dispatchedAt
    ? ' The delivery fee is kept, because the rider has left.'
    : '';
  return `The shopper gets ${formatPesos(order.netTotal - amountOwed)} back.${feeText}`;
}

export function CancelDialog({ order, subOrder, onClose }: Props): ReactElement {
  const cancellation = useEndpointMutation(
    cancelOrder,
    subOrder ? 'Items cancelled' : 'Order cancelled',
  );
  return (
    <FormDialog
      title={
        subOrder
          ? `Cancel the items from ${subOrder.store.brand.name}?`
          : `Cancel order ${formatOrderNumber(order.number)}?`
      }
      text={`${describeConsequence(order, subOrder)} This can’t be undone.`}
      submitLabel={subOrder ? 'Cancel items' : 'Cancel order'}
      cancelLabel={subOrder ? 'Keep items' : 'Keep order'}
      isDestructive
      schema={cancelOrder.request}
      defaultValues={{ orderId: order.id, subOrderId: subOrder?.id }}
      onSubmit={cancellation.mutateAsync}
      onClose={onClose}
    >
      <SelectInput
        source="reason"
        label="Reason"
        options={getReasonOptions(order)}
        helperText="The shopper sees this"
      />
      <MultilineInput
        source="note"
        label="Note (optional)"
        minRows={2}
        helperText="Only admins see this"
      />
    </FormDialog>
  );
}
