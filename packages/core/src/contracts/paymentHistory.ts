import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { PAYMENT_METHODS } from './enums';
import {
  centavosSchema,
  createPageSchema,
  idSchema,
  pageRequestFields,
  timestampSchema,
} from './fields';

const paymentHistoryEntrySchema = z.object({
  id: idSchema,
  kind: z.enum(['payment', 'refund', 'pendingRefund']),
  method: z.enum(PAYMENT_METHODS),
  amountCentavos: centavosSchema,
  /** An entry belongs to an order or to a parking session. */
  orderId: idSchema.nullable(),
  orderNumber: z.string().nullable(),
  parkingSessionId: idSchema.nullable(),
  occurredAt: timestampSchema,
});
export type PaymentHistoryEntry = z.infer<typeof paymentHistoryEntrySchema>;

export const paymentHistoryEndpoints = {
  listPaymentHistory: defineEndpoint({
    method: 'get',
    path: '/me/payments',
    access: 'signedIn',
    summary: 'List payments and refunds for orders and parking, newest first',
    request: z.object(pageRequestFields),
    response: createPageSchema(paymentHistoryEntrySchema),
  }),
};
