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
} from 'drizzle-orm';
import type { AppContext } from '../../context';
import { definePreparedQuery, type Queryable } from '../../db/database';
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

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the row type from the builder type.
function selectDeals(
  db: Queryable,
  { mallId, now }: { mallId: string | Placeholder; now: Date | Placeholder },
  condition?: SQL,
) {
  return db
    .select(dealColumns)
    .from(coupons)
    .innerJoin(brands, and(eq(brands.id, coupons.brandId), isNull(brands.archivedAt)))
    .leftJoin(malls, eq(malls.id, coupons.mallId))
    .where(
      and(
        matchCurrentCoupons(now),
        or(isNull(coupons.mallId), eq(coupons.mallId, mallId)),
        condition,
      ),
    );
}

const placeholders = { mallId: sql.placeholder('mallId'), now: sql.placeholder('now') };

const selectMallDeals = definePreparedQuery(db =>
  selectDeals(db, placeholders)
    .orderBy(desc(coupons.discountPct), desc(coupons.id))
    .limit(FEATURED_DEAL_COUNT)
    .prepare('select_featured_mall_deals'),
);

const selectBrandDeals = definePreparedQuery(db =>
  selectDeals(db, placeholders, eq(coupons.brandId, sql.placeholder('brandId')))
    .orderBy(desc(coupons.discountPct), desc(coupons.id))
    .limit(FEATURED_DEAL_COUNT)
    .prepare('select_featured_brand_deals'),
);

/** Returns the current coupons with the largest discounts at `mallId`, optionally of one brand. */
export async function listFeaturedDeals(
  db: Queryable,
  filter: { mallId: string; brandId?: string; now: Date },
): Promise<Deal[]> {
  const query = filter.brandId ? selectBrandDeals(db) : selectMallDeals(db);
  return (await query.execute(filter)).map(serializeDeal);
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
    notExists(userClaim),
    category && eq(coupons.category, category),
    matchLaterThanCursor(cursor, coupons.validTo, coupons.id),
  );
  const rows = await selectDeals(db, { mallId, now: clock.now() }, condition)
    .orderBy(coupons.validTo, coupons.id)
    .limit(limit + 1);
  return createPage(rows.map(serializeDeal), limit, deal => [deal.validTo, deal.id]);
}
