import { paymentEndpoints } from '@pasyal/core/contracts/payments';
import { addSeconds } from 'date-fns/addSeconds';
import { sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { definePreparedQuery, getOnlyRow, type Transaction } from '../../db/database';
import { payments, type PaymentRow } from '../../db/schema/payments';
import { ApiError } from '../../errors';
import type { PaymentGateway, PaymentRequest } from '../../providers/PaymentGateway';

/** Longer than a gateway call's timeout, so that no attempt is checked before the gateway has it. */
export const STATUS_CHECK_DELAY_SECONDS = 30;

type NewAttempt = Pick<
  PaymentRow,
  'userId' | 'mallId' | 'method' | 'amountCentavos' | 'createdAt'
> &
  ({ orderId: string } | { parkingSessionId: string });

interface PaymentPageOptions extends Pick<
  PaymentRequest,
  'description' | 'expiresAt' | 'installment'
> {
  /** The deep link path that the payment page returns to, such as `orders/<orderId>`. */
  returnLink: string;
}

const insertAttempt = definePreparedQuery(db =>
  db
    .insert(payments)
    .values({
      userId: sql.placeholder('userId'),
      mallId: sql.placeholder('mallId'),
      orderId: sql.placeholder('orderId'),
      parkingSessionId: sql.placeholder('parkingSessionId'),
      method: sql.placeholder('method'),
      amountCentavos: sql.placeholder('amountCentavos'),
      createdAt: sql.placeholder('createdAt'),
      nextCheckAt: sql.placeholder('nextCheckAt'),
    })
    .returning()
    .prepare('insert_payment_attempt'),
);

/** Throws PAYMENT_METHOD_UNAVAILABLE if the server has no gateway configured. */
export function getPaymentGateway({ paymentGateway }: AppContext): PaymentGateway {
  if (!paymentGateway)
    throw new ApiError('PAYMENT_METHOD_UNAVAILABLE', 'no payment gateway is configured');
  return paymentGateway;
}

export async function createPaymentAttempt(
  tx: Transaction,
  attempt: NewAttempt,
): Promise<PaymentRow> {
  const nextCheckAt = addSeconds(attempt.createdAt, STATUS_CHECK_DELAY_SECONDS);
  const values = { orderId: null, parkingSessionId: null, ...attempt, nextCheckAt };
  return getOnlyRow(await insertAttempt(tx).execute(values));
}

/**
 * Returns the URL of the gateway's page for `payment`; repeated calls return the same page. Call it
 * after the attempt is committed, so that no transaction waits for the gateway.
 */
export async function requestRedirectUrl(
  context: AppContext,
  { id: paymentId, method, amountCentavos }: PaymentRow,
  { returnLink, ...options }: PaymentPageOptions,
): Promise<string> {
  if (method === 'cod') throw new Error(`paymentId ${paymentId} has method cod, which has no page`);
  const { redirectUrl } = await getPaymentGateway(context).createPayment({
    ...options,
    paymentId,
    method,
    amountCentavos,
    returnUrl: `pasyal://${returnLink}`,
    callbackUrl: context.publicUrl + paymentEndpoints.receiveCallback.path,
  });
  return redirectUrl;
}
