import { z } from 'zod';
import { defineEndpoint } from '../endpoint';
import { PAYMENT_METHODS } from '../enums';
import { idSchema, timestampSchema } from '../fields';
import { refundSchema } from '../payments';
import { createListSchema, listRequestFields } from './lists';

/** A `failed` refund is a pending one that the gateway has not accepted. A job keeps retrying it. */
const refundStateSchema = z.enum(['failed', 'pending', 'completed']);
export type RefundState = z.infer<typeof refundStateSchema>;

export const adminRefundSchema = refundSchema.omit({ status: true, subOrderId: true }).extend({
  state: refundStateSchema,
  method: z.enum(PAYMENT_METHODS),
  mallName: z.string(),
  /** Null for a parking refund, which has `ticketNo` instead. */
  order: z.object({ id: idSchema, number: z.string() }).nullable(),
  ticketNo: z.string().nullable(),
  failedAttemptCount: z.int(),
  nextAttemptAt: timestampSchema,
  lastError: z.string().nullable(),
  completedAt: timestampSchema.nullable(),
});
export type AdminRefund = z.infer<typeof adminRefundSchema>;

export const adminRefundEndpoints = {
  list: defineEndpoint({
    method: 'get',
    path: '/admin/refunds',
    access: 'admin',
    summary: 'List refunds; q is an order number, a mobile number or a parking ticket number',
    request: z.object({
      ...listRequestFields,
      sort: z.enum(['createdAt']).default('createdAt'),
      mallId: idSchema.optional(),
      state: refundStateSchema.optional(),
    }),
    response: createListSchema(adminRefundSchema),
  }),
};
