import { z } from 'zod';
import { defineEndpoint } from '../endpoint';
import { createTextSchema, idSchema, mobileNumberSchema } from '../fields';
import { ADMIN_CANCELLATION_REASONS } from '../orders';

const noteSchema = createTextSchema(300);

export const adminFulfillmentEndpoints = {
  dispatchOrder: defineEndpoint({
    method: 'post',
    path: '/admin/orders/:orderId/dispatch',
    access: 'admin',
    summary: 'Hand a delivery order to a rider once all its remaining sub-orders are ready',
    request: z.object({
      orderId: idSchema,
      riderName: createTextSchema(80).min(1, 'Enter the rider’s name'),
      riderPhone: mobileNumberSchema,
    }),
    response: z.void(),
  }),
  completeDelivery: defineEndpoint({
    method: 'post',
    path: '/admin/orders/:orderId/complete',
    access: 'admin',
    summary:
      "Complete a delivery with the shopper's deliveryCode, or with a note that says why not",
    request: z
      .object({
        orderId: idSchema,
        deliveryCode: z
          .string()
          .regex(/^\d{4}$/, 'Enter the 4-digit code')
          .optional(),
        note: noteSchema.optional(),
      })
      .refine(({ deliveryCode, note }) => deliveryCode ?? note, {
        path: ['deliveryCode'],
        error: 'Enter the delivery code, or say why there is none',
      }),
    response: z.void(),
  }),
  cancelOrder: defineEndpoint({
    method: 'post',
    path: '/admin/orders/:orderId/cancel',
    access: 'admin',
    summary: "Cancel and refund an order's active sub-orders, or only subOrderId",
    request: z.object({
      orderId: idSchema,
      subOrderId: idSchema.optional(),
      reason: z.enum(ADMIN_CANCELLATION_REASONS, 'Choose a reason'),
      /** For other admins. The shopper sees only `reason`. */
      note: noteSchema.optional(),
    }),
    response: z.void(),
  }),
  retryRefund: defineEndpoint({
    method: 'post',
    path: '/admin/refunds/:refundId/retry',
    access: 'admin',
    summary: 'Send a pending refund to the gateway now',
    request: z.object({ refundId: idSchema }),
    response: z.void(),
  }),
};
