import type { AdminOrder, PaymentAttempt, StatusEvent } from '@pasyal/core/contracts/admin/orders';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { formatTimestampColumn } from '../../db/dateColumns';
import { brands, stores } from '../../db/schema/catalog';
import { statusEvents, subOrders } from '../../db/schema/orders';
import { payments } from '../../db/schema/payments';
import { users } from '../../db/schema/users';
import { loadOrder } from '../orders/orderRecords';
import { serializeOrder } from '../orders/serializeOrder';
import { listOrderRefunds } from './listRefunds';

function listStatusEvents(db: Queryable, orderId: string): Promise<StatusEvent[]> {
  return db
    .select({
      brandName: brands.name,
      status: statusEvents.status,
      reason: statusEvents.reason,
      note: statusEvents.note,
      actorName: users.name,
      createdAt: formatTimestampColumn(statusEvents.createdAt),
    })
    .from(subOrders)
    .innerJoin(statusEvents, eq(statusEvents.subOrderId, subOrders.id))
    .innerJoin(stores, eq(stores.id, subOrders.storeId))
    .innerJoin(brands, eq(brands.id, stores.brandId))
    .leftJoin(users, eq(users.id, statusEvents.actorId))
    .where(eq(subOrders.orderId, orderId))
    .orderBy(statusEvents.createdAt, statusEvents.status, subOrders.sortIndex);
}

function listPaymentAttempts(db: Queryable, orderId: string): Promise<PaymentAttempt[]> {
  return db
    .select({
      id: payments.id,
      method: payments.method,
      status: payments.status,
      amountCentavos: payments.amountCentavos,
      capturedCentavos: payments.capturedCentavos,
      createdAt: formatTimestampColumn(payments.createdAt),
      paidAt: formatTimestampColumn(payments.paidAt),
    })
    .from(payments)
    .where(eq(payments.orderId, orderId))
    .orderBy(payments.createdAt);
}

export async function getOrder(db: Queryable, orderId: string): Promise<AdminOrder> {
  const { deliveryCode, canCancel, ...order } = serializeOrder(await loadOrder(db, orderId));
  return {
    ...order,
    subOrders: order.subOrders.map(({ pickupCode, canCancel, events, ...subOrder }) => subOrder),
    events: await listStatusEvents(db, orderId),
    payments: await listPaymentAttempts(db, orderId),
    refunds: await listOrderRefunds(db, orderId),
  };
}
