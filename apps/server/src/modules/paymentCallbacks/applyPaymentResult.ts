import { and, eq, ne, sql } from 'drizzle-orm';
import {
  definePreparedQuery,
  runTransaction,
  type Database,
  type Transaction,
} from '../../db/database';
import { payments, type PaymentRow } from '../../db/schema/payments';
import { requireFound } from '../../errors';
import type { PaymentResult } from '../../providers/PaymentGateway';
import { applyOrderPayment } from '../orders/applyOrderPayment';
import { lockOrder } from '../orders/orderRecords';
import { applyParkingPayment } from '../parking/applyParkingPayment';

const hasPaymentId = eq(payments.id, sql.placeholder('paymentId'));

const selectOrderId = definePreparedQuery(db =>
  db
    .select({ orderId: payments.orderId })
    .from(payments)
    .where(hasPaymentId)
    .prepare('select_payment_order_id'),
);

const updatePaidPayment = definePreparedQuery(db =>
  db
    .update(payments)
    .set({
      status: 'paid',
      capturedCentavos: sql`${sql.placeholder('amountCentavos')}`,
      paidAt: sql`${sql.placeholder('now')}`,
      nextCheckAt: null,
    })
    .where(and(hasPaymentId, ne(payments.status, 'paid')))
    .returning()
    .prepare('update_paid_payment'),
);

/**
 * Returns the payment if `result` changes it. `paid` is final, and it can follow `failed`, because
 * a payment page may let the shopper try another card.
 */
async function recordResult(
  tx: Transaction,
  result: PaymentResult,
  now: Date,
): Promise<PaymentRow | undefined> {
  const { paymentId, status, amountCentavos } = result;
  const [payment] =
    status === 'paid'
      ? await updatePaidPayment(tx).execute({ paymentId, amountCentavos, now })
      : await tx
          .update(payments)
          .set({ status })
          .where(and(eq(payments.id, paymentId), eq(payments.status, 'pending')))
          .returning();
  return payment;
}

/** Applies a result from the gateway. Results can repeat and can arrive in any order. */
export async function applyPaymentResult(
  db: Database,
  result: PaymentResult,
  now: Date,
): Promise<void> {
  if (result.status === 'pending') return;
  const [subject] = await selectOrderId(db).execute({ paymentId: result.paymentId });
  const { orderId } = requireFound(subject, `paymentId ${result.paymentId}`);

  await runTransaction(db, async tx => {
    const order = orderId ? await lockOrder(tx, orderId) : undefined;
    const payment = await recordResult(tx, result, now);
    if (!payment) return;
    if (order) await applyOrderPayment(tx, order, payment, now);
    else await applyParkingPayment(tx, payment, now);
  });
}
