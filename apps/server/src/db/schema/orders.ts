import {
  ORDER_MODES,
  ORDER_STATUSES,
  PAYMENT_METHODS,
  PAYMENT_STATUSES,
} from '@pasyal/core/contracts/enums';
import type { StatusReason } from '@pasyal/core/contracts/orders';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { installmentPlans, products, stores, variants } from './catalog';
import { createCentavosColumn, createIdColumn, createTimestampColumn } from './columns';
import { malls } from './malls';
import { userCoupons, vouchers } from './promotions';
import { users, type AddressRow } from './users';

export const orderModeEnum = pgEnum('order_mode', ORDER_MODES);
export const orderStatusEnum = pgEnum('order_status', ORDER_STATUSES);
export const paymentMethodEnum = pgEnum('payment_method', PAYMENT_METHODS);
export const paymentStatusEnum = pgEnum('payment_status', PAYMENT_STATUSES);

type AddressSnapshot = Omit<AddressRow, 'id' | 'userId' | 'isDefault'>;

/** Literal, because a prepared query uses a partial index only if it repeats the index's values. */
export const ACTIVE_STATUSES_SQL = sql`('pending', 'accepted', 'ready', 'out_for_delivery')`;

/** Amounts are in centavos. Only `cancelledAmount` changes after the order is placed. */
export const orders = pgTable(
  'orders',
  {
    id: createIdColumn(),
    /** In the form that `normalizeCode` returns. */
    number: text().notNull().unique('orders_number_key'),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    mallId: uuid()
      .notNull()
      .references(() => malls.id),
    idempotencyKey: text().notNull(),
    status: orderStatusEnum().notNull().default('pending'),
    mode: orderModeEnum().notNull(),
    /** No foreign key: the user may delete the address, and `address` is the order's own copy. */
    addressId: uuid(),
    address: jsonb().$type<AddressSnapshot>(),
    contactName: text(),
    contactPhone: text(),
    subtotal: createCentavosColumn().notNull(),
    deliveryFee: createCentavosColumn().notNull(),
    discount: createCentavosColumn().notNull(),
    total: createCentavosColumn().notNull(),
    /** The part of `total` that is no longer owed, after cancellations and rejections. */
    cancelledAmount: createCentavosColumn().notNull().default(0),
    userCouponId: uuid().references(() => userCoupons.id),
    voucherId: uuid().references(() => vouchers.id),
    voucherMinSpend: createCentavosColumn().notNull().default(0),
    paymentMethod: paymentMethodEnum().notNull(),
    paymentStatus: paymentStatusEnum().notNull().default('pending'),
    installmentPlanId: uuid().references(() => installmentPlans.id),
    installmentMonths: integer(),
    installmentInterestPct: numeric({ precision: 5, scale: 2, mode: 'number' }),
    installmentMinAmount: createCentavosColumn().notNull().default(0),
    sameDay: boolean().notNull(),
    fulfillmentDate: date().notNull(),
    distanceKm: numeric({ precision: 6, scale: 1, mode: 'number' }),
    deliveryCode: text(),
    riderName: text(),
    riderPhone: text(),
    dispatchedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    uniqueIndex('orders_idempotency_key').on(table.userId, table.idempotencyKey),
    index('orders_user_idx').on(table.userId, table.createdAt, table.id),
    index('orders_mall_idx').on(table.mallId, table.createdAt),
    // The columns after `id` let the overview sum a period without reading the table.
    index('orders_created_idx').on(
      table.createdAt,
      table.id,
      table.mallId,
      table.paymentMethod,
      table.paymentStatus,
      table.total,
      table.cancelledAmount,
    ),
    index('orders_status_idx').on(table.status, table.createdAt, table.mallId),
    index('orders_payment_method_idx').on(table.paymentMethod, table.createdAt, table.mode),
    index('orders_user_active_idx')
      .on(table.userId, table.createdAt)
      .where(sql`status in ${ACTIVE_STATUSES_SQL}`),
    index('orders_contact_phone_idx').on(table.contactPhone),
    check('orders_total_check', sql`total = subtotal + delivery_fee - discount`),
    check('orders_cancelled_amount_check', sql`cancelled_amount between 0 and total`),
  ],
);
export type OrderRow = typeof orders.$inferSelect;

export const orderNetTotal = sql<number>`${orders.total} - ${orders.cancelledAmount}`;

export const subOrders = pgTable(
  'sub_orders',
  {
    id: createIdColumn(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    mallId: uuid().notNull(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    status: orderStatusEnum().notNull().default('pending'),
    pickupCode: text(),
    /** When the store first saw it: at payment, or at placement for cash on delivery. */
    queuedAt: createTimestampColumn(),
    /** Repeats the time of the `accepted` status event, for `sub_orders_queued_idx`. */
    acceptedAt: createTimestampColumn(),
    sortIndex: integer().notNull().default(0),
  },
  table => [
    index('sub_orders_order_idx').on(table.orderId),
    index('sub_orders_store_idx').on(table.storeId, table.status),
    // Covers the overview's rejection rate and time to accept.
    index('sub_orders_queued_idx').on(table.queuedAt, table.mallId, table.status, table.acceptedAt),
    index('sub_orders_pending_idx')
      .on(table.queuedAt)
      .where(sql`status = 'pending'`),
    index('sub_orders_pickup_code_idx')
      .on(table.pickupCode)
      .where(sql`pickup_code is not null`),
  ],
);
export type SubOrderRow = typeof subOrders.$inferSelect;

/** A copy of a cart line at placement, with its allocated share of each discount. */
export const orderLines = pgTable(
  'order_lines',
  {
    id: createIdColumn(),
    subOrderId: uuid()
      .notNull()
      .references(() => subOrders.id),
    mallId: uuid().notNull(),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    variantId: uuid()
      .notNull()
      .references(() => variants.id),
    productName: text().notNull(),
    variantName: text().notNull(),
    imageUrl: text(),
    unitPriceCentavos: createCentavosColumn().notNull(),
    qty: integer().notNull(),
    note: text().notNull(),
    couponDiscountCentavos: createCentavosColumn().notNull(),
    voucherDiscountCentavos: createCentavosColumn().notNull(),
    outOfStock: boolean().notNull().default(false),
    sortIndex: integer().notNull(),
  },
  table => [
    index('order_lines_sub_order_idx').on(table.subOrderId),
    index('order_lines_product_idx').on(table.productId),
    index('order_lines_variant_idx').on(table.variantId),
  ],
);
export type OrderLineRow = typeof orderLines.$inferSelect;

/** One row for each status that a sub-order has entered after `pending`. */
export const statusEvents = pgTable(
  'status_events',
  {
    subOrderId: uuid()
      .notNull()
      .references(() => subOrders.id),
    mallId: uuid().notNull(),
    status: orderStatusEnum().notNull(),
    reason: text().$type<StatusReason>(),
    /** An admin's explanation. Shoppers and staff do not see it. */
    note: text(),
    /** Null when a job made the transition. */
    actorId: uuid(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [uniqueIndex('status_events_sub_order_status_key').on(table.subOrderId, table.status)],
);
