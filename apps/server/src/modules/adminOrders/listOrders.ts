import type { List } from '@pasyal/core/contracts/admin/lists';
import type {
  adminOrderEndpoints,
  ListedOrder,
  OrderStatusFilter,
} from '@pasyal/core/contracts/admin/orders';
import type { InputOf } from '@pasyal/core/contracts/endpoint';
import { and, eq, exists, inArray, not, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { matchFilter, selectList } from '../../db/adminLists';
import type { Queryable } from '../../db/database';
import { formatTimestampColumn } from '../../db/dateColumns';
import { malls } from '../../db/schema/malls';
import { orderNetTotal, orders, subOrders } from '../../db/schema/orders';
import { buildBrandNamesJson } from '../orders/buildBrandNamesJson';
import {
  IS_CONFIRMED_ORDER,
  matchOrderDates,
  matchOrderSearch,
  matchOverdueSubOrders,
} from './conditions';

function matchAnySubOrder(db: Queryable, condition: SQL | undefined): SQL {
  return exists(
    db
      .select({ id: subOrders.id })
      .from(subOrders)
      .where(and(eq(subOrders.orderId, orders.id), condition)),
  );
}

function matchStatus({ db, clock }: AppContext, status?: OrderStatusFilter): SQL | undefined {
  if (status === 'unpaid') return and(eq(orders.status, 'pending'), not(IS_CONFIRMED_ORDER));
  if (status === 'overdue') return matchAnySubOrder(db, matchOverdueSubOrders(clock.now()));
  return matchFilter(orders.status, status);
}

async function getBrandNames(db: Queryable, orderIds: string[]): Promise<Map<string, string[]>> {
  const rows = await db
    .select({ orderId: orders.id, brandNames: buildBrandNamesJson() })
    .from(orders)
    .where(inArray(orders.id, orderIds));
  return new Map(rows.map(row => [row.orderId, row.brandNames]));
}

export async function listOrders(
  context: AppContext,
  request: InputOf<typeof adminOrderEndpoints.list>,
): Promise<List<ListedOrder>> {
  const { db } = context;
  const query = db
    .select({
      id: orders.id,
      number: orders.number,
      status: orders.status,
      mode: orders.mode,
      sameDay: orders.sameDay,
      contactName: orders.contactName,
      contactPhone: orders.contactPhone,
      paymentMethod: orders.paymentMethod,
      paymentStatus: orders.paymentStatus,
      total: orders.total,
      netTotal: orderNetTotal,
      createdAt: formatTimestampColumn(orders.createdAt),
      mallName: malls.name,
    })
    .from(orders)
    .innerJoin(malls, eq(malls.id, orders.mallId))
    .where(
      and(
        matchOrderSearch(db, request.q),
        matchOrderDates(request),
        matchStatus(context, request.status),
        matchFilter(orders.mallId, request.mallId),
        matchFilter(orders.mode, request.mode),
        matchFilter(orders.paymentMethod, request.paymentMethod),
        request.storeId ? matchAnySubOrder(db, eq(subOrders.storeId, request.storeId)) : undefined,
      ),
    );
  const { items, hasNextPage } = await selectList(query, request, [orders.createdAt, orders.id]);
  const brandNamesById = await getBrandNames(
    db,
    items.map(item => item.id),
  );
  return {
    items: items.map(item => ({ ...item, brandNames: brandNamesById.get(item.id) ?? [] })),
    hasNextPage,
  };
}
