import type { ParkingQuote, ParkingTariff } from '@pasyal/core/contracts/parking';
import type { ParkingBalance } from '@pasyal/core/rules/parkingFee';
import { and, desc, eq, isNull, ne } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Queryable } from '../../db/database';
import { malls, type MallRow } from '../../db/schema/malls';
import { parkingTickets, type ParkingTicketRow } from '../../db/schema/parking';
import { ApiError } from '../../errors';
import { getMall } from '../malls/malls';
import { consumeRateLimit, type RateLimit } from '../rateLimits/consumeRateLimit';
import { findLatestTicket, getTariff, getTicketBalance, type TicketKey } from './tickets';

/** Ticket numbers are sequential, and a ticket reveals when a car entered. */
const LOOKUP_RATE_LIMIT: RateLimit = { name: 'parkingLookups', maxCount: 40, windowSeconds: 600 };

interface QuotedTicket {
  mall: MallRow;
  ticket: ParkingTicketRow;
  balance: ParkingBalance;
  quotedAt: Date;
}

async function getParkingMall(db: Queryable, mallId: string): Promise<MallRow> {
  const mall = await getMall(db, mallId);
  if (!mall.parkingEnabled)
    throw new ApiError('PARKING_DISABLED', `parkingEnabled is false for mallId ${mallId}`);
  return mall;
}

async function findOtherMallName(
  db: Queryable,
  { mallId, ticketNo }: TicketKey,
): Promise<string | undefined> {
  const [mall] = await db
    .select({ name: malls.name })
    .from(parkingTickets)
    .innerJoin(malls, eq(malls.id, parkingTickets.mallId))
    .where(
      and(
        eq(parkingTickets.ticketNo, ticketNo),
        ne(parkingTickets.mallId, mallId),
        isNull(parkingTickets.exitAt),
        isNull(malls.archivedAt),
      ),
    )
    .orderBy(desc(parkingTickets.entryAt))
    .limit(1);
  return mall?.name;
}

async function getOpenTicket(db: Queryable, key: TicketKey): Promise<ParkingTicketRow> {
  const ticket = await findLatestTicket(db, key);
  if (ticket && !ticket.exitAt) return ticket;

  const { mallId, ticketNo } = key;
  const mallName = await findOtherMallName(db, key);
  if (mallName) {
    throw new ApiError(
      'PARKING_TICKET_OTHER_MALL',
      `ticketNo ${ticketNo} is open at another mall`,
      {
        mallName,
      },
    );
  }
  if (ticket) throw new ApiError('PARKING_TICKET_EXITED', `ticketNo ${ticketNo} has exited`);
  throw new ApiError('PARKING_TICKET_UNKNOWN', `mallId ${mallId} has no ticketNo ${ticketNo}`);
}

export async function quoteTicket(
  { db, clock }: AppContext,
  userId: string,
  key: TicketKey,
): Promise<QuotedTicket> {
  await consumeRateLimit(db, LOOKUP_RATE_LIMIT, userId);
  const mall = await getParkingMall(db, key.mallId);
  const ticket = await getOpenTicket(db, key);
  const now = clock.now();
  return {
    mall,
    ticket,
    balance: await getTicketBalance(db, { mall, ticket, now }),
    quotedAt: now,
  };
}

export async function getParkingQuote(
  context: AppContext,
  userId: string,
  key: TicketKey,
): Promise<ParkingQuote> {
  const { mall, ticket, balance, quotedAt } = await quoteTicket(context, userId, key);
  return {
    ...balance,
    ticketNo: ticket.ticketNo,
    entryAt: ticket.entryAt.toISOString(),
    quotedAt: quotedAt.toISOString(),
    exitBy: balance.exitBy?.toISOString() ?? null,
    tariff: getTariff(mall),
    paymentMethods: context.paymentGateway ? ['wallet', 'card', 'banking'] : [],
  };
}

export async function getParkingTariff(db: Queryable, mallId: string): Promise<ParkingTariff> {
  return getTariff(await getParkingMall(db, mallId));
}
