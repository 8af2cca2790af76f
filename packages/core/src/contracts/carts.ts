import { z } from 'zod';
import { brandSchema } from './brands';
import { defineEndpoint } from './endpoint';
import { ORDER_MODES, PAYMENT_METHODS, STORE_CATEGORIES } from './enums';
import {
  centavosSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  imageUrlSchema,
  localDateSchema,
  localTimeSchema,
  timestampSchema,
} from './fields';
import { installmentSchema } from './payments';

export const MAX_CART_LINE_COUNT = 100;
export const MAX_LINE_QTY = 99;
export const MAX_NOTE_LENGTH = 200;

const cartLineSchema = z.object({
  productId: idSchema,
  variantId: idSchema,
  productName: z.string(),
  /** Empty for a product without options. */
  variantName: z.string(),
  imageUrl: imageUrlSchema.nullable(),
  qty: z.int(),
  /** The stock, up to MAX_LINE_QTY. */
  maxQty: z.int(),
  note: z.string(),
  unitPriceCentavos: centavosSchema,
  /** The unit price without the sale, while the variant is on sale. */
  regularPriceCentavos: centavosSchema.nullable(),
  /** The unit price when the line was last edited, if it has changed since. */
  previousPriceCentavos: centavosSchema.nullable(),
  totalCentavos: centavosSchema,
  /** Blocks checkout. An `unavailable` or `soldOut` line is left out of the cart's amounts. */
  issue: z.enum(['unavailable', 'soldOut', 'insufficientStock']).nullable(),
});
export type CartLine = z.infer<typeof cartLineSchema>;

/** A store as carts and orders embed it. */
export const orderingStoreSchema = z.object({
  id: idSchema,
  brand: brandSchema,
  category: z.enum(STORE_CATEGORIES),
  location: z.string(),
  openTime: localTimeSchema,
  closeTime: localTimeSchema,
});

const cartGroupSchema = z.object({
  store: orderingStoreSchema,
  /** Blocks checkout. `pickupOnly` is a services store in a delivery cart. */
  issue: z.enum(['closed', 'paused', 'pickupOnly']).nullable(),
  lines: z.array(cartLineSchema),
});
export type CartGroup = z.infer<typeof cartGroupSchema>;

export const deliveryAddressSchema = z.object({
  label: z.string(),
  unit: z.string(),
  line: z.string(),
  barangay: z.string(),
  city: z.string(),
  landmark: z.string(),
  lat: z.number(),
  lng: z.number(),
});

const sameDayResultSchema = z.object({
  isSameDay: z.boolean(),
  failedConditions: z.array(z.enum(['cutoff', 'distance', 'items'])),
  ineligibleItemNames: z.array(z.string()),
  /** Today's cutoff, whether or not it has passed. */
  cutoffAt: timestampSchema,
  maxDistanceKm: z.number(),
  /** True for a next-day cart with food: the app offers "Pick up today instead". */
  suggestsPickup: z.boolean(),
});
export type SameDayResult = z.infer<typeof sameDayResultSchema>;

const discountResultSchema = z.object({
  /** The discount on this cart; 0 when there is an `issue`. */
  savingsCentavos: centavosSchema,
  issue: z
    .enum(['used', 'expired', 'notStarted', 'otherMall', 'brandNotInCart', 'belowMinSpend'])
    .nullable(),
});
export type DiscountResult = z.infer<typeof discountResultSchema>;

const couponOptionSchema = discountResultSchema.extend({
  userCouponId: idSchema,
  brand: brandSchema,
  discountPct: z.int(),
  maxDiscountCentavos: centavosSchema,
  validTo: timestampSchema,
});
export type CouponOption = z.infer<typeof couponOptionSchema>;

const voucherOptionSchema = discountResultSchema.extend({
  voucherId: idSchema,
  code: z.string(),
  title: z.string(),
  discountCentavos: centavosSchema,
  minSpend: centavosSchema,
  /** How far the subtotal after the coupon is below `minSpend`. */
  shortfallCentavos: centavosSchema,
  validTo: timestampSchema,
});
export type VoucherOption = z.infer<typeof voucherOptionSchema>;

const cartBlockerSchema = z.enum([
  'empty',
  'orderingUnavailable',
  'storeUnavailable',
  'itemUnavailable',
  'pickupOnly',
  'addressRequired',
  'addressOutOfRange',
]);
export type CartBlocker = z.infer<typeof cartBlockerSchema>;

/** Amounts are in centavos. */
export const cartSchema = z.object({
  /** Null while the cart is empty. */
  mall: z.object({ id: idSchema, name: z.string(), maxDeliveryKm: z.number() }).nullable(),
  mode: z.enum(ORDER_MODES),
  /** The sum of the lines' quantities. */
  itemCount: z.int(),
  groups: z.array(cartGroupSchema),
  /** The selected address, or else the default one. It is kept while `mode` is pickup. */
  address: deliveryAddressSchema.extend({ id: idSchema }).nullable(),
  distanceKm: z.number().nullable(),
  /** Null for pickup, and without an address that the mall delivers to. */
  sameDay: sameDayResultSchema.nullable(),
  fulfillmentDate: localDateSchema,
  /** A selected coupon or voucher that has an `issue` is not redeemed and does not block checkout. */
  coupon: couponOptionSchema.nullable(),
  voucher: voucherOptionSchema.nullable(),
  subtotal: centavosSchema,
  deliveryFee: centavosSchema,
  couponDiscount: centavosSchema,
  voucherDiscount: centavosSchema,
  total: centavosSchema,
  /** `installment` is listed only when `installmentOptions` has a plan. */
  paymentMethods: z.array(
    z.object({
      method: z.enum(PAYMENT_METHODS),
      disabledReason: z.enum(['pickup', 'gatewayDisabled']).nullable(),
    }),
  ),
  /** Calculated on `total`. `subtotalMonthlyCentavos` is for `subtotal`, as on the product page. */
  installmentOptions: z.array(
    installmentSchema.extend({ planId: idSchema, subtotalMonthlyCentavos: centavosSchema }),
  ),
  /** Awarded on completion, and only if `hasLoyaltyCard` by then. */
  pointsToEarn: z.int(),
  hasLoyaltyCard: z.boolean(),
  /** The order can be placed when this is empty. */
  blockers: z.array(cartBlockerSchema),
});
export type Cart = z.infer<typeof cartSchema>;

export const cartEndpoints = {
  getCart: defineEndpoint({
    method: 'get',
    path: '/cart',
    access: 'signedIn',
    summary: 'Get the cart at current prices',
    request: emptySchema,
    response: cartSchema,
  }),
  setCartLine: defineEndpoint({
    method: 'put',
    path: '/cart/lines/:variantId',
    access: 'signedIn',
    summary: 'Set the quantity and note of a variant; qty 0 removes the line',
    request: z.object({
      variantId: idSchema,
      qty: z.int().min(0).max(MAX_LINE_QTY, `Order up to ${MAX_LINE_QTY} of each item`),
      /** Omit it to keep the line's note. */
      note: createTextSchema(MAX_NOTE_LENGTH).optional(),
      /** Allows removing the lines of another mall. */
      replaceCart: z.boolean().default(false),
    }),
    response: cartSchema,
  }),
  updateCart: defineEndpoint({
    method: 'patch',
    path: '/cart',
    access: 'signedIn',
    summary: 'Select the mode, address, coupon or voucher; null removes a discount',
    request: z
      .object({
        mode: z.enum(ORDER_MODES),
        addressId: idSchema,
        userCouponId: idSchema.nullable(),
        /** A voucher that the user has added by its code. */
        voucherId: idSchema.nullable(),
      })
      .partial(),
    response: cartSchema,
  }),
  clearCart: defineEndpoint({
    method: 'delete',
    path: '/cart',
    access: 'signedIn',
    summary: 'Remove every line and the selected discounts',
    request: emptySchema,
    response: cartSchema,
  }),
  listDiscountOptions: defineEndpoint({
    method: 'get',
    path: '/cart/discounts',
    access: 'signedIn',
    summary: "List the user's unused coupons and vouchers by their savings on the cart",
    request: emptySchema,
    response: z.object({
      coupons: z.array(couponOptionSchema),
      vouchers: z.array(voucherOptionSchema),
    }),
  }),
};
