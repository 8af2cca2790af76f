import type { OrderStatus } from '@pasyal/core/contracts/enums';
import type { StaffOrder, StaffQueue } from '@pasyal/core/contracts/staffOrders';
import { getLocalDate } from '@pasyal/core/rules/manilaTime';
import { getInStockLines, sumLines } from '@pasyal/core/rules/orderAmounts';
import { getAcceptDueAt } from '@pasyal/core/rules/orderDeadlines';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { AppContext } from '../../context';
import { definePreparedQuery, getOnlyRow } from '../../db/database';
import { orders, subOrders } from '../../db/schema/orders';
import { linesJson } from '../orders/orderRecords';

const MAX_QUEUE_LENGTH = 300;

/** For sub-orders that have entered their store's queue, so `queuedAt` is never null. */
const staffOrderColumns = {
  id: subOrders.id,
  status: subOrders.status,
  queuedAt: sql`${subOrders.queuedAt}`.mapWith(subOrders.queuedAt),
  lines: linesJson,
  orderNumber: orders.number,
  mode: orders.mode,
  paymentMethod: orders.paymentMethod,
  contactName: orders.contactName,
  sameDay: orders.sameDay,
  fulfillmentDate: orders.fulfillmentDate,
};

const selectQueue = definePreparedQuery(db =>
  db
    .select({
      ...staffOrderColumns,
      statusCount: sql<number>`count(*) over (partition by ${subOrders.status})`,
    })
    .from(subOrders)
    .innerJoin(orders, eq(orders.id, subOrders.orderId))
    .where(
      and(
        eq(subOrders.storeId, sql.placeholder('storeId')),
        sql`${subOrders.status} in ('pending', 'accepted', 'ready')`,
        isNotNull(subOrders.queuedAt),
      ),
    )
    // Interleaves the statuses, so that a backlog of one cannot push another past the limit.
    .orderBy(
      sql`row_number() over (partition by ${subOrders.status}
        order by ${orders.fulfillmentDate}, ${subOrders.queuedAt}, ${subOrders.id})`,
    )
    .limit(MAX_QUEUE_LENGTH)
    .prepare('select_staff_queue'),
);

function serializeStaffOrder(
  row: SelectResultFields<typeof staffOrderColumns>,
  today: string,
): StaffOrder {
  return {
    id: row.id,
    orderNumber: row.orderNumber,
    status: row.status,
    mode: row.mode,
    isCashOnDelivery: row.paymentMethod === 'cod',
    contactName: row.contactName,
    fulfillmentDate: row.fulfillmentDate,
    isNextDay: row.fulfillmentDate > today,
    subtotal: sumLines(getInStockLines([row])).subtotal,
    queuedAt: row.queuedAt.toISOString(),
    acceptDueAt: getAcceptDueAt(row.queuedAt, row.sameDay).toISOString(),
    lines: row.lines,
  };
}

export async function getStaffQueue(
  { db, clock }: AppContext,
  storeId: string,
): Promise<StaffQueue> {
  const rows = await selectQueue(db).execute({ storeId });
  const today = getLocalDate(clock.now());
  const getCount = (status: OrderStatus): number =>
    rows.find(row => row.status === status)?.statusCount ?? 0;
  return {
    subOrders: rows.map(row => serializeStaffOrder(row, today)),
    counts: {
      pending: getCount('pending'),
      accepted: getCount('accepted'),
      ready: getCount('ready'),
    },
  };
}

export async function getStaffOrder(
  { db, clock }: AppContext,
  subOrderId: string,
): Promise<StaffOrder> {
  const rows = await db
    .select(staffOrderColumns)
    .from(subOrders)
    .innerJoin(orders, eq(orders.id, subOrders.orderId))
    .where(eq(subOrders.id, subOrderId));
  return serializeStaffOrder(getOnlyRow(rows), getLocalDate(clock.now()));
}
