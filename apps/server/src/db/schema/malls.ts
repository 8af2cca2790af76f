import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { createCentavosColumn, createIdColumn, createTimestampColumn } from './columns';

export const malls = pgTable(
  'malls',
  {
    id: createIdColumn(),
    name: text().notNull(),
    city: text().notNull(),
    region: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    fullService: boolean().notNull(),
    parkingEnabled: boolean().notNull(),
    /** `HH:mm` in Manila. */
    openTime: text().notNull().default('10:00'),
    closeTime: text().notNull().default('22:00'),
    deskPhone: text(),
    imageUrl: text(),
    roadDistanceFactor: doublePrecision().notNull().default(1.3),
    maxDeliveryKm: integer().notNull().default(30),
    parkingBaseFeeCentavos: createCentavosColumn().notNull().default(5_000),
    parkingBaseHours: integer().notNull().default(3),
    parkingHourlyFeeCentavos: createCentavosColumn().notNull().default(2_000),
    /** `hashToken` of the API key of the mall's parking gate system. */
    gateKeyHash: text().unique('malls_gate_key_hash_key'),
    archivedAt: createTimestampColumn(),
  },
  table => [
    uniqueIndex('malls_name_key')
      .on(sql`lower(${table.name})`)
      .where(sql`archived_at is null`),
  ],
);
export type MallRow = typeof malls.$inferSelect;
