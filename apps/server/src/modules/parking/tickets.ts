import type { ParkingTariff } from '@pasyal/core/contracts/parking';
import { calculateParkingBalance, type ParkingBalance } from '@pasyal/core/rules/parkingFee';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { and, between, desc, eq, isNull, lt } from 'drizzle-orm';
import { getOnlyRow, type Queryable, type Transaction } from '../../db/database';
import type { MallRow } from '../../db/schema/malls';
import { parkingSessions, parkingTickets, type ParkingTicketRow } from '../../db/schema/parking';

/** An admin's entry time for a ticket differs from the gate's by no more than this. */
const ENTRY_TOLERANCE_MINUTES = 15;

export type TicketKey = Pick<ParkingTicketRow, 'mallId' | 'ticketNo'>;

export function getTariff(mall: MallRow): ParkingTariff {
  return {
    baseFeeCentavos: mall.parkingBaseFeeCentavos,
    baseHours: mall.parkingBaseHours,
    hourlyFeeCentavos: mall.parkingHourlyFeeCentavos,
  };
}

/**
 * Idempotent, within ENTRY_TOLERANCE_MINUTES of `entryAt`. A later `entryAt` for a known `ticketNo`
 * is a new ticket, and closes the older one.
 */
export async function recordTicket(
  tx: Transaction,
  { mallId, ticketNo, entryAt }: TicketKey & { entryAt: Date },
): Promise<void> {
  const isOpenTicket = and(
    eq(parkingTickets.ticketNo, ticketNo),
    eq(parkingTickets.mallId, mallId),
    isNull(parkingTickets.exitAt),
  );
  const isSameEntry = between(
    parkingTickets.entryAt,
    subMinutes(entryAt, ENTRY_TOLERANCE_MINUTES),
    addMinutes(entryAt, ENTRY_TOLERANCE_MINUTES),
  );
  if ((await tx.$count(parkingTickets, and(isOpenTicket, isSameEntry))) > 0) return;

  await tx
    .update(parkingTickets)
    .set({ exitAt: entryAt })
    .where(and(isOpenTicket, lt(parkingTickets.entryAt, entryAt)));
  await tx.insert(parkingTickets).values({ mallId, ticketNo, entryAt }).onConflictDoNothing();
}

export async function findLatestTicket(
  db: Queryable,
  { mallId, ticketNo }: TicketKey,
): Promise<ParkingTicketRow | undefined> {
  const [ticket] = await db
    .select()
    .from(parkingTickets)
    .where(and(eq(parkingTickets.ticketNo, ticketNo), eq(parkingTickets.mallId, mallId)))
    .orderBy(desc(parkingTickets.entryAt))
    .limit(1);
  return ticket;
}

/** The lock serializes a ticket's payments and its exit. */
export async function lockTicket(tx: Transaction, ticketId: string): Promise<ParkingTicketRow> {
  return getOnlyRow(
    await tx
      .select()
      .from(parkingTickets)
      .where(eq(parkingTickets.id, ticketId))
      .for('no key update'),
  );
}

export async function getTicketBalance(
  db: Queryable,
  { mall, ticket, now }: { mall: MallRow; ticket: ParkingTicketRow; now: Date },
): Promise<ParkingBalance> {
  const sessions = await db
    .select()
    .from(parkingSessions)
    .where(eq(parkingSessions.ticketId, ticket.id));
  const payments = sessions.flatMap(({ feeCentavos, quotedAt, paidAt }) =>
    paidAt ? [{ amountCentavos: feeCentavos, quotedAt, paidAt }] : [],
  );
  return calculateParkingBalance(
    { tariff: getTariff(mall), entryAt: ticket.entryAt, payments },
    now,
  );
}
