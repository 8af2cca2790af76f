import { STORE_CATEGORIES } from '@pasyal/core/contracts/enums';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createCentavosColumn, createIdColumn, createTimestampColumn } from './columns';
import { malls } from './malls';

export const storeCategoryEnum = pgEnum('store_category', STORE_CATEGORIES);

export const brands = pgTable(
  'brands',
  {
    id: createIdColumn(),
    name: text().notNull(),
    /** What the brand sells, in a few words: "Filipino", "Milk tea". */
    tagline: text().notNull().default(''),
    color: text().notNull().default('#1E3A8A'),
    logoUrl: text(),
    coverUrl: text(),
    archivedAt: createTimestampColumn(),
  },
  table => [
    uniqueIndex('brands_name_key')
      .on(sql`lower(${table.name})`)
      .where(sql`archived_at is null`),
    index('brands_archived_idx')
      .on(table.id)
      .where(sql`archived_at is not null`),
    index('brands_search_idx')
      .using('gin', sql`build_brand_vector(${table.name}, ${table.tagline})`)
      .with({ fastupdate: 'off' }),
  ],
);
export type BrandRow = typeof brands.$inferSelect;

/** The selection that yields the contract's `Brand`. */
export const brandColumns = {
  id: brands.id,
  name: brands.name,
  color: brands.color,
  logoUrl: brands.logoUrl,
};

export const stores = pgTable(
  'stores',
  {
    id: createIdColumn(),
    mallId: uuid()
      .notNull()
      .references(() => malls.id),
    brandId: uuid()
      .notNull()
      .references(() => brands.id),
    category: storeCategoryEnum().notNull(),
    /** Where the store is in the mall: "Level 2, North Wing". */
    location: text().notNull().default(''),
    /** `HH:mm` in Manila. */
    openTime: text().notNull(),
    closeTime: text().notNull(),
    /** Set by an admin. An inactive store is hidden from shoppers. */
    active: boolean().notNull().default(true),
    /** Set by the store's staff. A paused store is visible and takes no orders. */
    paused: boolean().notNull().default(false),
    /** The sum of its products' `popularity`, updated daily. */
    popularity: integer().notNull().default(0),
    archivedAt: createTimestampColumn(),
  },
  table => [
    uniqueIndex('stores_mall_brand_key')
      .on(table.mallId, table.brandId)
      .where(sql`archived_at is null`),
    index('stores_category_idx').on(table.mallId, table.category, table.popularity, table.id),
    index('stores_brand_idx').on(table.brandId),
  ],
);
export type StoreRow = typeof stores.$inferSelect;

export const installmentPlans = pgTable(
  'installment_plans',
  {
    id: createIdColumn(),
    months: integer().notNull(),
    interestPct: numeric({ precision: 5, scale: 2, mode: 'number' }).notNull(),
    minAmountCentavos: createCentavosColumn().notNull(),
    archivedAt: createTimestampColumn(),
  },
  () => [check('installment_plans_months_check', sql`months in (3, 6, 12)`)],
);
export type InstallmentPlanRow = typeof installmentPlans.$inferSelect;

export const products = pgTable(
  'products',
  {
    id: createIdColumn(),
    mallId: uuid()
      .notNull()
      .references(() => malls.id),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    name: text().notNull(),
    description: text().notNull().default(''),
    /** The menu section or supermarket aisle. */
    section: text().notNull().default(''),
    imageUrls: text().array().notNull().default([]),
    sameDayEligible: boolean().notNull().default(false),
    installmentPlanIds: uuid().array().notNull().default([]),
    /** The Gadget Zone perk. */
    perk: text(),
    /** The units sold in the last 30 days, updated daily. */
    popularity: integer().notNull().default(0),
    archivedAt: createTimestampColumn(),
  },
  table => [
    index('products_store_idx').on(table.storeId),
    index('products_name_idx')
      .on(table.name, table.id)
      .where(sql`archived_at is null`),
    // Not partial, because the planner ignores the word statistics of a partial index.
    index('products_name_search_idx').using(
      'gin',
      sql`array_to_tsvector(split_search_words(${table.name}))`,
    ),
  ],
);
export type ProductRow = typeof products.$inferSelect;

export const variants = pgTable(
  'variants',
  {
    id: createIdColumn(),
    productId: uuid()
      .notNull()
      .references(() => products.id, { onDelete: 'cascade' }),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    sku: text().notNull(),
    /** Empty for the only variant of a product without options. */
    name: text().notNull().default(''),
    priceCentavos: createCentavosColumn().notNull(),
    salePriceCentavos: createCentavosColumn(),
    stock: integer().notNull(),
    /** Set by "out of stock". Only staff or an admin clear it; restored stock does not. */
    soldOut: boolean().notNull().default(false),
    sortIndex: integer().notNull().default(0),
    archivedAt: createTimestampColumn(),
  },
  table => [
    index('variants_product_idx').on(table.productId),
    uniqueIndex('variants_store_sku_key')
      .on(table.storeId, table.sku)
      .where(sql`archived_at is null`),
    index('variants_sku_idx')
      .on(sql`upper(${table.sku})`)
      .where(sql`archived_at is null`),
    index('variants_sold_out_idx')
      .on(table.productId)
      .where(sql`sold_out and archived_at is null`),
    check('variants_stock_check', sql`stock >= 0`),
    check('variants_price_check', sql`price_centavos >= 0`),
    check(
      'variants_sale_price_check',
      sql`sale_price_centavos >= 0 and sale_price_centavos < price_centavos`,
    ),
  ],
);
export type VariantRow = typeof variants.$inferSelect;
