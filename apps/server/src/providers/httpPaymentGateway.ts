import { PAYMENT_ATTEMPT_STATUSES } from '@pasyal/core/contracts/enums';
import { centavosSchema } from '@pasyal/core/contracts/fields';
import { z } from 'zod';
import { ApiError } from '../errors';
import type { PaymentGateway } from './PaymentGateway';
import { SIGNATURE_HEADER, signMessage, verifySignature } from '../signatures';
import { postJson } from './postJson';

const createdPaymentSchema = z.object({ redirectUrl: z.url({ protocol: /^https?$/ }) });
const paymentStatusSchema = z.object({
  status: z.enum(PAYMENT_ATTEMPT_STATUSES),
  amountCentavos: centavosSchema,
});
const completedRefundSchema = z.object({ status: z.literal('refunded') });

interface PaymentGatewayOptions {
  url: string;
  secret: string;
  timeoutMs: number;
}

/** The client of the protocol in docs/integrations.md. */
export function createHttpPaymentGateway({
  url,
  secret,
  timeoutMs,
}: PaymentGatewayOptions): PaymentGateway {
  async function callGateway<Result>(
    path: string,
    payload: object,
    resultSchema: z.ZodType<Result>,
  ): Promise<Result> {
    const body = JSON.stringify(payload);
    const headers = { [SIGNATURE_HEADER]: signMessage(secret, body, new Date()) };
    try {
      return resultSchema.parse(
        JSON.parse(await postJson({ url: url + path, body, headers, timeoutMs })),
      );
    } catch (error) {
      throw new ApiError(
        'GATEWAY_UNAVAILABLE',
        `payment gateway call POST ${path} failed`,
        undefined,
        { cause: error },
      );
    }
  }

  return {
    createPayment: request => callGateway('/payments', request, createdPaymentSchema),
    async getPaymentStatus(paymentId) {
      return {
        paymentId,
        ...(await callGateway('/payment-status', { paymentId }, paymentStatusSchema)),
      };
    },
    async refundPayment(request) {
      await callGateway('/refunds', request, completedRefundSchema);
    },
    verifyCallback: (callback, now) => verifySignature(secret, callback, now),
  };
}
