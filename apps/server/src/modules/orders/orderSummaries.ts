import { MAX_ORDER_IMAGE_COUNT, type OrderSummary } from '@pasyal/core/contracts/orders';
import { eq, sql } from 'drizzle-orm';
import { queryBuilder } from '../../db/database';
import { buildJsonArray, type JsonObject } from '../../db/json';
import {
  ACTIVE_STATUSES_SQL,
  orderLines,
  orderNetTotal,
  orders,
  subOrders,
} from '../../db/schema/orders';
import { buildBrandNamesJson } from './buildBrandNamesJson';
import { orderJson, parseOrderRecord, type OrderJson } from './orderRecords';
import { serializeOrder, serializePaymentDueAt } from './serializeOrder';

/** For a query on `orders` that joins `malls`. Placeholder: `detailsFrom`. */
export const orderSummaryColumns = {
  id: orders.id,
  number: orders.number,
  status: orders.status,
  mode: orders.mode,
  total: orders.total,
  netTotal: orderNetTotal,
  paymentMethod: orders.paymentMethod,
  paymentStatus: orders.paymentStatus,
  createdAt: orders.createdAt,
  brandNames: buildBrandNamesJson(),
  imageUrls: buildJsonArray(
    queryBuilder
      .select({ item: orderLines.imageUrl })
      .from(subOrders)
      .innerJoin(orderLines, eq(orderLines.subOrderId, subOrders.id))
      .where(eq(subOrders.orderId, orders.id))
      .orderBy(subOrders.sortIndex, orderLines.sortIndex)
      .limit(MAX_ORDER_IMAGE_COUNT),
  ),
  details: sql<OrderJson | null>`case
    when ${orders.status} in ${ACTIVE_STATUSES_SQL}
      or ${orders.createdAt} >= ${sql.placeholder('detailsFrom')}
    then ${orderJson} end`,
};

export function serializeOrderSummary({
  paymentMethod,
  details,
  ...order
}: JsonObject<typeof orderSummaryColumns>): OrderSummary {
  return {
    ...order,
    paymentDueAt: serializePaymentDueAt({ ...order, paymentMethod }),
    details: details && serializeOrder(parseOrderRecord(details)),
  };
}
