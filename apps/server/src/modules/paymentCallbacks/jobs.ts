import { PAYMENT_TIMEOUT_MINUTES } from '@pasyal/core/rules/orderDeadlines';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { and, eq, inArray, lte, ne } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Database } from '../../db/database';
import { payments, type PaymentRow } from '../../db/schema/payments';
import { enqueueJob, EVERY_MINUTE, type Job } from '../../jobs/Job';
import { processItems } from '../../jobs/processItems';
import { getPaymentGateway, STATUS_CHECK_DELAY_SECONDS } from '../payments/paymentAttempts';
import { applyPaymentResult } from './applyPaymentResult';

const JOB_NAME = 'reconcilePayments';
// Together these end a run within its minute even if every gateway call times out.
const BATCH_SIZE = 300;
const CONCURRENCY = 50;
const MAX_CHECK_AGE_MINUTES = 24 * 60;

function claimDuePayments(db: Database, now: Date): Promise<PaymentRow[]> {
  const duePaymentIds = db
    .select({ id: payments.id })
    .from(payments)
    .where(lte(payments.nextCheckAt, now))
    .orderBy(payments.nextCheckAt)
    .limit(BATCH_SIZE)
    .for('no key update', { skipLocked: true });
  return db
    .update(payments)
    .set({ nextCheckAt: addSeconds(now, STATUS_CHECK_DELAY_SECONDS) })
    .where(inArray(payments.id, duePaymentIds))
    .returning();
}

/** A bank can confirm a payment after its page has expired, so checks continue at doubling intervals. */
async function postponeNextCheck(db: Database, payment: PaymentRow, now: Date): Promise<void> {
  const ageMinutes = differenceInMinutes(now, payment.createdAt);
  if (ageMinutes <= PAYMENT_TIMEOUT_MINUTES) return;
  await db
    .update(payments)
    .set({ nextCheckAt: ageMinutes < MAX_CHECK_AGE_MINUTES ? addMinutes(now, ageMinutes) : null })
    .where(and(eq(payments.id, payment.id), ne(payments.status, 'paid')));
}

async function checkPayment(context: AppContext, payment: PaymentRow, now: Date): Promise<void> {
  const result = await getPaymentGateway(context).getPaymentStatus(payment.id);
  await applyPaymentResult(context.db, result, now);
  await postponeNextCheck(context.db, payment, now);
}

/** Finds payments whose callback was lost, by asking the gateway about pending and failed attempts. */
async function reconcilePayments(context: AppContext, now: Date): Promise<void> {
  const duePayments = await claimDuePayments(context.db, now);
  await processItems(duePayments, payment => checkPayment(context, payment, now), {
    logger: context.logger,
    concurrency: CONCURRENCY,
    failureMessage: 'payment status check failed',
  });
  if (duePayments.length === BATCH_SIZE) await enqueueJob(context.db, JOB_NAME);
}

export const paymentCallbackJobs: Job[] = [
  { name: JOB_NAME, schedule: EVERY_MINUTE, run: reconcilePayments },
];
