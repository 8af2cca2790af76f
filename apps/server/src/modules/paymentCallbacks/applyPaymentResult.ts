import { and, eq, inArray } from 'drizzle-orm';
import { runTransaction, type Database, type Transaction } from '../../db/database';
import { payments, type PaymentRow } from '../../db/schema/payments';
import { requireFound } from '../../errors';
import type { PaymentResult } from '../../providers/PaymentGateway';
import { applyOrderPayment } from '../orders/applyOrderPayment';
import { lockOrder } from '../orders/orderRecords';
import { applyParkingPayment } from '../parking/applyParkingPayment';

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
  const isPaid = status === 'paid';
  const [payment] = await tx
    .update(payments)
    .set(
      isPaid
        ? { status, capturedCentavos: amountCentavos, paidAt: now, nextCheckAt: null }
        : { status },
    )
    .where(
      and(
        eq(payments.id, paymentId),
        inArray(payments.status, isPaid ? ['pending', 'failed'] : ['pending']),
      ),
    )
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
  const [subject] = await db
    .select({ orderId: payments.orderId })
    .from(payments)
    .where(eq(payments.id, result.paymentId));
  const { orderId } = requireFound(subject, `paymentId ${result.paymentId}`);

  await runTransaction(db, async tx => {
    const order = orderId ? await lockOrder(tx, orderId) : undefined;
    const payment = await recordResult(tx, result, now);
    if (!payment) return;
    if (order) await applyOrderPayment(tx, order, payment, now);
    else await applyParkingPayment(tx, payment, now);
  });
}
