import { z } from 'zod';
import { brandSchema } from '../brands';
import { DEAL_CATEGORIES } from '../enums';
import {
  createTextSchema,
  enteredCentavosSchema,
  idSchema,
  imageUrlSchema,
  localDateSchema,
} from '../fields';
import { listRequestFields } from './lists';
import { defineRecordEndpoints, termsFields } from './records';

const statusSchema = z.enum(['scheduled', 'active', 'fully_claimed', 'expired']);

const editableSchema = z
  .object({
    /** Null for every mall. */
    mallId: idSchema.nullable().default(null),
    category: z.enum(DEAL_CATEGORIES),
    subject: createTextSchema(60).min(1),
    imageUrl: imageUrlSchema.nullable().default(null),
    discountPct: z.int().min(1).max(50),
    maxDiscountCentavos: enteredCentavosSchema.positive('Enter more than ₱0'),
    validFrom: localDateSchema,
    /** The coupon is valid through the end of this day in Manila. */
    validTo: localDateSchema,
    totalQty: z.int().min(1).max(10_000_000),
    ...termsFields,
  })
  .refine(coupon => coupon.validTo >= coupon.validFrom, {
    path: ['validTo'],
    error: 'Choose the first day or a later one',
  });

const adminCouponSchema = z.object({
  ...editableSchema.shape,
  id: idSchema,
  brand: brandSchema,
  mallName: z.string().nullable(),
  claimedQty: z.int(),
  status: statusSchema,
});
export type AdminCoupon = z.infer<typeof adminCouponSchema>;

export const adminCouponEndpoints = defineRecordEndpoints('/admin/coupons', 'coupon', {
  listRequest: z.object({
    ...listRequestFields,
    sort: z.enum(['validTo', 'discountPct', 'claimedQty']).default('validTo'),
    mallId: idSchema.optional(),
    brandId: idSchema.optional(),
    status: statusSchema.optional(),
  }),
  listItem: adminCouponSchema,
  record: adminCouponSchema,
  createRequest: editableSchema.safeExtend({ brandId: idSchema }),
  updateRequest: editableSchema.safeExtend({ id: idSchema }),
});

/** Returns, for example, "30% off your meal". */
export function getCouponLabel(coupon: { discountPct: number; subject: string }): string {
  return `${coupon.discountPct}% off ${coupon.subject}`;
}
