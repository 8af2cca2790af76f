import type { StoreState } from '@pasyal/core/rules/storeHours';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { brands, stores } from '../../db/schema/catalog';
import { malls } from '../../db/schema/malls';
import { promos } from '../../db/schema/promos';

/** Requires joins on `brands` and `malls`. */
export const isStoreVisible = sql`(${stores.active} and ${stores.archivedAt} is null
  and ${brands.archivedAt} is null and ${malls.archivedAt} is null)`;

const localTime = sql.placeholder('localTime');

const isWithinHours = sql`case
  when ${stores.openTime} < ${stores.closeTime}
  then ${localTime} >= ${stores.openTime} and ${localTime} < ${stores.closeTime}
  else ${localTime} >= ${stores.openTime} or ${localTime} < ${stores.closeTime} end`;

/** Requires the placeholder `localTime`. */
export const isStoreOpen = sql<boolean>`(not ${stores.paused} and ${isWithinHours})`;

/** The SQL form of `getStoreState`. Requires the placeholder `localTime`. */
export const storeState = sql<StoreState>`case
  when not ${isWithinHours} then 'closed' when ${stores.paused} then 'paused' else 'open' end`;

export function matchPromoBrands(promoId: Placeholder | string): SQL {
  return sql`${stores.brandId} in (
    select unnest(${promos.brandIds}) from ${promos} where ${promos.id} = ${promoId})`;
}
