import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from './columns';
import { malls } from './malls';
import { users } from './users';

export const events = pgTable(
  'events',
  {
    id: createIdColumn(),
    mallId: uuid()
      .notNull()
      .references(() => malls.id),
    title: text().notNull(),
    description: text().notNull().default(''),
    venue: text().notNull(),
    imageUrl: text(),
    startsAt: createTimestampColumn().notNull(),
    capacity: integer().notNull(),
    registeredCount: integer().notNull().default(0),
    cancelledAt: createTimestampColumn(),
  },
  table => [
    index('events_mall_idx').on(table.mallId, table.startsAt, table.id),
    check('events_registered_count_check', sql`registered_count between 0 and capacity`),
  ],
);
export type EventRow = typeof events.$inferSelect;

export const eventRegistrations = pgTable(
  'event_registrations',
  {
    id: createIdColumn(),
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    headcount: integer().notNull(),
    ticketCode: text().notNull().unique('event_registrations_ticket_code_key'),
    checkedInAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    uniqueIndex('event_registrations_event_user_key').on(table.eventId, table.userId),
    index('event_registrations_user_idx').on(table.userId),
    check('event_registrations_headcount_check', sql`headcount between 1 and 10`),
  ],
);
export type EventRegistrationRow = typeof eventRegistrations.$inferSelect;
