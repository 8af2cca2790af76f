import type { StoreSummary } from '@pasyal/core/contracts/catalog';
import { getStoreState } from '@pasyal/core/rules/storeHours';
import { sql } from 'drizzle-orm';
import { brandColumns, brands, stores } from '../../db/schema/catalog';
import { coupons } from '../../db/schema/promotions';
import { matchCurrentCoupons } from '../promotions/deals';

const highestCouponPct = sql<number | null>`(
  select max(${coupons.discountPct}) from ${coupons}
  where ${coupons.brandId} = ${stores.brandId}
    and (${coupons.mallId} is null or ${coupons.mallId} = ${stores.mallId})
    and ${matchCurrentCoupons(sql.placeholder('now'))}
    and ${coupons.claimedQty} < ${coupons.totalQty})`;

/** The selection for `serializeStore`. It requires a join on `brands` and the placeholder `now`. */
export const storeColumns = {
  id: stores.id,
  mallId: stores.mallId,
  brand: brandColumns,
  tagline: brands.tagline,
  coverUrl: brands.coverUrl,
  category: stores.category,
  location: stores.location,
  openTime: stores.openTime,
  closeTime: stores.closeTime,
  paused: stores.paused,
  couponPct: highestCouponPct,
};

type SelectedStore = Omit<StoreSummary, 'brandName' | 'state'> & { paused: boolean };

export function serializeStore({ paused, ...store }: SelectedStore, now: Date): StoreSummary {
  return { ...store, brandName: store.brand.name, state: getStoreState({ ...store, paused }, now) };
}
