import type { Clock } from '../src/context';
import { ApiError, requireFound } from '../src/errors';
import type {
  PaymentGateway,
  PaymentRequest,
  PaymentResult,
  RefundRequest,
} from '../src/providers/PaymentGateway';
import {
  SIGNATURE_HEADER,
  signMessage,
  verifySignature,
  type SignedMessage,
} from '../src/signatures';

export const FAKE_GATEWAY_SECRET = 'fake-payment-gateway-secret-0123456789';
export const FAKE_PAYMENT_PAGE_PATH = '/dev/payments';

export type PaymentOutcome = 'succeed' | 'fail' | 'stayPending';

/** An in-process gateway. Its callbacks are real: signed, and sent to `callbackUrl` over HTTP. */
export class FakePaymentGateway implements PaymentGateway {
  readonly payments = new Map<string, PaymentRequest & PaymentResult>();
  readonly refunds = new Map<string, RefundRequest>();
  /** What `submitPayment` does by default. */
  outcome: PaymentOutcome = 'succeed';
  isAvailable = true;

  constructor(
    private readonly publicUrl: string,
    private readonly clock: Clock,
  ) {}

  async createPayment(request: PaymentRequest): Promise<{ redirectUrl: string }> {
    this.assertAvailable();
    this.payments.set(request.paymentId, {
      ...request,
      status: 'pending',
      ...this.payments.get(request.paymentId),
    });
    return { redirectUrl: `${this.publicUrl}${FAKE_PAYMENT_PAGE_PATH}/${request.paymentId}` };
  }

  async getPaymentStatus(paymentId: string): Promise<PaymentResult> {
    this.assertAvailable();
    const { status = 'failed', amountCentavos = 0 } = this.payments.get(paymentId) ?? {};
    return { paymentId, status, amountCentavos };
  }

  async refundPayment(request: RefundRequest): Promise<void> {
    this.assertAvailable();
    this.refunds.set(request.refundId, request);
  }

  verifyCallback(callback: SignedMessage, now: Date): void {
    verifySignature(FAKE_GATEWAY_SECRET, callback, now);
  }

  getPayment(paymentId: string): PaymentRequest & PaymentResult {
    return requireFound(this.payments.get(paymentId), `paymentId ${paymentId}`);
  }

  /** Does what a shopper's submission of the payment page does. */
  async submitPayment(paymentId: string, outcome = this.outcome): Promise<void> {
    if (outcome === 'stayPending') return;
    const payment = this.getPayment(paymentId);
    payment.status = outcome === 'succeed' ? 'paid' : 'failed';
    const response = await this.sendCallback(payment);
    if (!response.ok)
      throw new Error(`callback for paymentId ${paymentId} returned ${await response.text()}`);
  }

  /** Sends any callback, whatever the payment's state at the gateway. */
  sendCallback({ paymentId, status, amountCentavos }: PaymentResult): Promise<Response> {
    const body = JSON.stringify({ paymentId, status, amountCentavos });
    return fetch(this.getPayment(paymentId).callbackUrl, {
      method: 'POST',
      body,
      headers: {
        'Content-Type': 'application/json',
        [SIGNATURE_HEADER]: signMessage(FAKE_GATEWAY_SECRET, body, this.clock.now()),
      },
    });
  }

  private assertAvailable(): void {
    if (!this.isAvailable)
      throw new ApiError('GATEWAY_UNAVAILABLE', 'FakePaymentGateway.isAvailable is false');
  }
}
