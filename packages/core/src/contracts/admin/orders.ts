import { z } from 'zod';
import { defineEndpoint } from '../endpoint';
import { ORDER_MODES, ORDER_STATUSES, PAYMENT_ATTEMPT_STATUSES, PAYMENT_METHODS } from '../enums';
import { centavosSchema, idSchema, localDateSchema, timestampSchema } from '../fields';
import { orderSchema, subOrderSchema } from '../orders';
import { createListSchema, listRequestFields } from './lists';
import { recordIdSchema } from './records';
import { adminRefundSchema } from './refunds';

/** A same-day order is overdue once a store has left it pending for longer than this. */
export const OVERDUE_MINUTES = 10;

/** `unpaid` and `overdue` are subsets of `pending`. */
const orderStatusFilterSchema = z.enum([...ORDER_STATUSES, 'unpaid', 'overdue']);
export type OrderStatusFilter = z.infer<typeof orderStatusFilterSchema>;

export const listedOrderSchema = orderSchema
  .pick({
    id: true,
    number: true,
    status: true,
    mode: true,
    sameDay: true,
    contactName: true,
    contactPhone: true,
    paymentMethod: true,
    paymentStatus: true,
    total: true,
    netTotal: true,
    createdAt: true,
  })
  .extend({ mallName: z.string(), brandNames: z.array(z.string()) });
export type ListedOrder = z.infer<typeof listedOrderSchema>;

const adminSubOrderSchema = subOrderSchema.omit({
  pickupCode: true,
  canCancel: true,
  events: true,
});
export type AdminSubOrder = z.infer<typeof adminSubOrderSchema>;

const statusEventSchema = subOrderSchema.pick({ status: true, reason: true }).extend({
  brandName: z.string(),
  note: z.string().nullable(),
  /** Null for a job, and for an account without a name. */
  actorName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

const paymentAttemptSchema = z.object({
  /** The reference that the gateway knows. */
  id: idSchema,
  method: z.enum(PAYMENT_METHODS),
  status: z.enum(PAYMENT_ATTEMPT_STATUSES),
  amountCentavos: centavosSchema,
  capturedCentavos: centavosSchema,
  createdAt: timestampSchema,
  paidAt: timestampSchema.nullable(),
});
export type PaymentAttempt = z.infer<typeof paymentAttemptSchema>;

/** Has no pickup or delivery code: they prove a handover only while the shopper alone knows them. */
const adminOrderSchema = orderSchema.omit({ deliveryCode: true, canCancel: true }).extend({
  subOrders: z.array(adminSubOrderSchema),
  events: z.array(statusEventSchema),
  payments: z.array(paymentAttemptSchema),
  refunds: z.array(adminRefundSchema),
});
export type AdminOrder = z.infer<typeof adminOrderSchema>;

export const adminOrderEndpoints = {
  list: defineEndpoint({
    method: 'get',
    path: '/admin/orders',
    access: 'admin',
    summary: 'List orders; q is a mobile number or the start of an order number',
    request: z.object({
      ...listRequestFields,
      sort: z.enum(['createdAt']).default('createdAt'),
      mallId: idSchema.optional(),
      storeId: idSchema.optional(),
      status: orderStatusFilterSchema.optional(),
      mode: z.enum(ORDER_MODES).optional(),
      paymentMethod: z.enum(PAYMENT_METHODS).optional(),
      startDate: localDateSchema.optional(),
      endDate: localDateSchema.optional(),
    }),
    response: createListSchema(listedOrderSchema),
  }),
  get: defineEndpoint({
    method: 'get',
    path: '/admin/orders/:id',
    access: 'admin',
    summary: 'Get an order with its status events, payment attempts and refunds',
    request: recordIdSchema,
    response: adminOrderSchema,
  }),
};
