import { and, eq, exists, gt, lt, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { queryBuilder } from '../../db/database';
import { stores } from '../../db/schema/catalog';
import { productListings as listings } from '../../db/schema/listings';
import { isStoreOpen, matchPromoBrands } from './conditions';
import { listingStock } from './productSummaries';

const mallId = sql.placeholder('mallId');
const category = sql.placeholder('category');

const FILTERS = {
  mall: eq(listings.mallId, mallId),
  store: eq(listings.storeId, sql.placeholder('storeId')),
  category: eq(listings.category, category),
  section: eq(listings.section, sql.placeholder('section')),
  promo: matchPromoBrands(sql.placeholder('promoId')),
  // A search selects its mall's listings by a lexeme prefix. This selects the stores to join.
  search: eq(stores.mallId, mallId),
  sameDay: listings.sameDayEligible,
  onSale: lt(listings.lowestPriceCentavos, listings.regularPriceCentavos),
  inStock: gt(listingStock, 0),
  open: isStoreOpen,
  notOpen: not(isStoreOpen),
};

export type FilterName = keyof typeof FILTERS;

/** The filters that select whole stores, as conditions on `stores` alone. */
const STORE_FILTERS: Partial<Record<FilterName, SQLWrapper>> = {
  mall: eq(stores.mallId, mallId),
  category: eq(stores.category, category),
  promo: FILTERS.promo,
  open: FILTERS.open,
  notOpen: FILTERS.notOpen,
};

/** For a query on `productListings` that joins `stores`. */
export function matchFilters(filterNames: FilterName[]): SQL | undefined {
  // PostgreSQL evaluates this first. Without it, a list of open stores' products would read every
  // listing of a mall that has closed for the night.
  const hasMatchingStore = exists(
    queryBuilder
      .select({ id: stores.id })
      .from(stores)
      .where(and(...filterNames.map(name => STORE_FILTERS[name]))),
  );
  return and(
    filterNames.includes('mall') ? hasMatchingStore : undefined,
    ...filterNames.map(name => FILTERS[name]),
  );
}
