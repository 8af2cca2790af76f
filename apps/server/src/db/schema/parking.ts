import { PARKING_STATUSES } from '@pasyal/core/contracts/enums';
import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createCentavosColumn, createIdColumn, createTimestampColumn } from './columns';
import { malls } from './malls';
import { users } from './users';

export const parkingStatusEnum = pgEnum('parking_status', PARKING_STATUSES);

/**
 * A ticket that the mall's gate system or an admin has reported. Gates reuse numbers, so a number
 * refers to its ticket with the latest `entryAt`.
 */
export const parkingTickets = pgTable(
  'parking_tickets',
  {
    id: createIdColumn(),
    mallId: uuid()
      .notNull()
      .references(() => malls.id),
    /** In the form that `normalizeCode` returns. */
    ticketNo: text().notNull(),
    entryAt: createTimestampColumn().notNull(),
    exitAt: createTimestampColumn(),
  },
  table => [
    uniqueIndex('parking_tickets_number_key').on(table.ticketNo, table.mallId, table.entryAt),
    index('parking_tickets_entry_idx').on(table.entryAt, table.id),
    index('parking_tickets_mall_idx').on(table.mallId, table.entryAt, table.id),
    index('parking_tickets_open_idx')
      .on(table.entryAt, table.id)
      .where(sql`exit_at is null`),
  ],
);
export type ParkingTicketRow = typeof parkingTickets.$inferSelect;

/** One user's quote for a ticket, with one payment attempt. Once paid, it is the receipt. */
export const parkingSessions = pgTable(
  'parking_sessions',
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    mallId: uuid()
      .notNull()
      .references(() => malls.id),
    ticketId: uuid()
      .notNull()
      .references(() => parkingTickets.id),
    /** The quoted amount. Once paid, the part of the payment that was not refunded. */
    feeCentavos: createCentavosColumn().notNull(),
    status: parkingStatusEnum().notNull().default('unpaid'),
    quotedAt: createTimestampColumn().notNull(),
    paidAt: createTimestampColumn(),
  },
  table => [
    index('parking_sessions_user_idx').on(table.userId, table.quotedAt),
    index('parking_sessions_ticket_idx').on(table.ticketId),
  ],
);
export type ParkingSessionRow = typeof parkingSessions.$inferSelect;
