import type { RefundReason } from '@pasyal/core/contracts/payments';
import { calculateAmountOwed } from '@pasyal/core/rules/orderAmounts';
import { deriveOrderStatus } from '@pasyal/core/rules/orderStatus';
import { and, eq, gt } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../../db/database';
import { orders } from '../../db/schema/orders';
import { payments } from '../../db/schema/payments';
import { markOrderRefunded } from '../payments/markOrderRefunded';
import { queueRefund } from '../payments/queueRefund';
import { loadOrder } from './orderRecords';

interface RefundCause {
  reason: RefundReason;
  subOrderId?: string;
  createdAt: Date;
}

/** Only the payment that paid the order has a balance: any other is refunded as it arrives. */
async function getRefundablePaymentId(tx: Transaction, orderId: string): Promise<string> {
  const rows = await tx
    .select({ id: payments.id })
    .from(payments)
    .where(
      and(eq(payments.orderId, orderId), gt(payments.capturedCentavos, payments.refundedCentavos)),
    );
  return getOnlyRow(rows).id;
}

/**
 * Derives a locked order's status and amount owed from its sub-orders and lines as they are now,
 * and refunds what was paid and is no longer owed.
 */
export async function settleOrder(
  tx: Transaction,
  orderId: string,
  refundCause: RefundCause,
): Promise<void> {
  const order = await loadOrder(tx, orderId);
  const status = deriveOrderStatus(order.subOrders.map(subOrder => subOrder.status));
  const cancelledAmount = order.total - calculateAmountOwed(order);
  const isCashCollected = order.paymentMethod === 'cod' && status === 'completed';
  await tx
    .update(orders)
    .set({ status, cancelledAmount, paymentStatus: isCashCollected ? 'paid' : order.paymentStatus })
    .where(eq(orders.id, orderId));
  if (order.paymentStatus !== 'paid') return;

  const amountCentavos = cancelledAmount - order.cancelledAmount;
  if (amountCentavos > 0) {
    const paymentId = await getRefundablePaymentId(tx, orderId);
    await queueRefund(tx, { ...refundCause, paymentId, amountCentavos });
  }
  if (cancelledAmount === order.total) await markOrderRefunded(tx, orderId);
}
