import type { ActiveOrder } from '@pasyal/core/contracts/orders';
import { and, desc, eq, sql } from 'drizzle-orm';
import { buildJsonArray, selectJson, type JsonObject } from '../../db/json';
import { ACTIVE_STATUSES_SQL, orders, subOrders } from '../../db/schema/orders';
import { buildBrandNamesJson } from './buildBrandNamesJson';
import { serializePaymentDueAt } from './serializeOrder';

/** Matches the active orders of the placeholder `userId`. */
export const activeOrdersCondition = and(
  eq(orders.userId, sql.placeholder('userId')),
  sql`${orders.status} in ${ACTIVE_STATUSES_SQL}`,
);

const activeOrderColumns = {
  id: orders.id,
  number: orders.number,
  status: orders.status,
  mode: orders.mode,
  fulfillmentDate: orders.fulfillmentDate,
  paymentMethod: orders.paymentMethod,
  paymentStatus: orders.paymentStatus,
  createdAt: orders.createdAt,
  brandNames: buildBrandNamesJson(sql`${subOrders.status} in ${ACTIVE_STATUSES_SQL}`),
};

/** The newest active order of the placeholder `userId`, as a list of one or none. */
export const newestActiveOrderJson = buildJsonArray(
  selectJson(activeOrderColumns)
    .from(orders)
    .where(activeOrdersCondition)
    .orderBy(desc(orders.createdAt))
    .limit(1),
);

export function serializeActiveOrder({
  paymentMethod,
  createdAt,
  ...order
}: JsonObject<typeof activeOrderColumns>): ActiveOrder {
  return { ...order, paymentDueAt: serializePaymentDueAt({ ...order, paymentMethod, createdAt }) };
}
