import { promotionEndpoints } from '@pasyal/core/contracts/promotions';
import { defineRoute, type Route } from '../../http/defineRoute';
import { claimCoupon } from './claimCoupon';
import { previewCounterCoupon, redeemCounterCoupon } from './counterCoupons';
import { listUnclaimedDeals } from './deals';
import { listMyCoupons } from './userCoupons';
import { addVoucher } from './vouchers';

export const promotionRoutes: Route[] = [
  defineRoute(promotionEndpoints.listDeals, ({ context, user, input }) =>
    listUnclaimedDeals(context, user.id, input),
  ),
  defineRoute(promotionEndpoints.claimCoupon, ({ context, user, input }) =>
    claimCoupon(context, user.id, input.couponId),
  ),
  defineRoute(promotionEndpoints.listMyCoupons, ({ context, user }) =>
    listMyCoupons(context, user.id),
  ),
  defineRoute(promotionEndpoints.addVoucher, ({ context, user, input }) =>
    addVoucher(context, user.id, input.code),
  ),
  defineRoute(promotionEndpoints.previewCounterCoupon, ({ context, user, input }) =>
    previewCounterCoupon(context, user, input.code),
  ),
  defineRoute(promotionEndpoints.redeemCounterCoupon, ({ context, user, input }) =>
    redeemCounterCoupon(context, user, input.code),
  ),
];
