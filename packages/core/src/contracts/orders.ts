import { z } from 'zod';
import { cartSchema, deliveryAddressSchema, orderingStoreSchema } from './carts';
import { defineEndpoint } from './endpoint';
import { ORDER_MODES, ORDER_STATUSES, PAYMENT_METHODS, PAYMENT_STATUSES } from './enums';
import {
  centavosSchema,
  createPageSchema,
  idSchema,
  imageUrlSchema,
  localDateSchema,
  pageRequestFields,
  timestampSchema,
} from './fields';
import { DIRECT_PAYMENT_METHODS, installmentSchema, refundSchema } from './payments';

export const STAFF_REJECTION_REASONS = ['storeBusy', 'storeClosing', 'cannotFulfill'] as const;
export const ADMIN_CANCELLATION_REASONS = [
  'shopperRequest',
  'deliveryFailed',
  'notCollected',
  'mallCancelled',
] as const;

/** Why a sub-order was cancelled or rejected. */
const statusReasonSchema = z.enum([
  ...STAFF_REJECTION_REASONS,
  ...ADMIN_CANCELLATION_REASONS,
  'outOfStock',
  'acceptTimeout',
  'paymentTimeout',
]);
export type StatusReason = z.infer<typeof statusReasonSchema>;

export const orderLineSchema = z.object({
  id: idSchema,
  productId: idSchema,
  variantId: idSchema,
  productName: z.string(),
  variantName: z.string(),
  imageUrl: imageUrlSchema.nullable(),
  unitPriceCentavos: centavosSchema,
  qty: z.int(),
  note: z.string(),
  couponDiscountCentavos: centavosSchema,
  voucherDiscountCentavos: centavosSchema,
  outOfStock: z.boolean(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const subOrderSchema = z.object({
  id: idSchema,
  store: orderingStoreSchema,
  status: z.enum(ORDER_STATUSES),
  /** Set when `status` is cancelled or rejected. */
  reason: statusReasonSchema.nullable(),
  /** Set while a paid pickup is active. Its QR code holds this value. */
  pickupCode: z.string().nullable(),
  /** All lines before discounts, in centavos. */
  subtotal: centavosSchema,
  /** Whether the shopper can cancel this sub-order and keep the others. */
  canCancel: z.boolean(),
  lines: z.array(orderLineSchema),
  /** Each status entered after `pending`, oldest first. */
  events: z.array(z.object({ status: z.enum(ORDER_STATUSES), createdAt: timestampSchema })),
});
export type SubOrder = z.infer<typeof subOrderSchema>;

/** Amounts are in centavos. */
export const orderSchema = z.object({
  id: idSchema,
  /** Display it with `formatOrderNumber`. */
  number: z.string(),
  /** The status of the least advanced sub-order that is neither cancelled nor rejected. */
  status: z.enum(ORDER_STATUSES),
  mode: z.enum(ORDER_MODES),
  mall: z.object({
    id: idSchema,
    name: z.string(),
    deskPhone: z.string().nullable(),
    parkingEnabled: z.boolean(),
  }),
  address: deliveryAddressSchema.nullable(),
  distanceKm: z.number().nullable(),
  contactName: z.string().nullable(),
  contactPhone: z.string().nullable(),
  /** Always true for pickup. */
  sameDay: z.boolean(),
  fulfillmentDate: localDateSchema,
  subtotal: centavosSchema,
  deliveryFee: centavosSchema,
  couponDiscount: centavosSchema,
  voucherDiscount: centavosSchema,
  discount: centavosSchema,
  total: centavosSchema,
  /** The part of `total` that is no longer owed: refunded if it was paid, otherwise never charged. */
  cancelledAmount: centavosSchema,
  /** `total` less `cancelledAmount`. */
  netTotal: centavosSchema,
  paymentMethod: z.enum(PAYMENT_METHODS),
  paymentStatus: z.enum(PAYMENT_STATUSES),
  /** Set exactly while the order awaits an online payment. It is cancelled at this time. */
  paymentDueAt: timestampSchema.nullable(),
  installment: installmentSchema.nullable(),
  /** Set while a paid or cash-on-delivery order is active. */
  deliveryCode: z.string().nullable(),
  riderName: z.string().nullable(),
  riderPhone: z.string().nullable(),
  dispatchedAt: timestampSchema.nullable(),
  canCancel: z.boolean(),
  subOrders: z.array(subOrderSchema),
  refunds: z.array(refundSchema),
  createdAt: timestampSchema,
});
export type Order = z.infer<typeof orderSchema>;

/** The user's newest active order, as Home shows it. */
export const activeOrderSchema = orderSchema
  .pick({
    id: true,
    number: true,
    status: true,
    mode: true,
    fulfillmentDate: true,
    paymentStatus: true,
    paymentDueAt: true,
  })
  .extend({ brandNames: z.array(z.string()) });
export type ActiveOrder = z.infer<typeof activeOrderSchema>;

export const ORDER_DETAILS_DAYS = 30;
export const MAX_ORDER_IMAGE_COUNT = 3;

const orderSummarySchema = orderSchema
  .pick({
    id: true,
    number: true,
    status: true,
    mode: true,
    total: true,
    netTotal: true,
    paymentStatus: true,
    paymentDueAt: true,
    createdAt: true,
  })
  .extend({
    brandNames: z.array(z.string()),
    /** One for each of the first MAX_ORDER_IMAGE_COUNT lines. */
    imageUrls: z.array(imageUrlSchema.nullable()),
    /** For offline use: set if the order is active or up to ORDER_DETAILS_DAYS old. */
    details: orderSchema.nullable(),
  });
export type OrderSummary = z.infer<typeof orderSummarySchema>;

/** `cancelled` includes rejected orders. */
export const ORDER_FILTERS = ['all', 'active', 'completed', 'cancelled'] as const;
export type OrderFilter = (typeof ORDER_FILTERS)[number];

const orderRequestSchema = z.object({ orderId: idSchema });

export const orderEndpoints = {
  placeOrder: defineEndpoint({
    method: 'post',
    path: '/orders',
    access: 'signedIn',
    summary: 'Place an order for the cart; a repeated idempotencyKey returns the same order',
    request: z.object({
      idempotencyKey: z.string().regex(/^[\w-]{16,64}$/),
      paymentMethod: z.enum(PAYMENT_METHODS),
      /** Required when `paymentMethod` is installment. */
      installmentPlanId: idSchema.optional(),
      expectedTotal: centavosSchema,
      expectedFulfillmentDate: localDateSchema,
    }),
    /** `redirectUrl` is null when nothing is due online, and when the gateway is unavailable. */
    response: z.object({ order: orderSchema, redirectUrl: z.string().nullable() }),
  }),
  listOrders: defineEndpoint({
    method: 'get',
    path: '/orders',
    access: 'signedIn',
    summary: "List the user's orders, newest first",
    request: z.object({ ...pageRequestFields, filter: z.enum(ORDER_FILTERS).default('all') }),
    response: createPageSchema(orderSummarySchema).extend({ activeCount: z.int() }),
  }),
  getOrder: defineEndpoint({
    method: 'get',
    path: '/orders/:orderId',
    access: 'signedIn',
    summary: 'Get an order',
    request: orderRequestSchema,
    response: orderSchema,
  }),
  retryPayment: defineEndpoint({
    method: 'post',
    path: '/orders/:orderId/payments',
    access: 'signedIn',
    summary: 'Reopen the pending payment attempt, or start one after a failure',
    request: orderRequestSchema.extend({
      /** Defaults to the order's method. An installment order cannot change its method. */
      paymentMethod: z.enum(DIRECT_PAYMENT_METHODS).optional(),
    }),
    response: z.object({ redirectUrl: z.string() }),
  }),
  cancelOrder: defineEndpoint({
    method: 'post',
    path: '/orders/:orderId/cancellations',
    access: 'signedIn',
    summary: 'Cancel a pending order, or only its sub-order subOrderId',
    request: orderRequestSchema.extend({ subOrderId: idSchema.optional() }),
    response: orderSchema,
  }),
  reorder: defineEndpoint({
    method: 'post',
    path: '/orders/:orderId/reorders',
    access: 'signedIn',
    summary: "Add an order's available items to the cart",
    request: orderRequestSchema.extend({ replaceCart: z.boolean().default(false) }),
    response: z.object({
      cart: cartSchema,
      addedLineCount: z.int(),
      /** Items that were left out, or for `qtyReduced` added with a lower quantity. */
      changedItems: z.array(
        z.object({
          productName: z.string(),
          reason: z.enum(['unavailable', 'soldOut', 'storeUnavailable', 'qtyReduced']),
        }),
      ),
    }),
  }),
};
