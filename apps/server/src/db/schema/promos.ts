import { PROMO_KINDS } from '@pasyal/core/contracts/enums';
import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from './columns';
import { malls } from './malls';

export const promoKindEnum = pgEnum('promo_kind', PROMO_KINDS);

export const promos = pgTable(
  'promos',
  {
    id: createIdColumn(),
    /** Null for every mall. */
    mallId: uuid().references(() => malls.id),
    kind: promoKindEnum().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    imageUrl: text(),
    /** A hex color that is dark enough for white text. */
    color: text().notNull().default('#1E3A8A'),
    /** The participating brands. The promo's page leads to their stores and products. */
    brandIds: uuid().array().notNull().default([]),
    terms: text().notNull().default(''),
    permitNumber: text(),
    startsAt: createTimestampColumn().notNull(),
    endsAt: createTimestampColumn().notNull(),
  },
  table => [
    index('promos_end_idx').on(table.endsAt),
    index('promos_mall_idx').on(table.mallId, table.endsAt),
  ],
);
export type PromoRow = typeof promos.$inferSelect;
