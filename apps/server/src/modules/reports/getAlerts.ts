import type { Alerts } from '@pasyal/core/contracts/admin/reports';
import { getLocalDate } from '@pasyal/core/rules/manilaTime';
import { and, count, countDistinct, eq, isNull, lte, min, sql } from 'drizzle-orm';
import { matchFilter } from '../../db/adminLists';
import { getOnlyRow, type Queryable } from '../../db/database';
import { brands, products, stores, variants } from '../../db/schema/catalog';
import { orders, subOrders } from '../../db/schema/orders';
import { payments, refunds } from '../../db/schema/payments';
import { matchOverdueSubOrders } from '../adminOrders/conditions';
import { REFUND_STATE_CONDITIONS } from '../adminOrders/listRefunds';

interface Scope {
  mallId?: string;
  now: Date;
}

async function getOverdueOrders(
  db: Queryable,
  { mallId, now }: Scope,
): Promise<Alerts['overdueOrders']> {
  const rows = await db
    .select({
      count: countDistinct(orders.id),
      brandNames: sql<string[]>`coalesce(array_agg(distinct ${brands.name}), '{}')`,
    })
    .from(subOrders)
    .innerJoin(orders, eq(orders.id, subOrders.orderId))
    .innerJoin(stores, eq(stores.id, subOrders.storeId))
    .innerJoin(brands, eq(brands.id, stores.brandId))
    .where(and(matchOverdueSubOrders(now), matchFilter(orders.mallId, mallId)));
  return getOnlyRow(rows);
}

async function getReadyDeliveries(
  db: Queryable,
  { mallId, now }: Scope,
): Promise<Alerts['readyDeliveries']> {
  const rows = await db
    .select({ count: count(), oldestCreatedAt: min(orders.createdAt) })
    .from(orders)
    .where(
      and(
        eq(orders.status, 'ready'),
        eq(orders.mode, 'delivery'),
        lte(orders.fulfillmentDate, getLocalDate(now)),
        matchFilter(orders.mallId, mallId),
      ),
    );
  const row = getOnlyRow(rows);
  return { ...row, oldestCreatedAt: row.oldestCreatedAt?.toISOString() ?? null };
}

async function getFailedRefunds(
  db: Queryable,
  { mallId }: Scope,
): Promise<Alerts['failedRefunds']> {
  const rows = await db
    .select({ count: count(), nextAttemptAt: min(refunds.nextAttemptAt) })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .where(and(REFUND_STATE_CONDITIONS.failed, matchFilter(payments.mallId, mallId)));
  const row = getOnlyRow(rows);
  return { ...row, nextAttemptAt: row.nextAttemptAt?.toISOString() ?? null };
}

async function getSoldOutProducts(
  db: Queryable,
  { mallId }: Scope,
): Promise<Alerts['soldOutProducts']> {
  const rows = await db
    .select({ count: countDistinct(products.id), storeCount: countDistinct(products.storeId) })
    .from(variants)
    .innerJoin(products, eq(products.id, variants.productId))
    .where(
      and(
        eq(variants.soldOut, true),
        isNull(variants.archivedAt),
        isNull(products.archivedAt),
        matchFilter(products.mallId, mallId),
      ),
    );
  return getOnlyRow(rows);
}

export async function getAlerts(db: Queryable, scope: Scope): Promise<Alerts> {
  return {
    overdueOrders: await getOverdueOrders(db, scope),
    readyDeliveries: await getReadyDeliveries(db, scope),
    failedRefunds: await getFailedRefunds(db, scope),
    soldOutProducts: await getSoldOutProducts(db, scope),
  };
}
