import { COUPON_CODE_LENGTH, type Claim } from '@pasyal/core/contracts/promotions';
import { and, eq, lt, lte, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { definePreparedQuery, getDatabaseError, type Queryable } from '../../db/database';
import { coupons, userCoupons } from '../../db/schema/promotions';
import { ApiError, requireFound } from '../../errors';
import { generateReadableCode } from '../../randomCodes';
import { isExpired, matchCurrentCoupons } from './deals';

// One statement increments claimedQty and inserts the claim, so the coupon's row lock is never held
// across a round trip. A unique violation in the insert also reverts the increment.
const insertClaim = definePreparedQuery(db => {
  const incrementedCoupon = db.$with('incremented_coupon').as(
    db
      .update(coupons)
      .set({ claimedQty: sql`${coupons.claimedQty} + 1` })
      .where(
        and(
          eq(coupons.id, sql.placeholder('couponId')),
          lt(coupons.claimedQty, coupons.totalQty),
          matchCurrentCoupons(sql.placeholder('now')),
        ),
      )
      .returning({ id: coupons.id }),
  );
  // Drizzle requires every column of the table, in order, for `insert ... select`.
  const newClaim = db
    .select({
      id: sql`gen_random_uuid()`.as('id'),
      couponId: incrementedCoupon.id,
      userId: sql`${sql.placeholder('userId')}`.as('user_id'),
      code: sql`${sql.placeholder('code')}`.as('code'),
      status: sql`'claimed'`.as('status'),
      claimedAt: sql`${sql.placeholder('now')}`.as('claimed_at'),
      usedAt: sql`null`.as('used_at'),
      usedAtStoreId: sql`null`.as('used_at_store_id'),
    })
    .from(incrementedCoupon);
  return db
    .with(incrementedCoupon)
    .insert(userCoupons)
    .select(newClaim)
    .returning({ id: userCoupons.id, code: userCoupons.code })
    .prepare('insert_coupon_claim');
});

/** Returns the reason why `insertClaim` created no claim. */
async function getClaimError(
  db: Queryable,
  userId: string,
  couponId: string,
  now: Date,
): Promise<ApiError> {
  const [row] = await db
    .select({ coupon: coupons, claimId: userCoupons.id })
    .from(coupons)
    .leftJoin(
      userCoupons,
      and(eq(userCoupons.couponId, coupons.id), eq(userCoupons.userId, userId)),
    )
    .where(and(eq(coupons.id, couponId), lte(coupons.validFrom, now)));
  const { coupon, claimId } = requireFound(row, `couponId ${couponId}`);
  if (claimId) {
    return new ApiError(
      'COUPON_ALREADY_CLAIMED',
      `caller has already claimed couponId ${couponId}`,
    );
  }
  if (isExpired(coupon, now)) {
    return new ApiError('COUPON_EXPIRED', `couponId ${couponId} is archived or past validTo`);
  }
  return new ApiError(
    'COUPON_FULLY_CLAIMED',
    `claimedQty equals totalQty ${coupon.totalQty} for couponId ${couponId}`,
  );
}

export async function claimCoupon(
  context: AppContext,
  userId: string,
  couponId: string,
): Promise<Claim> {
  const now = context.clock.now();
  const code = generateReadableCode(COUPON_CODE_LENGTH);
  try {
    const [claim] = await insertClaim(context.db).execute({ couponId, userId, code, now });
    if (claim) return claim;
  } catch (error) {
    const constraint = getDatabaseError(error)?.constraint;
    if (constraint === 'user_coupons_code_key') return claimCoupon(context, userId, couponId);
    if (constraint !== 'user_coupons_user_coupon_key') throw error;
  }
  throw await getClaimError(context.db, userId, couponId, now);
}
