import type { MyCoupons, UserCoupon } from '@pasyal/core/contracts/promotions';
import { subDays } from 'date-fns/subDays';
import { and, eq, gte, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Queryable } from '../../db/database';
import { brands } from '../../db/schema/catalog';
import { malls } from '../../db/schema/malls';
import { coupons, userCoupons } from '../../db/schema/promotions';
import { dealColumns, isExpired, serializeDeal } from './deals';
import { listUserVouchers } from './vouchers';

const HISTORY_DAYS = 90;

/** Returns the claims that match `condition`, by expiry. The status `expired` is derived from `now`. */
export async function findUserCoupons(
  db: Queryable,
  condition: SQL | undefined,
  now: Date,
): Promise<UserCoupon[]> {
  const rows = await db
    .select({ ...dealColumns, archivedAt: coupons.archivedAt, claim: userCoupons })
    .from(userCoupons)
    .innerJoin(coupons, eq(coupons.id, userCoupons.couponId))
    .innerJoin(brands, eq(brands.id, coupons.brandId))
    .leftJoin(malls, eq(malls.id, coupons.mallId))
    .where(condition)
    .orderBy(coupons.validTo, coupons.id);

  return rows.map(({ claim, archivedAt, ...deal }) => {
    const hasExpired = isExpired({ validTo: deal.validTo, archivedAt }, now);
    return {
      id: claim.id,
      code: claim.code,
      status: claim.status === 'claimed' && hasExpired ? 'expired' : claim.status,
      usedAt: claim.usedAt?.toISOString() ?? null,
      deal: serializeDeal(deal),
    };
  });
}

export async function listMyCoupons({ db, clock }: AppContext, userId: string): Promise<MyCoupons> {
  const now = clock.now();
  const minValidTo = subDays(now, HISTORY_DAYS);
  const condition = and(eq(userCoupons.userId, userId), gte(coupons.validTo, minValidTo));
  return {
    coupons: await findUserCoupons(db, condition, now),
    vouchers: await listUserVouchers(db, { userId, minValidTo, now }),
  };
}
