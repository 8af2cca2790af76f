import type { Order, OrderLine, StatusReason, SubOrder } from '@pasyal/core/contracts/orders';
import type { OrderStatus } from '@pasyal/core/contracts/enums';
import type { Refund } from '@pasyal/core/contracts/payments';
import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import { definePreparedQuery, type Queryable, type Transaction } from '../../db/database';
import { buildJsonArray, buildJsonObject, selectJson, type JsonObject } from '../../db/json';
import { brandColumns, brands, stores } from '../../db/schema/catalog';
import { malls } from '../../db/schema/malls';
import { orderLines, orders, statusEvents, subOrders, type OrderRow } from '../../db/schema/orders';
import { payments, refunds } from '../../db/schema/payments';
import { ApiError, requireFound } from '../../errors';

export interface SubOrderRecord extends Pick<SubOrder, 'id' | 'store' | 'status' | 'pickupCode'> {
  queuedAt: string | null;
  lines: OrderLine[];
  events: { status: OrderStatus; reason: StatusReason | null; createdAt: string }[];
}

/** An order with all its parts, read by one query. */
export interface OrderRecord extends OrderRow {
  mall: Order['mall'];
  subOrders: SubOrderRecord[];
  refunds: Refund[];
}

const lineColumns = {
  id: orderLines.id,
  productId: orderLines.productId,
  variantId: orderLines.variantId,
  productName: orderLines.productName,
  variantName: orderLines.variantName,
  imageUrl: orderLines.imageUrl,
  unitPriceCentavos: orderLines.unitPriceCentavos,
  qty: orderLines.qty,
  note: orderLines.note,
  couponDiscountCentavos: orderLines.couponDiscountCentavos,
  voucherDiscountCentavos: orderLines.voucherDiscountCentavos,
  outOfStock: orderLines.outOfStock,
};

/** The lines of the `subOrders` row of the surrounding query. */
export const linesJson = buildJsonArray(
  selectJson(lineColumns)
    .from(orderLines)
    .where(eq(orderLines.subOrderId, subOrders.id))
    .orderBy(orderLines.sortIndex),
);

const eventColumns = {
  status: statusEvents.status,
  reason: statusEvents.reason,
  createdAt: statusEvents.createdAt,
};

const subOrderColumns = {
  id: subOrders.id,
  status: subOrders.status,
  pickupCode: subOrders.pickupCode,
  queuedAt: subOrders.queuedAt,
  store: {
    id: stores.id,
    brand: brandColumns,
    category: stores.category,
    location: stores.location,
    openTime: stores.openTime,
    closeTime: stores.closeTime,
  },
  lines: linesJson,
  // The enum lists the statuses in the order in which a sub-order enters them.
  events: buildJsonArray(
    selectJson(eventColumns)
      .from(statusEvents)
      .where(eq(statusEvents.subOrderId, subOrders.id))
      .orderBy(statusEvents.status),
  ),
};

const refundColumns = {
  id: refunds.id,
  subOrderId: refunds.subOrderId,
  amountCentavos: refunds.amountCentavos,
  reason: refunds.reason,
  status: refunds.status,
  createdAt: refunds.createdAt,
};

const orderColumns = {
  ...getTableColumns(orders),
  mall: {
    id: malls.id,
    name: malls.name,
    deskPhone: malls.deskPhone,
    parkingEnabled: malls.parkingEnabled,
  },
  subOrders: buildJsonArray(
    selectJson(subOrderColumns)
      .from(subOrders)
      .innerJoin(stores, eq(stores.id, subOrders.storeId))
      .innerJoin(brands, eq(brands.id, stores.brandId))
      .where(eq(subOrders.orderId, orders.id))
      .orderBy(subOrders.sortIndex),
  ),
  refunds: buildJsonArray(
    selectJson(refundColumns)
      .from(payments)
      .innerJoin(refunds, eq(refunds.paymentId, payments.id))
      .where(and(eq(payments.orderId, orders.id), gt(payments.refundedCentavos, 0)))
      .orderBy(refunds.sequenceNumber),
  ),
};

export type OrderJson = JsonObject<typeof orderColumns>;

export function parseOrderRecord(order: OrderJson): OrderRecord {
  const { createdAt, dispatchedAt } = order;
  return {
    ...order,
    createdAt: new Date(createdAt),
    dispatchedAt: dispatchedAt ? new Date(dispatchedAt) : null,
  };
}

/** The selection for `parseOrderRecord`, from `orders` joined with `malls`. */
export const orderJson = buildJsonObject(orderColumns);

const selectOrder = definePreparedQuery(db =>
  db
    .select({ order: orderJson })
    .from(orders)
    .innerJoin(malls, eq(malls.id, orders.mallId))
    .where(eq(orders.id, sql.placeholder('orderId')))
    .prepare('select_order'),
);

const selectOrderForUpdate = definePreparedQuery(db =>
  db
    .select({ id: orders.id })
    .from(orders)
    .where(eq(orders.id, sql.placeholder('orderId')))
    .for('no key update')
    .prepare('select_order_for_update'),
);

export async function loadOrder(db: Queryable, orderId: string): Promise<OrderRecord> {
  const [row] = await selectOrder(db).execute({ orderId });
  return parseOrderRecord(requireFound(row, `orderId ${orderId}`).order);
}

/**
 * Locks the order, which guards its sub-orders, lines, payments and refunds too, and then reads it.
 *
 * To prevent deadlocks, every transaction takes its row locks in this sequence:
 * one cart, one order, a payment, a claimed coupon, an added voucher, and last variants by ID.
 * Each is FOR NO KEY UPDATE. FOR UPDATE would also wait for the FOR KEY SHARE locks that foreign
 * keys take, and inserts take those in no particular sequence.
 */
export async function lockOrder(tx: Transaction, orderId: string): Promise<OrderRecord> {
  // A statement that waits for a lock keeps its earlier snapshot, so the read is a second statement.
  await selectOrderForUpdate(tx).execute({ orderId });
  return loadOrder(tx, orderId);
}

/** Returns `order`, or throws NOT_FOUND if it belongs to another user than `userId`. */
export function requireOwner(order: OrderRecord, userId: string): OrderRecord {
  if (order.userId !== userId) throw new ApiError('NOT_FOUND', `orderId ${order.id} not found`);
  return order;
}

export function getSubOrder(order: OrderRecord, subOrderId: string): SubOrderRecord {
  const subOrder = order.subOrders.find(candidate => candidate.id === subOrderId);
  return requireFound(subOrder, `subOrderId ${subOrderId}`);
}
