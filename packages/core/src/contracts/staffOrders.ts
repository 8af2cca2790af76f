import { z } from 'zod';
import { normalizeCode } from '../rules/text';
import { MAX_CART_LINE_COUNT } from './carts';
import { defineEndpoint } from './endpoint';
import { ORDER_MODES, ORDER_STATUSES } from './enums';
import {
  centavosSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  localDateSchema,
  timestampSchema,
} from './fields';
import { orderLineSchema, STAFF_REJECTION_REASONS } from './orders';

export const PICKUP_CODE_LENGTH = 6;

/** A sub-order as its store sees it: without the pickup code, the address or other stores' lines. */
const staffOrderSchema = z.object({
  id: idSchema,
  orderNumber: z.string(),
  status: z.enum(ORDER_STATUSES),
  mode: z.enum(ORDER_MODES),
  isCashOnDelivery: z.boolean(),
  contactName: z.string().nullable(),
  fulfillmentDate: localDateSchema,
  /** True until `fulfillmentDate` begins. */
  isNextDay: z.boolean(),
  /** The lines that are in stock, before discounts, in centavos. */
  subtotal: centavosSchema,
  queuedAt: timestampSchema,
  /** A sub-order that is still pending at this time is rejected. */
  acceptDueAt: timestampSchema,
  lines: z.array(orderLineSchema),
});
export type StaffOrder = z.infer<typeof staffOrderSchema>;

const staffQueueSchema = z.object({
  /** Up to 300, shared evenly by the statuses. Within a status: due today first, then oldest first. */
  subOrders: z.array(staffOrderSchema),
  counts: z.object({ pending: z.int(), accepted: z.int(), ready: z.int() }),
});
export type StaffQueue = z.infer<typeof staffQueueSchema>;

const subOrderRequestSchema = z.object({ subOrderId: idSchema });
const pickupRequestSchema = z.object({
  pickupCode: createTextSchema(64).overwrite(normalizeCode).min(1, 'Enter the pickup code'),
  /** Refuses the code of any other sub-order. */
  subOrderId: idSchema.optional(),
});

export const staffOrderEndpoints = {
  getQueue: defineEndpoint({
    method: 'get',
    path: '/staff/sub-orders',
    access: 'staff',
    summary: "List the store's pending, accepted and ready sub-orders",
    request: emptySchema,
    response: staffQueueSchema,
  }),
  acceptSubOrder: defineEndpoint({
    method: 'post',
    path: '/staff/sub-orders/:subOrderId/accept',
    access: 'staff',
    summary: 'Accept a pending sub-order',
    request: subOrderRequestSchema,
    response: staffOrderSchema,
  }),
  markReady: defineEndpoint({
    method: 'post',
    path: '/staff/sub-orders/:subOrderId/ready',
    access: 'staff',
    summary: 'Mark an accepted sub-order ready',
    request: subOrderRequestSchema,
    response: staffOrderSchema,
  }),
  rejectSubOrder: defineEndpoint({
    method: 'post',
    path: '/staff/sub-orders/:subOrderId/reject',
    access: 'staff',
    summary: 'Reject a pending or accepted sub-order and refund it',
    request: subOrderRequestSchema.extend({ reason: z.enum(STAFF_REJECTION_REASONS) }),
    response: staffOrderSchema,
  }),
  markOutOfStock: defineEndpoint({
    method: 'post',
    path: '/staff/sub-orders/:subOrderId/out-of-stock',
    access: 'staff',
    summary: 'Refund lines and mark their variants sold out; rejects a sub-order with no line left',
    request: subOrderRequestSchema.extend({
      lineIds: z.array(idSchema).min(1, 'Choose at least one item').max(MAX_CART_LINE_COUNT),
    }),
    response: staffOrderSchema,
  }),
  previewPickup: defineEndpoint({
    method: 'post',
    path: '/staff/pickup-previews',
    access: 'staff',
    summary: 'Get the sub-order that has pickupCode, in any status, without changing it',
    request: pickupRequestSchema,
    response: staffOrderSchema,
  }),
  completePickup: defineEndpoint({
    method: 'post',
    path: '/staff/pickups',
    access: 'staff',
    summary: 'Complete the ready sub-order that has pickupCode',
    request: pickupRequestSchema,
    response: staffOrderSchema,
  }),
};
