import type { Page, PageRequest } from '@pasyal/core/contracts/fields';
import type { ParkingSession } from '@pasyal/core/contracts/parking';
import { getExitDeadline } from '@pasyal/core/rules/parkingFee';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { createPage, matchOlderThanCursor } from '../../db/pagination';
import { malls } from '../../db/schema/malls';
import { parkingSessions, parkingTickets } from '../../db/schema/parking';
import { payments } from '../../db/schema/payments';
import { requireFound } from '../../errors';

export function getReceiptLink(sessionId: string): string {
  return `parking/receipts/${sessionId}`;
}

async function selectSessions(
  db: Queryable,
  userId: string,
  { filter, limit }: { filter: SQL | undefined; limit: number },
): Promise<ParkingSession[]> {
  const rows = await db
    .select({
      session: parkingSessions,
      ticket: parkingTickets,
      payment: payments,
      mallName: malls.name,
    })
    .from(parkingSessions)
    .innerJoin(parkingTickets, eq(parkingTickets.id, parkingSessions.ticketId))
    .innerJoin(payments, eq(payments.parkingSessionId, parkingSessions.id))
    .innerJoin(malls, eq(malls.id, parkingSessions.mallId))
    .where(and(eq(parkingSessions.userId, userId), filter))
    .orderBy(desc(parkingSessions.quotedAt), desc(parkingSessions.id))
    .limit(limit);

  return rows.map(({ session, ticket, payment, mallName }) => ({
    id: session.id,
    mallId: session.mallId,
    mallName,
    ticketNo: ticket.ticketNo,
    entryAt: ticket.entryAt.toISOString(),
    exitAt: ticket.exitAt?.toISOString() ?? null,
    quotedAt: session.quotedAt.toISOString(),
    feeCentavos: session.feeCentavos,
    refundedCentavos: payment.refundedCentavos,
    status: session.status,
    paymentMethod: payment.method,
    paymentStatus:
      payment.status === 'paid' && session.status === 'unpaid' ? 'refunded' : payment.status,
    paidAt: payment.paidAt?.toISOString() ?? null,
    exitBy: session.paidAt && getExitDeadline(session.quotedAt, session.paidAt).toISOString(),
  }));
}

export async function getParkingSession(
  db: Queryable,
  userId: string,
  sessionId: string,
): Promise<ParkingSession> {
  const filter = eq(parkingSessions.id, sessionId);
  const [session] = await selectSessions(db, userId, { filter, limit: 1 });
  return requireFound(session, `sessionId ${sessionId}`);
}

export async function listParkingReceipts(
  db: Queryable,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<ParkingSession>> {
  const filter = and(
    eq(payments.status, 'paid'),
    matchOlderThanCursor(cursor, parkingSessions.quotedAt, parkingSessions.id),
  );
  const sessions = await selectSessions(db, userId, { filter, limit: limit + 1 });
  return createPage(sessions, limit, session => [session.quotedAt, session.id]);
}
