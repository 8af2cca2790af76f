import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { variants } from './catalog';
import { createCentavosColumn, createIdColumn, createTimestampColumn } from './columns';
import { malls } from './malls';
import { orderModeEnum } from './orders';
import { userCoupons, vouchers } from './promotions';
import { addresses, users } from './users';

export const carts = pgTable(
  'carts',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    mallId: uuid().references(() => malls.id, { onDelete: 'set null' }),
    mode: orderModeEnum().notNull().default('delivery'),
    /** Null selects the user's default address. */
    addressId: uuid().references(() => addresses.id, { onDelete: 'set null' }),
    userCouponId: uuid().references(() => userCoupons.id, { onDelete: 'set null' }),
    voucherId: uuid().references(() => vouchers.id, { onDelete: 'set null' }),
    /** Increases whenever lines are saved, so that a writer detects a simultaneous one. */
    version: integer().notNull().default(0),
  },
  table => [
    // Serves the foreign key when an address is deleted.
    index('carts_address_idx')
      .on(table.addressId)
      .where(sql`address_id is not null`),
  ],
);

export const cartLines = pgTable(
  'cart_lines',
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => carts.userId, { onDelete: 'cascade' }),
    variantId: uuid()
      .notNull()
      .references(() => variants.id, { onDelete: 'cascade' }),
    qty: integer().notNull(),
    note: text().notNull().default(''),
    /** The unit price when the line was last edited, for detecting a price change. */
    seenPriceCentavos: createCentavosColumn().notNull(),
    /** Orders the lines as they were added, including lines added at the same instant. */
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    uniqueIndex('cart_lines_user_variant_key').on(table.userId, table.variantId),
    index('cart_lines_variant_idx').on(table.variantId),
    check('cart_lines_qty_check', sql`qty > 0`),
  ],
);
