import type { AppContext } from '../../context';
import type { PaymentResult } from '../../providers/PaymentGateway';
import type { SignedMessage } from '../../signatures';
import { getPaymentGateway } from '../payments/paymentAttempts';
import { applyPaymentResult } from './applyPaymentResult';

/** `result` is the parsed `message.body`. */
export async function receiveCallback(
  context: AppContext,
  result: PaymentResult,
  message: SignedMessage,
): Promise<void> {
  const now = context.clock.now();
  try {
    getPaymentGateway(context).verifyCallback(message, now);
  } catch (error) {
    context.logger.warn({ error, paymentId: result.paymentId }, 'payment callback refused');
    throw error;
  }
  await applyPaymentResult(context.db, result, now);
}
