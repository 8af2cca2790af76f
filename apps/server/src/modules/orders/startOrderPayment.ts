import type { InputOf } from '@pasyal/core/contracts/endpoint';
import type { PaymentMethod } from '@pasyal/core/contracts/enums';
import type { orderEndpoints } from '@pasyal/core/contracts/orders';
import { getPaymentDueAt } from '@pasyal/core/rules/orderDeadlines';
import { formatOrderNumber } from '@pasyal/core/rules/orderLabels';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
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

function requirePaymentDueAt(order: OrderRecord, now: Date): Date {
  const dueAt = getPaymentDueAt(order);
  if (!dueAt || dueAt <= now)
    throw new ApiError(
      'ORDER_NOT_PAYABLE',
      `orderId ${order.id} awaits no payment or is past its deadline`,
    );
  return dueAt;
}

function selectMethod(order: OrderRecord, { paymentMethod }: PaymentInput): PaymentMethod {
  if (paymentMethod && order.paymentMethod === 'installment')
    throw new ApiError(
      'PAYMENT_METHOD_UNAVAILABLE',
      `orderId ${order.id} cannot change from installment to ${paymentMethod}`,
    );
  return paymentMethod ?? order.paymentMethod;
}

/** Reuses the pending attempt of `method`, so that repeating a request cannot charge twice. */
async function findOrCreateAttempt(
  tx: Transaction,
  order: OrderRecord,
  method: PaymentMethod,
  now: Date,
): Promise<PaymentRow> {
  const { id: orderId, userId, mallId, total: amountCentavos } = order;
  const [pendingAttempt] = await tx
    .select()
    .from(payments)
    .where(
      and(
        eq(payments.orderId, orderId),
        eq(payments.method, method),
        eq(payments.status, 'pending'),
      ),
    );
  return (
    pendingAttempt ??
    createPaymentAttempt(tx, { orderId, userId, mallId, method, amountCentavos, createdAt: now })
  );
}

/** Returns the URL of the gateway's page for paying the order. */
export async function startOrderPayment(
  context: AppContext,
  userId: string,
  input: PaymentInput,
): Promise<string> {
  const now = context.clock.now();
  const { order, payment, expiresAt } = await runTransaction(context.db, async tx => {
    const order = requireOwner(await lockOrder(tx, input.orderId), userId);
    const expiresAt = requirePaymentDueAt(order, now);
    const paymentMethod = selectMethod(order, input);
    if (paymentMethod !== order.paymentMethod || order.paymentStatus === 'failed') {
      await tx
        .update(orders)
        .set({ paymentMethod, paymentStatus: 'pending' })
        .where(eq(orders.id, order.id));
      await publishOrderChange(tx, order, []);
    }
    return { order, expiresAt, payment: await findOrCreateAttempt(tx, order, paymentMethod, now) };
  });
  return requestRedirectUrl(context, payment, {
    description: `Pasyal order ${formatOrderNumber(order.number)}`,
    returnLink: `orders/${order.id}`,
    installment: getInstallmentTerms(order),
    expiresAt,
  });
}

export async function retryPayment(
  context: AppContext,
  userId: string,
  input: PaymentInput,
): Promise<{ redirectUrl: string }> {
  await consumeRateLimit(context.db, RETRY_RATE_LIMIT, userId);
  return { redirectUrl: await startOrderPayment(context, userId, input) };
}
