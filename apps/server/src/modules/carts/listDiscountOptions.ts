import type { cartEndpoints, DiscountResult } from '@pasyal/core/contracts/carts';
import type { ResponseOf } from '@pasyal/core/contracts/endpoint';
import { and, eq, gte, isNull, lt } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { coupons, userCoupons, userVouchers, vouchers } from '../../db/schema/promotions';
import {
  evaluateCoupon,
  evaluateVoucher,
  listAddedVouchers,
  listClaimedCoupons,
} from './cartDiscounts';
import { loadCart } from './loadCart';
import { priceCart } from './priceCart';

function compareSavings(first: DiscountResult, second: DiscountResult): number {
  return second.savingsCentavos - first.savingsCentavos;
}

/** A voucher's savings are those beside the coupon that the cart has now. */
export async function listDiscountOptions(
  context: AppContext,
  userId: string,
): Promise<ResponseOf<typeof cartEndpoints.listDiscountOptions>> {
  const { db, clock } = context;
  const now = clock.now();
  const isCouponUnused = and(
    eq(userCoupons.status, 'claimed'),
    gte(coupons.validTo, now),
    isNull(coupons.archivedAt),
  );
  const isVoucherUnused = and(
    lt(userVouchers.usedCount, vouchers.perUserLimit),
    gte(vouchers.validTo, now),
    isNull(vouchers.archivedAt),
  );
  const [contents, claimedCoupons, addedVouchers] = await Promise.all([
    loadCart(db, userId),
    listClaimedCoupons(db, userId, isCouponUnused),
    listAddedVouchers(db, userId, isVoucherUnused),
  ]);

  const { cart, lines } = priceCart(context, contents, now);
  return {
    coupons: claimedCoupons
      .map(coupon => evaluateCoupon(coupon, { mallId: cart.mall?.id, lines }, now))
      .sort(compareSavings),
    vouchers: addedVouchers
      .map(voucher => evaluateVoucher(voucher, cart.subtotal - cart.couponDiscount, now))
      .sort(compareSavings),
  };
}
