import { formatPesos } from '@pasyal/core/rules/money';
import { PAYMENT_METHOD_LABELS, REFUND_REASON_LABELS } from '@pasyal/core/rules/orderLabels';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { getOnlyRow, runTransaction, type Database, type Transaction } from '../../db/database';
import { orders } from '../../db/schema/orders';
import { payments, refunds, type RefundRow } from '../../db/schema/payments';
import { processItems } from '../../jobs/processItems';
import { publishLiveEvent } from '../live/publishLiveEvent';
import { notifyUsers } from '../notifications/notifyUsers';
import { markOrderRefunded } from './markOrderRefunded';
import { getPaymentGateway } from './paymentAttempts';

const BATCH_SIZE = 200;
const CONCURRENCY = 20;
/** Other processes skip a claimed refund for this long. After a crash, it then becomes due again. */
const LEASE_MINUTES = 5;
const MAX_RETRY_DELAY_MINUTES = 60;

function claimDueRefunds(db: Database, now: Date): Promise<RefundRow[]> {
  const dueRefundIds = db
    .select({ id: refunds.id })
    .from(refunds)
    .where(and(eq(refunds.status, 'pending'), lte(refunds.nextAttemptAt, now)))
    .orderBy(refunds.nextAttemptAt)
    .limit(BATCH_SIZE)
    .for('no key update', { skipLocked: true });
  return db
    .update(refunds)
    .set({ nextAttemptAt: addMinutes(now, LEASE_MINUTES) })
    .where(inArray(refunds.id, dueRefundIds))
    .returning();
}

async function recordFailure(
  db: Database,
  refund: RefundRow,
  error: Error,
  now: Date,
): Promise<void> {
  const delayMinutes = Math.min(2 ** refund.failedAttemptCount, MAX_RETRY_DELAY_MINUTES);
  await db
    .update(refunds)
    .set({
      failedAttemptCount: sql`${refunds.failedAttemptCount} + 1`,
      nextAttemptAt: addMinutes(now, delayMinutes),
      lastError: error.message,
    })
    .where(and(eq(refunds.id, refund.id), eq(refunds.status, 'pending')));
}

async function recordCompletion(tx: Transaction, refund: RefundRow, now: Date): Promise<void> {
  const { orderId, userId, method } = getOnlyRow(
    await tx.select().from(payments).where(eq(payments.id, refund.paymentId)),
  );
  if (orderId)
    await tx
      .select({ id: orders.id })
      .from(orders)
      .where(eq(orders.id, orderId))
      .for('no key update');
  const { rowCount } = await tx
    .update(refunds)
    .set({ status: 'completed', completedAt: now, lastError: null })
    .where(and(eq(refunds.id, refund.id), eq(refunds.status, 'pending')));
  if (rowCount === 0) return;

  if (orderId) {
    await markOrderRefunded(tx, orderId);
    await publishLiveEvent(tx, [`user:${userId}`], { type: 'orderUpdated', orderId });
  } else {
    await publishLiveEvent(tx, [`user:${userId}`], { type: 'parkingUpdated' });
  }
  await notifyUsers(tx, [userId], {
    topic: orderId ? 'orders' : 'parking',
    title: `We sent back ${formatPesos(refund.amountCentavos)}`,
    body: `${REFUND_REASON_LABELS[refund.reason]} · ${PAYMENT_METHOD_LABELS[method]}`,
    link: orderId ? `orders/${orderId}` : 'payments',
    createdAt: now,
  });
}

/** Safe to repeat: the gateway pays each refund ID once. A failure schedules a retry and is rethrown. */
export async function sendRefund(context: AppContext, refund: RefundRow, now: Date): Promise<void> {
  const { id: refundId, paymentId, amountCentavos } = refund;
  try {
    await getPaymentGateway(context).refundPayment({ refundId, paymentId, amountCentavos });
  } catch (error) {
    await recordFailure(context.db, refund, error as Error, now);
    throw error;
  }
  await runTransaction(context.db, tx => recordCompletion(tx, refund, now));
}

export async function sendDueRefunds(context: AppContext, now: Date): Promise<void> {
  const dueRefunds = await claimDueRefunds(context.db, now);
  await processItems(dueRefunds, refund => sendRefund(context, refund, now), {
    logger: context.logger,
    concurrency: CONCURRENCY,
    failureMessage: 'refund failed',
  });
}
