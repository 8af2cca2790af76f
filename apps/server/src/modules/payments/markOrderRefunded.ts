import { and, eq, gt, notExists } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { orders } from '../../db/schema/orders';
import { payments, refunds } from '../../db/schema/payments';

/** Takes effect only once the gateway has returned the whole total. `tx` must hold the order's lock. */
export async function markOrderRefunded(tx: Transaction, orderId: string): Promise<void> {
  const pendingRefunds = tx
    .select({ id: refunds.id })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .where(and(eq(payments.orderId, orderId), eq(refunds.status, 'pending')));
  await tx
    .update(orders)
    .set({ paymentStatus: 'refunded' })
    .where(
      and(
        eq(orders.id, orderId),
        eq(orders.paymentStatus, 'paid'),
        gt(orders.total, 0),
        eq(orders.cancelledAmount, orders.total),
        notExists(pendingRefunds),
      ),
    );
}
