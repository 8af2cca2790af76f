import {
  isAwaitingPayment,
  NEXT_DAY_ACCEPT_TIMEOUT_MINUTES,
  PAYMENT_TIMEOUT_MINUTES,
  SAME_DAY_ACCEPT_TIMEOUT_MINUTES,
  UNPAID_STATUSES,
} from '@pasyal/core/rules/orderDeadlines';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, inArray, lte, ne, or } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { runTransaction, type Database } from '../../db/database';
import { orders, subOrders } from '../../db/schema/orders';
import { EVERY_MINUTE, type Job } from '../../jobs/Job';
import { processItems } from '../../jobs/processItems';
import { getSubOrder, lockOrder } from './orderRecords';
import { transitionSubOrders } from './transitionSubOrders';

const BATCH_SIZE = 2_000;
/** Leaves most of the connection pool to requests. */
const CONCURRENCY = 2;

function cancelIfUnpaid(db: Database, orderId: string, now: Date): Promise<void> {
  return runTransaction(db, async tx => {
    const order = await lockOrder(tx, orderId);
    if (!isAwaitingPayment(order)) return;
    await transitionSubOrders(tx, order, {
      subOrders: order.subOrders,
      status: 'cancelled',
      actor: { role: 'job' },
      reason: 'paymentTimeout',
      now,
    });
  });
}

async function cancelUnpaidOrders({ db, logger }: AppContext, now: Date): Promise<void> {
  const overdueOrders = await db
    .select({ id: orders.id })
    .from(orders)
    .where(
      and(
        eq(orders.status, 'pending'),
        lte(orders.createdAt, subMinutes(now, PAYMENT_TIMEOUT_MINUTES)),
        ne(orders.paymentMethod, 'cod'),
        inArray(orders.paymentStatus, UNPAID_STATUSES),
      ),
    )
    .orderBy(orders.createdAt)
    .limit(BATCH_SIZE);
  await processItems(overdueOrders, order => cancelIfUnpaid(db, order.id, now), {
    logger,
    concurrency: CONCURRENCY,
    failureMessage: 'cancellation of an unpaid order failed',
  });
}

function rejectIfPending(
  db: Database,
  { id, orderId }: { id: string; orderId: string },
  now: Date,
): Promise<void> {
  return runTransaction(db, async tx => {
    const order = await lockOrder(tx, orderId);
    const subOrder = getSubOrder(order, id);
    if (subOrder.status !== 'pending') return;
    await transitionSubOrders(tx, order, {
      subOrders: [subOrder],
      status: 'rejected',
      actor: { role: 'job' },
      reason: 'acceptTimeout',
      now,
    });
  });
}

async function rejectOverdueSubOrders({ db, logger }: AppContext, now: Date): Promise<void> {
  const overdueSubOrders = await db
    .select({ id: subOrders.id, orderId: subOrders.orderId })
    .from(subOrders)
    .innerJoin(orders, eq(orders.id, subOrders.orderId))
    .where(
      and(
        eq(subOrders.status, 'pending'),
        lte(subOrders.queuedAt, subMinutes(now, SAME_DAY_ACCEPT_TIMEOUT_MINUTES)),
        or(
          orders.sameDay,
          lte(subOrders.queuedAt, subMinutes(now, NEXT_DAY_ACCEPT_TIMEOUT_MINUTES)),
        ),
      ),
    )
    .orderBy(subOrders.queuedAt)
    .limit(BATCH_SIZE);
  await processItems(overdueSubOrders, subOrder => rejectIfPending(db, subOrder, now), {
    logger,
    concurrency: CONCURRENCY,
    failureMessage: 'rejection of an overdue sub-order failed',
  });
}

export const orderJobs: Job[] = [
  { name: 'cancelUnpaidOrders', schedule: EVERY_MINUTE, run: cancelUnpaidOrders },
  { name: 'rejectOverdueSubOrders', schedule: EVERY_MINUTE, run: rejectOverdueSubOrders },
];
