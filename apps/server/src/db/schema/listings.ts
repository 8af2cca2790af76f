import { boolean, customType, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { products, storeCategoryEnum } from './catalog';
import { createCentavosColumn } from './columns';

// The triggers in migrations/0002_create_catalog_triggers.sql write both tables.

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/**
 * One row for each product that shoppers can see, with the values that lists filter and sort by.
 * Its prices are those of the cheapest variant. It holds no stock, so a checkout never writes it.
 */
export const productListings = pgTable(
  'product_listings',
  {
    productId: uuid()
      .primaryKey()
      .references(() => products.id, { onDelete: 'cascade' }),
    mallId: uuid().notNull(),
    storeId: uuid().notNull(),
    category: storeCategoryEnum().notNull(),
    popularity: integer().notNull(),
    /** The sale price if there is one, and otherwise `regularPriceCentavos`. */
    lowestPriceCentavos: createCentavosColumn().notNull(),
    regularPriceCentavos: createCentavosColumn().notNull(),
    /** Null if the product has several variants. */
    onlyVariantId: uuid(),
    brandName: text().notNull(),
    sameDayEligible: boolean().notNull(),
    section: text().notNull(),
    /** The words of the name (weight A), section and brand name. See `build_listing_vector`. */
    searchVector: tsvector().notNull(),
  },
  ({ productId, mallId, storeId, category, section, popularity, ...table }) => [
    index('product_listings_mall_idx').on(mallId, popularity, productId),
    index('product_listings_category_idx').on(mallId, category, popularity, productId),
    index('product_listings_price_idx').on(mallId, table.lowestPriceCentavos, productId),
    index('product_listings_store_idx').on(storeId, popularity, productId),
    index('product_listings_section_idx').on(storeId, section, popularity, productId),
    // Every search reads the whole pending list, so it is kept small. The unit is kB.
    index('product_listings_search_idx')
      .using('gin', table.searchVector)
      .with({ gin_pending_list_limit: 256 }),
  ],
);

/** The distinct words of all listings and brands, for spelling correction. */
export const searchWords = pgTable(
  'search_words',
  {
    word: text().primaryKey(),
    /** The number of listings and brands with the word, updated daily. */
    frequency: integer().notNull().default(1),
  },
  table => [
    index('search_words_prefix_idx').on(table.word.op('text_pattern_ops')),
    index('search_words_trigram_idx')
      .using('gin', table.word.op('gin_trgm_ops'))
      .with({ fastupdate: 'off' }),
  ],
);
