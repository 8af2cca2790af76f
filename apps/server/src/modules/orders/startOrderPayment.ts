import type { InputOf } from '@pasyal/core/contracts/endpoint';
import type { PaymentMethod } from '@pasyal/core/contracts/enums';
import type { orderEndpoints } from '@pasyal/core/contracts/orders';
import { getPaymentDueAt } from '@pasyal/core/rules/orderDeadlines';
import { formatOrderNumber } from '@pasyal/core/rules/orderLabels';
import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { definePreparedQuery, runTransaction, type Transaction } from '../../db/database';
import { orders } from '../../db/schema/orders';
import { payments, type PaymentRow } from '../../db/schema/payments';
import { ApiError } from '../../errors';
import { createPaymentAttempt, requestRedirectUrl } from '../payments/paymentAttempts';
import { consumeRateLimit, type RateLimit } from '../rateLimits/consumeRateLimit';
import { publishOrderChange } from './orderNotifications';
import { lockOrder, requireOwner, type OrderRecord } from './orderRecords';
import { getInstallmentTerms } from './serializeOrder';

const RETRY_RATE_LIMIT: RateLimit = { name: 'paymentRetry', maxCount: 30, windowSeconds: 600 };

type PaymentInput = InputOf<typeof orderEndpoints.retryPayment>;

export interface OpenAttempt {
  payment: PaymentRow;
  expiresAt: Date;
}

function selectMethod(order: OrderRecord, { paymentMethod }: PaymentInput): PaymentMethod {
  if (paymentMethod && order.paymentMethod === 'installment')
    throw new ApiError(
      'PAYMENT_METHOD_UNAVAILABLE',
      `orderId ${order.id} cannot change from installment to ${paymentMethod}`,
    );
  return paymentMethod ?? order.paymentMethod;
}

const selectPendingAttempt = definePreparedQuery(db =>
  db
    .select()
    .from(payments)
    .where(
      and(
        eq(payments.orderId, sql.placeholder('orderId')),
        eq(payments.method, sql.placeholder('method')),
        eq(payments.status, 'pending'),
      ),
    )
    .prepare('select_pending_attempt'),
);

/**
 * Returns undefined unless `order` can be paid at `now`. Reuses the pending attempt of the order's
 * method, so that repeating a request cannot charge twice. `order` is locked, or new in `tx`.
 */
export async function openAttempt(
  tx: Transaction,
  order: OrderRecord,
  now: Date,
): Promise<OpenAttempt | undefined> {
  const expiresAt = getPaymentDueAt(order);
  if (!expiresAt || expiresAt <= now) return undefined;

  const { id: orderId, userId, mallId, paymentMethod: method, total: amountCentavos } = order;
  const [pendingAttempt] = await selectPendingAttempt(tx).execute({ orderId, method });
  const newAttempt = { orderId, userId, mallId, method, amountCentavos, createdAt: now };
  return { payment: pendingAttempt ?? (await createPaymentAttempt(tx, newAttempt)), expiresAt };
}

export function requestOrderRedirectUrl(
  context: AppContext,
  order: OrderRecord,
  { payment, expiresAt }: OpenAttempt,
): Promise<string> {
  return requestRedirectUrl(context, payment, {
    description: `Pasyal order ${formatOrderNumber(order.number)}`,
    returnLink: `orders/${order.id}`,
    installment: getInstallmentTerms(order),
    expiresAt,
  });
}

/** Returns the URL of the gateway's page for paying the order. */
export async function startOrderPayment(
  context: AppContext,
  userId: string,
  input: PaymentInput,
): Promise<string> {
  const { order, attempt } = await runTransaction(context.db, async tx => {
    const order = requireOwner(await lockOrder(tx, input.orderId), userId);
    const paymentMethod = selectMethod(order, input);
    const attempt = await openAttempt(tx, { ...order, paymentMethod }, context.clock.now());
    if (!attempt)
      throw new ApiError(
        'ORDER_NOT_PAYABLE',
        `orderId ${order.id} awaits no payment or is past its deadline`,
      );

    if (paymentMethod !== order.paymentMethod || order.paymentStatus === 'failed') {
      await tx
        .update(orders)
        .set({ paymentMethod, paymentStatus: 'pending' })
        .where(eq(orders.id, order.id));
      await publishOrderChange(tx, order, []);
    }
    return { order, attempt };
  });
  return requestOrderRedirectUrl(context, order, attempt);
}

export async function retryPayment(
  context: AppContext,
  userId: string,
  input: PaymentInput,
): Promise<{ redirectUrl: string }> {
  await consumeRateLimit(context.db, RETRY_RATE_LIMIT, userId);
  return { redirectUrl: await startOrderPayment(context, userId, input) };
}
