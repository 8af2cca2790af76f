import type { List } from '@pasyal/core/contracts/admin/lists';
import type {
  AdminRefund,
  adminRefundEndpoints,
  RefundState,
} from '@pasyal/core/contracts/admin/refunds';
import type { InputOf } from '@pasyal/core/contracts/endpoint';
import { normalizeCode } from '@pasyal/core/rules/text';
import { and, asc, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { matchFilter, selectList, type RowQuery } from '../../db/adminLists';
import type { Queryable } from '../../db/database';
import { formatTimestampColumn } from '../../db/dateColumns';
import { malls } from '../../db/schema/malls';
import { orders } from '../../db/schema/orders';
import { parkingSessions, parkingTickets } from '../../db/schema/parking';
import { payments, refunds } from '../../db/schema/payments';
import { matchOrderSearch } from './conditions';

export const REFUND_STATE_CONDITIONS: Record<RefundState, SQL | undefined> = {
  failed: and(eq(refunds.status, 'pending'), gt(refunds.failedAttemptCount, 0)),
  pending: and(eq(refunds.status, 'pending'), eq(refunds.failedAttemptCount, 0)),
  completed: eq(refunds.status, 'completed'),
};

function selectRefunds(db: Queryable, condition: SQL | undefined): RowQuery<AdminRefund> {
  return db
    .select({
      id: refunds.id,
      amountCentavos: refunds.amountCentavos,
      reason: refunds.reason,
      state: sql<RefundState>`case when ${REFUND_STATE_CONDITIONS.failed}
        then 'failed' else ${refunds.status}::text end`,
      method: payments.method,
      mallName: malls.name,
      order: { id: orders.id, number: orders.number },
      ticketNo: parkingTickets.ticketNo,
      failedAttemptCount: refunds.failedAttemptCount,
      nextAttemptAt: formatTimestampColumn(refunds.nextAttemptAt),
      lastError: refunds.lastError,
      createdAt: formatTimestampColumn(refunds.createdAt),
      completedAt: formatTimestampColumn(refunds.completedAt),
    })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .innerJoin(malls, eq(malls.id, payments.mallId))
    .leftJoin(orders, eq(orders.id, payments.orderId))
    .leftJoin(parkingSessions, eq(parkingSessions.id, payments.parkingSessionId))
    .leftJoin(parkingTickets, eq(parkingTickets.id, parkingSessions.ticketId))
    .where(condition);
}

function matchRefundSearch(db: Queryable, q: string): SQL {
  // With `or` in place of the union, the planner joins every refund before it filters.
  const paymentIds = unionAll(
    db
      .select({ id: payments.id })
      .from(orders)
      .innerJoin(payments, eq(payments.orderId, orders.id))
      .where(matchOrderSearch(db, q)),
    db
      .select({ id: payments.id })
      .from(parkingTickets)
      .innerJoin(parkingSessions, eq(parkingSessions.ticketId, parkingTickets.id))
      .innerJoin(payments, eq(payments.parkingSessionId, parkingSessions.id))
      .where(eq(parkingTickets.ticketNo, normalizeCode(q))),
  );
  return inArray(refunds.paymentId, paymentIds);
}

export function listRefunds(
  db: Queryable,
  request: InputOf<typeof adminRefundEndpoints.list>,
): Promise<List<AdminRefund>> {
  const condition = and(
    request.q ? matchRefundSearch(db, request.q) : undefined,
    request.state && REFUND_STATE_CONDITIONS[request.state],
    matchFilter(payments.mallId, request.mallId),
  );
  const sortKeys = [refunds.createdAt, refunds.sequenceNumber];
  return selectList(selectRefunds(db, condition), request, sortKeys);
}

export async function listOrderRefunds(db: Queryable, orderId: string): Promise<AdminRefund[]> {
  return selectRefunds(db, eq(payments.orderId, orderId)).orderBy(asc(refunds.sequenceNumber));
}
