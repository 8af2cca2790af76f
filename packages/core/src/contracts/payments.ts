import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { PAYMENT_ATTEMPT_STATUSES, REFUND_STATUSES } from './enums';
import { centavosSchema, idSchema, timestampSchema } from './fields';

/** The methods that charge the whole amount at once through the gateway. */
export const DIRECT_PAYMENT_METHODS = ['card', 'wallet', 'banking'] as const;

const refundReasonSchema = z.enum([
  'cancelled',
  'rejected',
  'outOfStock',
  'latePayment',
  'duplicatePayment',
  'amountMismatch',
  'overpayment',
]);
export type RefundReason = z.infer<typeof refundReasonSchema>;

export const refundSchema = z.object({
  id: idSchema,
  /** Null when the refund covers several sub-orders or a whole payment. */
  subOrderId: idSchema.nullable(),
  amountCentavos: centavosSchema,
  reason: refundReasonSchema,
  status: z.enum(REFUND_STATUSES),
  createdAt: timestampSchema,
});
export type Refund = z.infer<typeof refundSchema>;

export const installmentSchema = z.object({
  months: z.int(),
  interestPct: z.number(),
  monthlyCentavos: centavosSchema,
  /** Takes the rounding remainder, so it can differ from `monthlyCentavos`. */
  lastMonthCentavos: centavosSchema,
  /** The principal plus interest. */
  payableCentavos: centavosSchema,
});
export type Installment = z.infer<typeof installmentSchema>;

export const paymentEndpoints = {
  receiveCallback: defineEndpoint({
    method: 'post',
    path: '/payment-callbacks',
    access: 'integration',
    summary: 'Receive the signed result of a payment attempt from the gateway',
    request: z.object({
      paymentId: idSchema,
      status: z.enum(PAYMENT_ATTEMPT_STATUSES),
      amountCentavos: centavosSchema,
    }),
    response: z.void(),
  }),
};
