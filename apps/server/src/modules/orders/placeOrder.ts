import type { Cart } from '@pasyal/core/contracts/carts';
import type { InputOf, ResponseOf } from '@pasyal/core/contracts/endpoint';
import type { orderEndpoints } from '@pasyal/core/contracts/orders';
import { isAwaitingPayment, UNPAID_STATUSES } from '@pasyal/core/rules/orderDeadlines';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import {
  definePreparedQuery,
  getOnlyRow,
  runTransaction,
  type Transaction,
} from '../../db/database';
import { orders } from '../../db/schema/orders';
import { users } from '../../db/schema/users';
import { ApiError } from '../../errors';
import { emptyCart, lockCart } from '../carts/cartLines';
import { loadCart } from '../carts/loadCart';
import { priceCart } from '../carts/priceCart';
import { reserveDiscounts } from './discountReservations';
import { activeOrdersCondition } from './activeOrders';
import { insertOrder, type Checkout } from './insertOrder';
import { publishOrderChange } from './orderNotifications';
import { loadOrder, lockOrder, type OrderRecord } from './orderRecords';
import { serializeOrder } from './serializeOrder';
import { openAttempt, requestOrderRedirectUrl, type OpenAttempt } from './startOrderPayment';
import { decrementStock } from './stock';

const MAX_UNPAID_ORDER_COUNT = 5;

type OrderInput = InputOf<typeof orderEndpoints.placeOrder>;

interface Shopper {
  id: string;
  name: string | null;
  phone: string | null;
  unpaidOrderCount: number;
}

interface PlacedOrder {
  order: OrderRecord;
  attempt: OpenAttempt | undefined;
}

const selectShopper = definePreparedQuery(db => {
  const orderWithKey = db
    .select({ id: orders.id })
    .from(orders)
    .where(
      and(
        eq(orders.userId, users.id),
        eq(orders.idempotencyKey, sql.placeholder('idempotencyKey')),
      ),
    );
  return db
    .select({
      id: users.id,
      name: users.name,
      phone: users.phone,
      unpaidOrderCount: db.$count(
        orders,
        and(activeOrdersCondition, inArray(orders.paymentStatus, UNPAID_STATUSES)),
      ),
      placedOrderId: sql<string | null>`${orderWithKey}`,
    })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('select_checkout_shopper');
});

function assertCartUnchanged(
  cart: Cart,
  input: OrderInput,
): asserts cart is Cart & { mall: object } {
  const { blockers, total, fulfillmentDate } = cart;
  const { expectedTotal, expectedFulfillmentDate } = input;
  if (!cart.mall || blockers.length > 0)
    throw new ApiError('CART_CHANGED', `cart has blockers: ${blockers.join(', ')}`);
  if (total !== expectedTotal)
    throw new ApiError(
      'CART_CHANGED',
      `total ${total} differs from expectedTotal ${expectedTotal}`,
    );
  if (fulfillmentDate !== expectedFulfillmentDate) {
    throw new ApiError(
      'CART_CHANGED',
      `fulfillmentDate ${fulfillmentDate} differs from expectedFulfillmentDate ${expectedFulfillmentDate}`,
    );
  }
}

function assertPaymentOffered(cart: Cart, { paymentMethod, installmentPlanId }: OrderInput): void {
  const isOffered =
    paymentMethod === 'installment'
      ? cart.installmentOptions.some(option => option.planId === installmentPlanId)
      : cart.paymentMethods.some(
          option => option.method === paymentMethod && !option.disabledReason,
        );
  if (!isOffered)
    throw new ApiError(
      'PAYMENT_METHOD_UNAVAILABLE',
      `paymentMethod ${paymentMethod} is not offered for this cart`,
    );
}

async function prepareCheckout(
  context: AppContext,
  tx: Transaction,
  shopper: Shopper,
  input: OrderInput,
): Promise<Checkout> {
  const { id: userId, name, phone, unpaidOrderCount } = shopper;
  const { idempotencyKey, paymentMethod, installmentPlanId } = input;
  if (!name || !phone)
    throw new ApiError('CONTACT_REQUIRED', `userId ${userId} has no name or no phone`);
  if (unpaidOrderCount >= MAX_UNPAID_ORDER_COUNT)
    throw new ApiError(
      'TOO_MANY_UNPAID_ORDERS',
      `userId ${userId} has ${unpaidOrderCount} unpaid orders`,
    );

  const now = context.clock.now();
  const contents = await loadCart(tx, userId);
  const { cart, lines } = priceCart(context, contents, now);
  assertCartUnchanged(cart, input);
  assertPaymentOffered(cart, input);
  return {
    cart,
    lines,
    userId,
    mallId: cart.mall.id,
    idempotencyKey,
    contact: { contactName: name, contactPhone: phone },
    paymentMethod,
    plan: contents.plans.find(
      plan => paymentMethod === 'installment' && plan.id === installmentPlanId,
    ),
    now,
  };
}

async function createOrder(tx: Transaction, checkout: Checkout): Promise<PlacedOrder> {
  const order = await loadOrder(tx, await insertOrder(tx, checkout));
  const attempt = await openAttempt(tx, order, checkout.now);
  await reserveDiscounts(tx, order);
  await emptyCart(tx, order.userId);
  if (!isAwaitingPayment(order)) await publishOrderChange(tx, order, order.subOrders);
  // Last, so that the buyers of a popular variant wait for its lock as briefly as possible.
  await decrementStock(tx, checkout.lines);
  return { order, attempt };
}

async function resumeOrder(tx: Transaction, orderId: string, now: Date): Promise<PlacedOrder> {
  const order = await lockOrder(tx, orderId);
  return { order, attempt: await openAttempt(tx, order, now) };
}

/** Returns null if the gateway fails: the order is placed, and the shopper retries its payment. */
async function tryRequestRedirectUrl(
  context: AppContext,
  order: OrderRecord,
  attempt: OpenAttempt,
): Promise<string | null> {
  try {
    return await requestOrderRedirectUrl(context, order, attempt);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    context.logger.warn({ error, orderId: order.id }, 'order placed without a payment page');
    return null;
  }
}

export async function placeOrder(
  context: AppContext,
  userId: string,
  input: OrderInput,
): Promise<ResponseOf<typeof orderEndpoints.placeOrder>> {
  const { order, attempt } = await runTransaction(context.db, async tx => {
    await lockCart(tx, userId);
    const { placedOrderId, ...shopper } = getOnlyRow(
      await selectShopper(tx).execute({ userId, idempotencyKey: input.idempotencyKey }),
    );
    if (placedOrderId) return resumeOrder(tx, placedOrderId, context.clock.now());
    return createOrder(tx, await prepareCheckout(context, tx, shopper, input));
  });
  const redirectUrl = attempt ? await tryRequestRedirectUrl(context, order, attempt) : null;
  return { order: serializeOrder(order), redirectUrl };
}
