import type { UserCoupon } from '@pasyal/core/contracts/promotions';
import { and, eq, gt } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { getOnlyRow, type Queryable } from '../../db/database';
import { stores, type StoreRow } from '../../db/schema/catalog';
import { coupons, userCoupons } from '../../db/schema/promotions';
import { ApiError } from '../../errors';
import type { AuthenticatedStaff } from '../auth/authTokens';
import { publishLiveEvent } from '../live/publishLiveEvent';
import { consumeRateLimit, type RateLimit } from '../rateLimits/consumeRateLimit';
import { findUserCoupons } from './userCoupons';

// Each shopper takes two lookups: the preview and the redemption.
const LOOKUPS_PER_STAFF: RateLimit = {
  name: 'couponLookupsPerStaff',
  maxCount: 60,
  windowSeconds: 300,
};

function assertRedeemable({ id, status, usedAt, deal }: UserCoupon, store: StoreRow): void {
  if (deal.brand.id !== store.brandId) {
    throw new ApiError('COUPON_OTHER_BRAND', `userCouponId ${id} is for brandId ${deal.brand.id}`, {
      brandName: deal.brand.name,
    });
  }
  if (deal.mallId !== null && deal.mallId !== store.mallId) {
    throw new ApiError('COUPON_OTHER_MALL', `userCouponId ${id} is for mallId ${deal.mallId}`, {
      mallName: deal.mallName,
    });
  }
  if (status === 'used') {
    throw new ApiError('COUPON_ALREADY_USED', `userCouponId ${id} has status used`, { usedAt });
  }
  if (status === 'expired') {
    throw new ApiError('COUPON_EXPIRED', `userCouponId ${id} has status expired`);
  }
}

/** An admin can postpone a coupon that has claims. */
async function assertStarted(db: Queryable, couponId: string, now: Date): Promise<void> {
  const isPostponed = and(eq(coupons.id, couponId), gt(coupons.validFrom, now));
  if ((await db.$count(coupons, isPostponed)) > 0)
    throw new ApiError('COUPON_NOT_STARTED', `couponId ${couponId} has a validFrom in the future`);
}

/** Returns the coupon with `code` if the store of `staff` accepts it, or throws the reason. */
export async function previewCounterCoupon(
  { db, clock }: AppContext,
  staff: AuthenticatedStaff,
  code: string,
): Promise<UserCoupon> {
  await consumeRateLimit(db, LOOKUPS_PER_STAFF, staff.id);
  const [coupon] = await findUserCoupons(db, eq(userCoupons.code, code), clock.now());
  if (!coupon) throw new ApiError('COUPON_CODE_UNKNOWN', `no claimed coupon has code ${code}`);
  const store = getOnlyRow(await db.select().from(stores).where(eq(stores.id, staff.storeId)));
  assertRedeemable(coupon, store);
  await assertStarted(db, coupon.deal.id, clock.now());
  return coupon;
}

export async function redeemCounterCoupon(
  context: AppContext,
  staff: AuthenticatedStaff,
  code: string,
): Promise<UserCoupon> {
  const coupon = await previewCounterCoupon(context, staff, code);
  const usedAt = context.clock.now();
  // The status condition lets only one of a concurrent order and counter redemption succeed.
  const [claim] = await context.db
    .update(userCoupons)
    .set({ status: 'used', usedAt, usedAtStoreId: staff.storeId })
    .where(and(eq(userCoupons.id, coupon.id), eq(userCoupons.status, 'claimed')))
    .returning();
  if (!claim) {
    throw new ApiError('COUPON_ALREADY_USED', `userCouponId ${coupon.id} was used concurrently`);
  }
  await publishLiveEvent(context.db, [`user:${claim.userId}`], { type: 'couponsUpdated' });
  return { ...coupon, status: 'used', usedAt: usedAt.toISOString() };
}
