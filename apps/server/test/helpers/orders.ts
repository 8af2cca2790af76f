import {
  ORDER_STATUSES,
  type OrderMode,
  type OrderStatus,
  type PaymentMethod,
} from '@pasyal/core/contracts/enums';
import type { StatusReason } from '@pasyal/core/contracts/orders';
import { desc, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { TEST_RIDER } from '../../dev/advanceLatestOrder';
import { getOnlyRow } from '../../src/db/database';
import { orders, subOrders } from '../../src/db/schema/orders';
import { setCartLine, updateCart } from '../../src/modules/carts/editCart';
import { getCart } from '../../src/modules/carts/priceCart';
import * as adminActions from '../../src/modules/fulfillment/adminActions';
import { markOutOfStock, setSubOrderStatus } from '../../src/modules/fulfillment/staffActions';
import { getMall } from '../../src/modules/malls/malls';
import { cancelOrder as cancelOrderAsShopper } from '../../src/modules/orders/cancelOrder';
import { loadOrder } from '../../src/modules/orders/orderRecords';
import { placeOrder as placeCartOrder } from '../../src/modules/orders/placeOrder';
import { serializeOrder } from '../../src/modules/orders/serializeOrder';
import { startOrderPayment } from '../../src/modules/orders/startOrderPayment';
import type { PaymentOutcome } from '../FakePaymentGateway';
import { getTestContext } from '../testServer';
import { createAddress, createUser } from './users';

// These helpers run the real use cases. Those that change an order return it as its shopper sees it.

interface CartOptions {
  userId: string;
  lines: { variantId: string; qty?: number; note?: string }[];
  mode?: OrderMode;
  addressId?: string;
  userCouponId?: string;
  voucherId?: string;
}

interface OrderOptions extends Omit<CartOptions, 'userId'> {
  /** Defaults to a new shopper. */
  userId?: string;
  paymentMethod?: PaymentMethod;
  installmentPlanId?: string;
}

export async function fillCart({ userId, lines, ...selection }: CartOptions) {
  for (const line of lines)
    await setCartLine(getTestContext(), userId, { qty: 1, replaceCart: true, ...line });
  return updateCart(getTestContext(), userId, selection);
}

export function readCart(userId: string) {
  return getCart(getTestContext(), userId);
}

export async function readOrder(orderId: string) {
  return serializeOrder(await loadOrder(getTestContext().db, orderId));
}

/** Returns the user's orders, newest first. */
export async function readUserOrders(userId: string) {
  const { db } = getTestContext();
  const rows = await db
    .select()
    .from(orders)
    .where(eq(orders.userId, userId))
    .orderBy(desc(orders.createdAt));
  return Promise.all(rows.map(order => readOrder(order.id)));
}

/** Places an unpaid order: pickup, by card. A delivery without an address gets one 5 km away. */
export async function placeOrder({
  paymentMethod = 'card',
  installmentPlanId,
  ...cartOptions
}: OrderOptions) {
  const context = getTestContext();
  const userId = cartOptions.userId ?? (await createUser()).id;
  const { mall, blockers } = await fillCart({ mode: 'pickup', ...cartOptions, userId });
  if (blockers.includes('addressRequired'))
    await createAddress({ userId, mall: await getMall(context.db, mall!.id), distanceKm: 5 });

  const { total, fulfillmentDate } = await readCart(userId);
  const { order } = await placeCartOrder(context, userId, {
    idempotencyKey: randomUUID(),
    paymentMethod,
    installmentPlanId,
    expectedTotal: total,
    expectedFulfillmentDate: fulfillmentDate,
  });
  return order;
}

/** Opens the order's payment page and returns the ID of that attempt. */
export async function openOrderPayment(orderId: string) {
  const context = getTestContext();
  const { userId } = await loadOrder(context.db, orderId);
  const redirectUrl = await startOrderPayment(context, userId, { orderId });
  return redirectUrl.split('/').at(-1)!;
}

export async function payOrder(orderId: string, outcome: PaymentOutcome = 'succeed') {
  await getTestContext().paymentGateway.submitPayment(await openOrderPayment(orderId), outcome);
  return readOrder(orderId);
}

export async function cancelOrder(orderId: string) {
  const { userId } = await loadOrder(getTestContext().db, orderId);
  return cancelOrderAsShopper(getTestContext(), userId, { orderId });
}

async function getStaffScope(subOrderId: string) {
  const { db } = getTestContext();
  const { orderId, storeId } = getOnlyRow(
    await db.select().from(subOrders).where(eq(subOrders.id, subOrderId)),
  );
  return { orderId, staff: { id: randomUUID(), role: 'staff', storeId } as const };
}

async function setStatusAsStaff(
  subOrderId: string,
  status: Exclude<OrderStatus, 'pending'>,
  reason?: StatusReason,
) {
  const { orderId, staff } = await getStaffScope(subOrderId);
  await setSubOrderStatus(getTestContext(), staff, { subOrderId, status, reason });
  return readOrder(orderId);
}

export function acceptSubOrder(subOrderId: string) {
  return setStatusAsStaff(subOrderId, 'accepted');
}

export function markSubOrderReady(subOrderId: string) {
  return setStatusAsStaff(subOrderId, 'ready');
}

export function rejectSubOrder(subOrderId: string, reason: StatusReason = 'storeBusy') {
  return setStatusAsStaff(subOrderId, 'rejected', reason);
}

export async function markLinesOutOfStock(subOrderId: string, lineIds: string[]) {
  const { orderId, staff } = await getStaffScope(subOrderId);
  await markOutOfStock(getTestContext(), staff, { subOrderId, lineIds });
  return readOrder(orderId);
}

/** Takes every remaining sub-order of a paid or cash-on-delivery order forward to `status`. */
export async function advanceOrder(
  orderId: string,
  status: Exclude<OrderStatus, 'cancelled' | 'rejected'>,
) {
  const context = getTestContext();
  let order = await readOrder(orderId);
  while (ORDER_STATUSES.indexOf(order.status) < ORDER_STATUSES.indexOf(status)) {
    const subOrderId = order.subOrders.find(subOrder => subOrder.status === order.status)!.id;
    if (order.status === 'pending') await acceptSubOrder(subOrderId);
    else if (order.status === 'accepted') await markSubOrderReady(subOrderId);
    else if (order.mode === 'pickup') await setStatusAsStaff(subOrderId, 'completed');
    else {
      const admin = await createUser({ role: 'admin', name: 'Test Dispatcher' });
      if (order.status === 'ready')
        await adminActions.dispatchOrder(context, admin, { orderId, ...TEST_RIDER });
      else
        await adminActions.completeDelivery(context, admin, {
          orderId,
          deliveryCode: order.deliveryCode!,
        });
    }
    order = await readOrder(orderId);
  }
  return order;
}

/** Places an order as `placeOrder` does, pays it, and takes all its sub-orders to `status`. */
export async function createOrder({
  status = 'pending',
  ...options
}: OrderOptions & { status?: OrderStatus }) {
  const order = await placeOrder(options);
  if (order.paymentDueAt) await payOrder(order.id);
  if (status === 'cancelled') return cancelOrder(order.id);
  if (status !== 'rejected') return advanceOrder(order.id, status);

  for (const subOrder of order.subOrders) await rejectSubOrder(subOrder.id);
  return readOrder(order.id);
}
