import type { UserCouponStatus } from '@pasyal/core/contracts/enums';
import type { MyCoupons, UserCoupon, UserVoucher } from '@pasyal/core/contracts/promotions';

export type UserDiscount = UserCoupon | UserVoucher;

function getValidTo(discount: UserDiscount): number {
  return Date.parse('deal' in discount ? discount.deal.validTo : discount.validTo);
}

/** A cached coupon or voucher may have expired since it was fetched. */
export function getDiscountStatus(discount: UserDiscount, now: Date): UserCouponStatus {
  const hasExpired = discount.status === 'claimed' && getValidTo(discount) < now.getTime();
  return hasExpired ? 'expired' : discount.status;
}

/** Returns the coupons and vouchers by expiry, each with its status at `now`. */
export function listUserDiscounts({ coupons, vouchers }: MyCoupons, now: Date): UserDiscount[] {
  return [...coupons, ...vouchers]
    .map(discount => ({ ...discount, status: getDiscountStatus(discount, now) }))
    .sort((first, second) => getValidTo(first) - getValidTo(second));
}
