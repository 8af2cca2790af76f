import { DEAL_CATEGORIES, USER_COUPON_STATUSES } from '@pasyal/core/contracts/enums';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { brands, stores } from './catalog';
import { createCentavosColumn, createIdColumn, createTimestampColumn } from './columns';
import { malls } from './malls';
import { users } from './users';

export const dealCategoryEnum = pgEnum('deal_category', DEAL_CATEGORIES);
export const userCouponStatusEnum = pgEnum('user_coupon_status', USER_COUPON_STATUSES);

export const coupons = pgTable(
  'coupons',
  {
    id: createIdColumn(),
    brandId: uuid()
      .notNull()
      .references(() => brands.id),
    /** Null for every mall. */
    mallId: uuid().references(() => malls.id),
    category: dealCategoryEnum().notNull(),
    /** Completes "30% off …": "your meal", "two tickets". */
    subject: text().notNull(),
    imageUrl: text(),
    discountPct: integer().notNull(),
    maxDiscountCentavos: createCentavosColumn().notNull(),
    validFrom: createTimestampColumn().notNull(),
    validTo: createTimestampColumn().notNull(),
    totalQty: integer().notNull(),
    claimedQty: integer().notNull().default(0),
    terms: text().notNull().default(''),
    permitNumber: text(),
    archivedAt: createTimestampColumn(),
  },
  table => [
    index('coupons_brand_idx').on(table.brandId),
    index('coupons_expiry_idx').on(table.validTo, table.id),
    index('coupons_discount_idx').on(table.discountPct, table.id),
    check('coupons_discount_pct_check', sql`discount_pct between 1 and 50`),
    check('coupons_claimed_qty_check', sql`claimed_qty between 0 and total_qty`),
  ],
);
export type CouponRow = typeof coupons.$inferSelect;

export const userCoupons = pgTable(
  'user_coupons',
  {
    id: createIdColumn(),
    couponId: uuid()
      .notNull()
      .references(() => coupons.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    code: text().notNull().unique('user_coupons_code_key'),
    status: userCouponStatusEnum().notNull().default('claimed'),
    claimedAt: createTimestampColumn().notNull(),
    usedAt: createTimestampColumn(),
    /** Set when staff redeemed the coupon at the counter. */
    usedAtStoreId: uuid().references(() => stores.id),
  },
  table => [uniqueIndex('user_coupons_user_coupon_key').on(table.userId, table.couponId)],
);
export type UserCouponRow = typeof userCoupons.$inferSelect;

export const vouchers = pgTable(
  'vouchers',
  {
    id: createIdColumn(),
    /** In the form that `normalizeCode` returns. */
    code: text().notNull(),
    title: text().notNull(),
    discountCentavos: createCentavosColumn().notNull(),
    /** In centavos. */
    minSpend: createCentavosColumn().notNull().default(0),
    validTo: createTimestampColumn().notNull(),
    perUserLimit: integer().notNull().default(1),
    terms: text().notNull().default(''),
    permitNumber: text(),
    archivedAt: createTimestampColumn(),
  },
  table => [
    uniqueIndex('vouchers_code_key')
      .on(table.code)
      .where(sql`archived_at is null`),
  ],
);
export type VoucherRow = typeof vouchers.$inferSelect;

/** A voucher that a user has added by its code, with the number of orders that redeem it. */
export const userVouchers = pgTable(
  'user_vouchers',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    voucherId: uuid()
      .notNull()
      .references(() => vouchers.id),
    addedAt: createTimestampColumn().notNull(),
    usedCount: integer().notNull().default(0),
  },
  table => [
    primaryKey({ columns: [table.userId, table.voucherId] }),
    check('user_vouchers_used_count_check', sql`used_count >= 0`),
  ],
);
