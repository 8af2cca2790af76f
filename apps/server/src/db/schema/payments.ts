import { PAYMENT_ATTEMPT_STATUSES, REFUND_STATUSES } from '@pasyal/core/contracts/enums';
import type { RefundReason } from '@pasyal/core/contracts/payments';
import { sql } from 'drizzle-orm';
import { bigint, check, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createCentavosColumn, createIdColumn, createTimestampColumn } from './columns';
import { orders, paymentMethodEnum, subOrders } from './orders';
import { parkingSessions } from './parking';
import { users } from './users';

export const paymentAttemptStatusEnum = pgEnum('payment_attempt_status', PAYMENT_ATTEMPT_STATUSES);
export const refundStatusEnum = pgEnum('refund_status', REFUND_STATUSES);

/** One attempt to pay an order or a parking session through the gateway. */
export const payments = pgTable(
  'payments',
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    mallId: uuid().notNull(),
    orderId: uuid().references(() => orders.id),
    parkingSessionId: uuid().references(() => parkingSessions.id),
    method: paymentMethodEnum().notNull(),
    status: paymentAttemptStatusEnum().notNull().default('pending'),
    amountCentavos: createCentavosColumn().notNull(),
    /** The amount that the gateway reports as paid. */
    capturedCentavos: createCentavosColumn().notNull().default(0),
    /** The sum of this payment's refunds, pending ones included. */
    refundedCentavos: createCentavosColumn().notNull().default(0),
    createdAt: createTimestampColumn().notNull(),
    paidAt: createTimestampColumn(),
    /** When to ask the gateway for the status. Null once paid, or too old to be paid. */
    nextCheckAt: createTimestampColumn(),
  },
  table => [
    index('payments_user_idx').on(table.userId, table.createdAt),
    index('payments_order_idx').on(table.orderId),
    index('payments_refunded_order_idx')
      .on(table.orderId)
      .where(sql`refunded_centavos > 0`),
    index('payments_parking_session_idx')
      .on(table.parkingSessionId)
      .where(sql`parking_session_id is not null`),
    index('payments_next_check_idx')
      .on(table.nextCheckAt)
      .where(sql`next_check_at is not null`),
    check('payments_subject_check', sql`num_nonnulls(order_id, parking_session_id) = 1`),
    check('payments_refunded_check', sql`refunded_centavos between 0 and captured_centavos`),
  ],
);
export type PaymentRow = typeof payments.$inferSelect;

export const refunds = pgTable(
  'refunds',
  {
    id: createIdColumn(),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    subOrderId: uuid().references(() => subOrders.id),
    amountCentavos: createCentavosColumn().notNull(),
    reason: text().$type<RefundReason>().notNull(),
    status: refundStatusEnum().notNull().default('pending'),
    failedAttemptCount: integer().notNull().default(0),
    nextAttemptAt: createTimestampColumn().notNull(),
    lastError: text(),
    /** Orders the refunds as they were queued, including those queued at the same instant. */
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    createdAt: createTimestampColumn().notNull(),
    completedAt: createTimestampColumn(),
  },
  table => [
    index('refunds_payment_idx').on(table.paymentId),
    index('refunds_created_idx').on(table.createdAt, table.sequenceNumber),
    index('refunds_due_idx')
      .on(table.nextAttemptAt)
      .where(sql`status = 'pending'`),
    check('refunds_amount_check', sql`amount_centavos > 0`),
  ],
);
export type RefundRow = typeof refunds.$inferSelect;
