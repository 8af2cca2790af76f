import type { RefundReason } from '@pasyal/core/contracts/payments';
import { formatTime } from '@pasyal/core/rules/manilaTime';
import { formatPesos } from '@pasyal/core/rules/money';
import { getPaymentDueAt, UNPAID_STATUSES } from '@pasyal/core/rules/orderDeadlines';
import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Transaction } from '../../db/database';
import { orders, subOrders } from '../../db/schema/orders';
import type { PaymentRow } from '../../db/schema/payments';
import { queueRefund } from '../payments/queueRefund';
import { notifyShopper, publishOrderChange } from './orderNotifications';
import type { OrderRecord } from './orderRecords';

const updatePaidOrder = definePreparedQuery(db => {
  const orderId = sql.placeholder('orderId');
  const queuedSubOrders = db.$with('queued_sub_orders').as(
    db
      .update(subOrders)
      .set({ queuedAt: sql`${sql.placeholder('now')}` })
      .where(eq(subOrders.orderId, orderId)),
  );
  return db
    .with(queuedSubOrders)
    .update(orders)
    .set({ paymentStatus: 'paid', paymentMethod: sql`${sql.placeholder('method')}` })
    .where(eq(orders.id, orderId))
    .prepare('update_paid_order');
});

/** Returns why the captured `payment` cannot pay `order`, or undefined if it does. */
function findRefundReason(order: OrderRecord, payment: PaymentRow): RefundReason | undefined {
  if (!UNPAID_STATUSES.includes(order.paymentStatus)) return 'duplicatePayment';
  if (order.status !== 'pending') return 'latePayment';
  return payment.capturedCentavos === order.total ? undefined : 'amountMismatch';
}

async function markOrderPaid(
  tx: Transaction,
  order: OrderRecord,
  payment: PaymentRow,
  now: Date,
): Promise<void> {
  await updatePaidOrder(tx).execute({ orderId: order.id, method: payment.method, now });
  await publishOrderChange(tx, order, order.subOrders);
  const message = { title: 'We received your payment', detail: formatPesos(order.total) };
  await notifyShopper(tx, order, message, now);
}

async function markPaymentFailed(
  tx: Transaction,
  order: OrderRecord,
  payment: PaymentRow,
  now: Date,
): Promise<void> {
  const dueAt = getPaymentDueAt(order);
  // An attempt of another method is one that the shopper has already replaced.
  if (!dueAt || payment.method !== order.paymentMethod) return;

  await tx.update(orders).set({ paymentStatus: 'failed' }).where(eq(orders.id, order.id));
  await publishOrderChange(tx, order, []);
  if (dueAt <= now) return;
  const message = {
    title: 'Your order isn’t paid yet',
    detail: `Try again before ${formatTime(dueAt)}`,
  };
  await notifyShopper(tx, order, message, now);
}

/** Applies `payment`, which has just become paid or failed, to its locked `order`. */
export async function applyOrderPayment(
  tx: Transaction,
  order: OrderRecord,
  payment: PaymentRow,
  now: Date,
): Promise<void> {
  if (payment.status === 'failed') return markPaymentFailed(tx, order, payment, now);

  const reason = findRefundReason(order, payment);
  if (!reason) return markOrderPaid(tx, order, payment, now);

  await queueRefund(tx, {
    paymentId: payment.id,
    amountCentavos: payment.capturedCentavos,
    reason,
    createdAt: now,
  });
  await publishOrderChange(tx, order, []);
}
