import { promotionEndpoints } from '@pasyal/core/contracts/promotions';
import { api } from './api';
import { buildMutation, buildPagedQuery, buildQuery } from './buildEndpoints';

const promotionsApi = api.injectEndpoints({
  endpoints: builder => ({
    listDeals: buildPagedQuery(builder, promotionEndpoints.listDeals, { providesTags: ['Deals'] }),
    claimCoupon: buildMutation(builder, promotionEndpoints.claimCoupon, {
      invalidatesTags: ['Coupons'],
    }),
    listMyCoupons: buildQuery(builder, promotionEndpoints.listMyCoupons, {
      providesTags: ['Coupons'],
    }),
    addVoucher: buildMutation(builder, promotionEndpoints.addVoucher, {
      invalidatesTags: ['Coupons'],
    }),
    previewCounterCoupon: buildMutation(builder, promotionEndpoints.previewCounterCoupon),
    redeemCounterCoupon: buildMutation(builder, promotionEndpoints.redeemCounterCoupon),
  }),
});

export const {
  useListDealsInfiniteQuery,
  useClaimCouponMutation,
  useListMyCouponsQuery,
  useAddVoucherMutation,
  usePreviewCounterCouponMutation,
  useRedeemCounterCouponMutation,
} = promotionsApi;
