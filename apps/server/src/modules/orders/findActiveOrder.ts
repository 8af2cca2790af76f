import type { ActiveOrder } from '@pasyal/core/contracts/orders';
import { getPaymentDueAt } from '@pasyal/core/rules/orderDeadlines';
import { and, desc, eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Queryable } from '../../db/database';
import { brands, stores } from '../../db/schema/catalog';
import { ACTIVE_STATUSES_SQL, orders, subOrders } from '../../db/schema/orders';

/** Matches the active orders of the placeholder `userId`. */
export const activeOrdersCondition = and(
  eq(orders.userId, sql.placeholder('userId')),
  sql`${orders.status} in ${ACTIVE_STATUSES_SQL}`,
);

const selectActiveOrder = definePreparedQuery(db => {
  const brandNames = db
    .select({ name: brands.name })
    .from(subOrders)
    .innerJoin(stores, eq(stores.id, subOrders.storeId))
    .innerJoin(brands, eq(brands.id, stores.brandId))
    .where(
      and(eq(subOrders.orderId, orders.id), sql`${subOrders.status} in ${ACTIVE_STATUSES_SQL}`),
    )
    .orderBy(brands.name);
  return db
    .select({
      id: orders.id,
      number: orders.number,
      status: orders.status,
      mode: orders.mode,
      fulfillmentDate: orders.fulfillmentDate,
      paymentMethod: orders.paymentMethod,
      paymentStatus: orders.paymentStatus,
      createdAt: orders.createdAt,
      brandNames: sql<string[]>`array${brandNames}`,
    })
    .from(orders)
    .where(activeOrdersCondition)
    .orderBy(desc(orders.createdAt))
    .limit(1)
    .prepare('select_active_order');
});

/** Returns the user's newest active order. */
export async function findActiveOrder(db: Queryable, userId: string): Promise<ActiveOrder | null> {
  const [row] = await selectActiveOrder(db).execute({ userId });
  if (!row) return null;
  const { paymentMethod, createdAt, ...order } = row;
  return { ...order, paymentDueAt: getPaymentDueAt(row)?.toISOString() ?? null };
}
