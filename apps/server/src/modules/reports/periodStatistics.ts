import type { DailySales, Sales } from '@pasyal/core/contracts/admin/reports';
import { getLocalDate } from '@pasyal/core/rules/manilaTime';
import { and, between, count, eq, sql, type SQL } from 'drizzle-orm';
import { matchFilter } from '../../db/adminLists';
import { getOnlyRow, type Queryable } from '../../db/database';
import { orderNetTotal, orders, subOrders } from '../../db/schema/orders';
import { IS_CONFIRMED_ORDER } from '../adminOrders/conditions';

// These queries use only the columns of orders_created_idx and sub_orders_queued_idx.

/** Includes both `startAt`, which is a midnight in Manila, and `endAt`. */
export interface Period {
  mallId?: string;
  startAt: Date;
  endAt: Date;
}

const salesColumns = {
  orderCount: count().as('order_count'),
  netSalesCentavos: sql<number>`coalesce(sum(${orderNetTotal}), 0)::bigint`.as('net_sales'),
};

function matchSales(mallId: string | undefined, timeCondition: SQL): SQL | undefined {
  return and(IS_CONFIRMED_ORDER, matchFilter(orders.mallId, mallId), timeCondition);
}

function matchQueuedSubOrders({ mallId, startAt, endAt }: Period): SQL | undefined {
  return and(matchFilter(subOrders.mallId, mallId), between(subOrders.queuedAt, startAt, endAt));
}

export async function getSales(db: Queryable, { mallId, startAt, endAt }: Period): Promise<Sales> {
  const condition = matchSales(mallId, between(orders.createdAt, startAt, endAt));
  return getOnlyRow(await db.select(salesColumns).from(orders).where(condition));
}

/** Returns the sales of each whole Manila date of the period, also of one without orders. */
export function listDailySales(
  db: Queryable,
  { mallId, startAt, endAt }: Period,
): Promise<DailySales[]> {
  // '1 day' would follow the daylight saving time of the session's time zone.
  const dayLength = sql`interval '24 hours'`;
  const isOnDay = sql`${orders.createdAt} >= day_start
    and ${orders.createdAt} < day_start + ${dayLength}`;
  const sales = db.select(salesColumns).from(orders).where(matchSales(mallId, isOnDay)).as('sales');
  return db
    .select({
      date: sql`day_start`.mapWith(getLocalDate),
      orderCount: sales.orderCount,
      netSalesCentavos: sales.netSalesCentavos,
    })
    .from(sql`generate_series(${startAt}::timestamptz, ${endAt}, ${dayLength}) as day_start`)
    .crossJoinLateral(sales)
    .orderBy(sql`day_start`);
}

export async function getRejectedPct(db: Queryable, period: Period): Promise<number | null> {
  const rejectedCount = sql`count(*) filter (where ${eq(subOrders.status, 'rejected')})`;
  const rows = await db
    .select({ pct: sql<number | null>`100 * ${rejectedCount} / nullif(count(*), 0)::float8` })
    .from(subOrders)
    .where(matchQueuedSubOrders(period));
  return getOnlyRow(rows).pct;
}

export async function getMedianAcceptSeconds(
  db: Queryable,
  period: Period,
): Promise<number | null> {
  const seconds = sql`date_part('epoch', ${subOrders.acceptedAt} - ${subOrders.queuedAt})`;
  const rows = await db
    .select({ median: sql<number | null>`percentile_cont(0.5) within group (order by ${seconds})` })
    .from(subOrders)
    .where(matchQueuedSubOrders(period));
  return getOnlyRow(rows).median;
}
