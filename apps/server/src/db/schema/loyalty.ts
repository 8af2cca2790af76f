import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { brands } from './catalog';
import { createIdColumn, createTimestampColumn } from './columns';
import { subOrders } from './orders';
import { users } from './users';

/** The operator's record of a card. Its balance is the sum of its ledger entries. */
export const loyaltyCards = pgTable(
  'loyalty_cards',
  {
    id: createIdColumn(),
    cardNumber: text().notNull().unique('loyalty_cards_number_key'),
    holderName: text(),
    holderPhone: text(),
    holderEmail: text(),
  },
  table => [
    index('loyalty_cards_phone_idx').on(table.holderPhone),
    index('loyalty_cards_email_idx').on(table.holderEmail),
    index('loyalty_cards_name_search_idx').using(
      'gin',
      sql`array_to_tsvector(split_search_words(${table.holderName}))`,
    ),
    check('loyalty_cards_number_check', sql`card_number ~ '^[0-9]{16}$'`),
  ],
);
export type LoyaltyCardRow = typeof loyaltyCards.$inferSelect;

export const loyaltyLinks = pgTable('loyalty_links', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  cardId: uuid()
    .notNull()
    .unique('loyalty_links_card_key')
    .references(() => loyaltyCards.id),
  updatedAt: createTimestampColumn().notNull(),
});

export const loyaltyEntries = pgTable(
  'loyalty_entries',
  {
    id: createIdColumn(),
    cardId: uuid()
      .notNull()
      .references(() => loyaltyCards.id),
    /** Negative for a debit. */
    points: integer().notNull(),
    description: text().notNull(),
    subOrderId: uuid()
      .unique('loyalty_entries_sub_order_key')
      .references(() => subOrders.id),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [index('loyalty_entries_card_idx').on(table.cardId, table.createdAt, table.id)],
);

export const memberOffers = pgTable(
  'member_offers',
  {
    id: createIdColumn(),
    brandId: uuid()
      .notNull()
      .references(() => brands.id),
    title: text().notNull(),
    terms: text().notNull().default(''),
    validTo: createTimestampColumn().notNull(),
  },
  table => [
    index('member_offers_expiry_idx').on(table.validTo, table.id),
    index('member_offers_brand_idx').on(table.brandId),
  ],
);
