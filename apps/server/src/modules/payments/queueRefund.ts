import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { payments, refunds, type RefundRow } from '../../db/schema/payments';
import { enqueueJob } from '../../jobs/Job';

export const SEND_REFUNDS_JOB_NAME = 'sendDueRefunds';

type NewRefund = Pick<RefundRow, 'paymentId' | 'amountCentavos' | 'reason' | 'createdAt'> & {
  subOrderId?: string;
};

/**
 * Records a refund that a job sends to the gateway once `tx` commits. An amount of 0 records
 * nothing. `payments_refunded_check` refuses refunds above the captured amount.
 */
export async function queueRefund(tx: Transaction, refund: NewRefund): Promise<void> {
  if (refund.amountCentavos === 0) return;
  await tx
    .update(payments)
    .set({ refundedCentavos: sql`${payments.refundedCentavos} + ${refund.amountCentavos}` })
    .where(eq(payments.id, refund.paymentId));
  await tx.insert(refunds).values({ ...refund, nextAttemptAt: refund.createdAt });
  await enqueueJob(tx, SEND_REFUNDS_JOB_NAME);
}
