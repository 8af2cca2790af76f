import { isAwaitingPayment } from '@pasyal/core/rules/orderDeadlines';
import { formatOrderNumber } from '@pasyal/core/rules/orderLabels';
import { desc, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../src/context';
import { ACTIVE_STATUSES_SQL, orders } from '../src/db/schema/orders';
import { users } from '../src/db/schema/users';
import { requireFound } from '../src/errors';
import type { AuthenticatedUser } from '../src/modules/auth/authTokens';
import { completeDelivery, dispatchOrder } from '../src/modules/fulfillment/adminActions';
import { completePickup, setSubOrderStatus } from '../src/modules/fulfillment/staffActions';
import { loadOrder, type OrderRecord } from '../src/modules/orders/orderRecords';

export const TEST_RIDER = { riderName: 'Jun Dela Cruz', riderPhone: '+639175550300' };

/** Performs the next step of the least advanced sub-order, and describes it. */
async function performNextStep(
  context: AppContext,
  order: OrderRecord,
  admin: AuthenticatedUser,
): Promise<string> {
  const { id: orderId, status, deliveryCode } = order;
  if (isAwaitingPayment(order)) return 'not paid yet, so its stores do not see it';

  const {
    id: subOrderId,
    store,
    pickupCode,
  } = requireFound(
    order.subOrders.find(subOrder => subOrder.status === status),
    `sub-order with status ${status}`,
  );
  const staff = { id: admin.id, role: 'staff', storeId: store.id } as const;
  if (status === 'pending') {
    await setSubOrderStatus(context, staff, { subOrderId, status: 'accepted' });
    return `${store.brand.name} accepted it`;
  }
  if (status === 'accepted') {
    await setSubOrderStatus(context, staff, { subOrderId, status: 'ready' });
    return `${store.brand.name} marked it ready`;
  }
  if (pickupCode) {
    await completePickup(context, staff, { pickupCode });
    return `picked up at ${store.brand.name}`;
  }
  if (status === 'ready') {
    await dispatchOrder(context, admin, { orderId, ...TEST_RIDER });
    return `on the way with ${TEST_RIDER.riderName}`;
  }
  await completeDelivery(context, admin, { orderId, deliveryCode: deliveryCode ?? undefined });
  return 'delivered';
}

/** Advances the newest active order by one step, as its stores or dispatch would. */
export async function advanceLatestOrder(
  context: AppContext,
): Promise<{ message: string; orderId?: string }> {
  const { db } = context;
  const [latestOrder] = await db
    .select({ id: orders.id })
    .from(orders)
    .where(sql`${orders.status} in ${ACTIVE_STATUSES_SQL}`)
    .orderBy(desc(orders.createdAt))
    .limit(1);
  if (!latestOrder) return { message: 'No order to advance' };

  const [admin] = await db.select().from(users).where(eq(users.role, 'admin')).limit(1);
  const order = await loadOrder(db, latestOrder.id);
  const description = await performNextStep(context, order, requireFound(admin, 'admin user'));
  return { message: `Order ${formatOrderNumber(order.number)}: ${description}`, orderId: order.id };
}
