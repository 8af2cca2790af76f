import type { DealCategory } from '@pasyal/core/contracts/enums';
import type { Page, PageRequest } from '@pasyal/core/contracts/fields';
import type { Deal } from '@pasyal/core/contracts/promotions';
import {
  and,
  desc,
  eq,
  gte,
  isNull,
  lte,
  notExists,
  or,
  sql,
  type Placeholder,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { AppContext } from '../../context';
import { buildJsonArray, selectJson } from '../../db/json';
import { createPage, matchLaterThanCursor } from '../../db/pagination';
import { brandColumns, brands } from '../../db/schema/catalog';
import { malls } from '../../db/schema/malls';
import { coupons, userCoupons } from '../../db/schema/promotions';

const FEATURED_DEAL_COUNT = 8;

/** Requires an inner join of `brands` and a left join of `malls`. */
export const dealColumns = {
  id: coupons.id,
  brand: brandColumns,
  mallId: coupons.mallId,
  mallName: malls.name,
  category: coupons.category,
  subject: coupons.subject,
  imageUrl: coupons.imageUrl,
  discountPct: coupons.discountPct,
  maxDiscountCentavos: coupons.maxDiscountCentavos,
  validTo: coupons.validTo,
  totalQty: coupons.totalQty,
  claimedQty: coupons.claimedQty,
  terms: coupons.terms,
  permitNumber: coupons.permitNumber,
};

export function serializeDeal(row: Omit<Deal, 'validTo'> & { validTo: Date }): Deal {
  return { ...row, validTo: row.validTo.toISOString() };
}

/** Archiving a coupon or a voucher ends it early, also for users who already hold it. */
export function isExpired(
  promotion: { validTo: Date; archivedAt: Date | null },
  now: Date,
): boolean {
  return promotion.archivedAt !== null || promotion.validTo < now;
}

/** Matches the coupons that are not archived and whose validity period includes `now`. */
export function matchCurrentCoupons(now: Date | Placeholder): SQL | undefined {
  return and(isNull(coupons.archivedAt), lte(coupons.validFrom, now), gte(coupons.validTo, now));
}

const isBrandOfCoupon = and(eq(brands.id, coupons.brandId), isNull(brands.archivedAt));

function matchMall(mallId: string | SQLWrapper): SQL | undefined {
  return or(isNull(coupons.mallId), eq(coupons.mallId, mallId));
}

/** A mall's coupons with the largest discounts, optionally of one brand. Placeholder: `now`. */
export function buildFeaturedDealsJson(mallId: SQLWrapper, brandId?: SQLWrapper): SQL<Deal[]> {
  return buildJsonArray(
    selectJson(dealColumns)
      .from(coupons)
      .innerJoin(brands, isBrandOfCoupon)
      .leftJoin(malls, eq(malls.id, coupons.mallId))
      .where(
        and(
          matchCurrentCoupons(sql.placeholder('now')),
          matchMall(mallId),
          brandId && eq(coupons.brandId, brandId),
        ),
      )
      .orderBy(desc(coupons.discountPct), desc(coupons.id))
      .limit(FEATURED_DEAL_COUNT),
  );
}

export async function listUnclaimedDeals(
  { db, clock }: AppContext,
  userId: string,
  { mallId, category, cursor, limit }: PageRequest & { mallId: string; category?: DealCategory },
): Promise<Page<Deal>> {
  const userClaim = db
    .select()
    .from(userCoupons)
    .where(and(eq(userCoupons.userId, userId), eq(userCoupons.couponId, coupons.id)));
  const condition = and(
    matchCurrentCoupons(clock.now()),
    matchMall(mallId),
    notExists(userClaim),
    category && eq(coupons.category, category),
    matchLaterThanCursor(cursor, coupons.validTo, coupons.id),
  );
  const rows = await db
    .select(dealColumns)
    .from(coupons)
    .innerJoin(brands, isBrandOfCoupon)
    .leftJoin(malls, eq(malls.id, coupons.mallId))
    .where(condition)
    .orderBy(coupons.validTo, coupons.id)
    .limit(limit + 1);
  return createPage(rows.map(serializeDeal), limit, deal => [deal.validTo, deal.id]);
}
