import type { PaymentAttemptStatus, PaymentMethod } from '@pasyal/core/contracts/enums';
import type { SignedMessage } from '../signatures';

export interface PaymentRequest {
  /** Our ID of this attempt. The gateway treats it as an idempotency key. */
  paymentId: string;
  amountCentavos: number;
  method: Exclude<PaymentMethod, 'cod'>;
  installment?: { months: number; interestPct: number };
  description: string;
  /** Where the payment page sends the shopper afterwards. */
  returnUrl: string;
  callbackUrl: string;
  expiresAt: Date;
}

export interface PaymentResult {
  paymentId: string;
  status: PaymentAttemptStatus;
  /** The captured amount when `status` is `paid`. */
  amountCentavos: number;
}

export interface RefundRequest {
  /** The gateway refunds each `refundId` once, however often it is sent. */
  refundId: string;
  paymentId: string;
  amountCentavos: number;
}

/** Asynchronous methods throw GATEWAY_UNAVAILABLE when the gateway fails or times out. */
export interface PaymentGateway {
  createPayment(request: PaymentRequest): Promise<{ redirectUrl: string }>;
  getPaymentStatus(paymentId: string): Promise<PaymentResult>;
  refundPayment(request: RefundRequest): Promise<void>;
  /** Throws SIGNATURE_INVALID unless the gateway signed `callback` within 5 minutes of `now`. */
  verifyCallback(callback: SignedMessage, now: Date): void;
}
