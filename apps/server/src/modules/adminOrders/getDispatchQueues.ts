import type {
  Delivery,
  DeliveryQueue,
  dispatchEndpoints,
  DispatchQueues,
} from '@pasyal/core/contracts/admin/dispatch';
import type { InputOf } from '@pasyal/core/contracts/endpoint';
import type { OrderStatus } from '@pasyal/core/contracts/enums';
import { getInStockLines } from '@pasyal/core/rules/orderAmounts';
import { getRemainingSubOrders } from '@pasyal/core/rules/orderStatus';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { matchFilter } from '../../db/adminLists';
import type { Queryable } from '../../db/database';
import { malls } from '../../db/schema/malls';
import { orders } from '../../db/schema/orders';
import { orderJson, parseOrderRecord, type OrderRecord } from '../orders/orderRecords';
import { serializeOrder } from '../orders/serializeOrder';
import { IS_CONFIRMED_ORDER, matchOrderSearch } from './conditions';

const MAX_QUEUE_LENGTH = 30;

function serializeDelivery(record: OrderRecord): Delivery {
  const order = serializeOrder(record);
  return {
    id: order.id,
    number: order.number,
    status: order.status,
    mallName: order.mall.name,
    address: order.address,
    distanceKm: order.distanceKm,
    contactName: order.contactName,
    contactPhone: order.contactPhone,
    fulfillmentDate: order.fulfillmentDate,
    paymentMethod: order.paymentMethod,
    netTotal: order.netTotal,
    riderName: order.riderName,
    riderPhone: order.riderPhone,
    dispatchedAt: order.dispatchedAt,
    createdAt: order.createdAt,
    subOrders: getRemainingSubOrders(order.subOrders).map(subOrder => ({
      id: subOrder.id,
      store: subOrder.store,
      status: subOrder.status,
      itemCount: getInStockLines([subOrder]).reduce((count, line) => count + line.qty, 0),
    })),
  };
}

async function getQueue(
  db: Queryable,
  filter: SQL | undefined,
  statuses: OrderStatus[],
): Promise<DeliveryQueue> {
  const condition = and(filter, inArray(orders.status, statuses));
  const rows = await db
    .select({ order: orderJson })
    .from(orders)
    .innerJoin(malls, eq(malls.id, orders.mallId))
    .where(condition)
    .orderBy(orders.fulfillmentDate, orders.createdAt, orders.id)
    .limit(MAX_QUEUE_LENGTH);
  const isTruncated = rows.length === MAX_QUEUE_LENGTH;
  return {
    items: rows.map(row => serializeDelivery(parseOrderRecord(row.order))),
    totalCount: isTruncated ? await db.$count(orders, condition) : rows.length,
  };
}

export async function getDispatchQueues(
  { db, clock }: AppContext,
  { q, mallId }: InputOf<typeof dispatchEndpoints.getQueues>,
): Promise<DispatchQueues> {
  const filter = and(
    eq(orders.mode, 'delivery'),
    IS_CONFIRMED_ORDER,
    matchFilter(orders.mallId, mallId),
    matchOrderSearch(db, q),
  );
  const [preparing, ready, dispatched] = await Promise.all([
    getQueue(db, filter, ['pending', 'accepted']),
    getQueue(db, filter, ['ready']),
    getQueue(db, filter, ['out_for_delivery']),
  ]);
  return { now: clock.now().toISOString(), preparing, ready, dispatched };
}
