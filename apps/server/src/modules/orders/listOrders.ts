import type { InputOf, ResponseOf } from '@pasyal/core/contracts/endpoint';
import { idSchema, timestampSchema } from '@pasyal/core/contracts/fields';
import { ORDER_DETAILS_DAYS, type Order, type orderEndpoints } from '@pasyal/core/contracts/orders';
import { STATUSES_BY_FILTER } from '@pasyal/core/rules/orderStatus';
import { subDays } from 'date-fns/subDays';
import { and, count, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { definePreparedQuery, getOnlyRow, type Queryable } from '../../db/database';
import { buildJsonArray, selectJson } from '../../db/json';
import { createPage, decodeCursor } from '../../db/pagination';
import { malls } from '../../db/schema/malls';
import { orders } from '../../db/schema/orders';
import { activeOrdersCondition } from './activeOrders';
import { loadOrder, requireOwner } from './orderRecords';
import { orderSummaryColumns, serializeOrderSummary } from './orderSummaries';
import { serializeOrder } from './serializeOrder';

const sortKeySchema = z.tuple([timestampSchema.pipe(z.coerce.date()), idSchema]);
/** Sorts after every order, so that one prepared query serves the first page too. */
const FIRST_PAGE_SORT_KEY = ['infinity', '00000000-0000-0000-0000-000000000000'];

const orderPageJson = buildJsonArray(
  selectJson(orderSummaryColumns)
    .from(orders)
    .innerJoin(malls, eq(malls.id, orders.mallId))
    .where(
      and(
        eq(orders.userId, sql.placeholder('userId')),
        sql`${orders.status} = any(${sql.placeholder('statuses')})`,
        sql`(${orders.createdAt}, ${orders.id}) < (${sql.placeholder('createdAt')}, ${sql.placeholder('id')})`,
      ),
    )
    .orderBy(desc(orders.createdAt), desc(orders.id))
    .limit(sql.placeholder('rowCount')),
);

const selectOrderPage = definePreparedQuery(db =>
  db
    .select({ activeCount: count(), rows: orderPageJson })
    .from(orders)
    .where(activeOrdersCondition)
    .prepare('select_order_page'),
);

export async function listOrders(
  { db, clock }: AppContext,
  userId: string,
  { filter, cursor, limit }: InputOf<typeof orderEndpoints.listOrders>,
): Promise<ResponseOf<typeof orderEndpoints.listOrders>> {
  const [createdAt, id] = decodeCursor(cursor, sortKeySchema) ?? FIRST_PAGE_SORT_KEY;
  const statuses = STATUSES_BY_FILTER[filter];
  const detailsFrom = subDays(clock.now(), ORDER_DETAILS_DAYS);
  const { activeCount, rows } = getOnlyRow(
    await selectOrderPage(db).execute({
      userId,
      statuses,
      createdAt,
      id,
      detailsFrom,
      rowCount: limit + 1,
    }),
  );
  const { items, nextCursor } = createPage(rows, limit, order => [order.createdAt, order.id]);
  return { items: items.map(serializeOrderSummary), nextCursor, activeCount };
}

export async function getOrder(db: Queryable, userId: string, orderId: string): Promise<Order> {
  return serializeOrder(requireOwner(await loadOrder(db, orderId), userId));
}
