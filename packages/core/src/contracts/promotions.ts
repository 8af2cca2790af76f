import { z } from 'zod';
import { normalizeCode } from '../rules/text';
import { brandSchema } from './brands';
import { defineEndpoint } from './endpoint';
import { DEAL_CATEGORIES, USER_COUPON_STATUSES } from './enums';
import {
  centavosSchema,
  createPageSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  imageUrlSchema,
  pageRequestFields,
  timestampSchema,
} from './fields';

/** A claimed coupon's QR code contains this code and nothing else. */
export const COUPON_CODE_LENGTH = 8;

/** A typed or scanned coupon or voucher code, normalized to its stored form. */
const enteredCodeSchema = createTextSchema(40).overwrite(normalizeCode).min(1, 'Enter a code');

/** A coupon as it is offered to shoppers. */
export const dealSchema = z.object({
  id: idSchema,
  brand: brandSchema,
  /** Null, like `mallName`, when the coupon is valid at every mall. */
  mallId: idSchema.nullable(),
  mallName: z.string().nullable(),
  category: z.enum(DEAL_CATEGORIES),
  /** Completes "30% off …": "your meal", "two tickets". */
  subject: z.string(),
  imageUrl: imageUrlSchema.nullable(),
  discountPct: z.int(),
  maxDiscountCentavos: centavosSchema,
  validTo: timestampSchema,
  totalQty: z.int(),
  claimedQty: z.int(),
  terms: z.string(),
  permitNumber: z.string().nullable(),
});
export type Deal = z.infer<typeof dealSchema>;

const claimSchema = z.object({ id: idSchema, code: z.string() });
export type Claim = z.infer<typeof claimSchema>;

const userCouponSchema = claimSchema.extend({
  status: z.enum(USER_COUPON_STATUSES),
  usedAt: timestampSchema.nullable(),
  deal: dealSchema,
});
export type UserCoupon = z.infer<typeof userCouponSchema>;

const userVoucherSchema = z.object({
  /** The ID of the voucher. */
  id: idSchema,
  code: z.string(),
  status: z.enum(USER_COUPON_STATUSES),
  title: z.string(),
  discountCentavos: centavosSchema,
  /** In centavos. */
  minSpend: centavosSchema,
  validTo: timestampSchema,
  perUserLimit: z.int(),
  usedCount: z.int(),
  terms: z.string(),
  permitNumber: z.string().nullable(),
});
export type UserVoucher = z.infer<typeof userVoucherSchema>;

const myCouponsSchema = z.object({
  coupons: z.array(userCouponSchema),
  vouchers: z.array(userVoucherSchema),
});
export type MyCoupons = z.infer<typeof myCouponsSchema>;

export const promotionEndpoints = {
  listDeals: defineEndpoint({
    method: 'get',
    path: '/coupons',
    access: 'signedIn',
    summary: 'List the current coupons of a mall that the caller has not claimed, by expiry',
    request: z.object({
      mallId: idSchema,
      category: z.enum(DEAL_CATEGORIES).optional(),
      ...pageRequestFields,
    }),
    response: createPageSchema(dealSchema),
  }),
  claimCoupon: defineEndpoint({
    method: 'post',
    path: '/coupons/:couponId/claims',
    access: 'signedIn',
    summary: 'Claim a coupon, once per user',
    request: z.object({ couponId: idSchema }),
    response: claimSchema,
  }),
  listMyCoupons: defineEndpoint({
    method: 'get',
    path: '/me/coupons',
    access: 'signedIn',
    summary: 'List the caller’s coupons and vouchers, until 90 days after their expiry',
    request: emptySchema,
    response: myCouponsSchema,
  }),
  addVoucher: defineEndpoint({
    method: 'post',
    path: '/me/vouchers',
    access: 'signedIn',
    summary: 'Add a voucher by its code. Adding it again changes nothing',
    request: z.object({ code: enteredCodeSchema }),
    response: userVoucherSchema,
  }),
  previewCounterCoupon: defineEndpoint({
    method: 'post',
    path: '/staff/coupon-previews',
    access: 'staff',
    summary: 'Check that the caller’s store accepts a coupon code, without using it',
    request: z.object({ code: enteredCodeSchema }),
    response: userCouponSchema,
  }),
  redeemCounterCoupon: defineEndpoint({
    method: 'post',
    path: '/staff/coupon-redemptions',
    access: 'staff',
    summary: 'Mark a coupon code as used at the caller’s store',
    request: z.object({ code: enteredCodeSchema }),
    response: userCouponSchema,
  }),
};
