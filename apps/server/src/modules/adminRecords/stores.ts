import type { List } from '@pasyal/core/contracts/admin/lists';
import type { RecordId } from '@pasyal/core/contracts/admin/records';
import {
  adminStoreEndpoints,
  getStoreLabel,
  type AdminStore,
  type ListedAdminStore,
} from '@pasyal/core/contracts/admin/stores';
import { and, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import { matchFilter, matchWords, selectList, type RowQuery } from '../../db/adminLists';
import type { Queryable } from '../../db/database';
import { brandColumns, brands, products, stores, variants } from '../../db/schema/catalog';
import { malls } from '../../db/schema/malls';
import { ACTIVE_STATUSES_SQL, subOrders } from '../../db/schema/orders';
import { users } from '../../db/schema/users';
import { requireFound } from '../../errors';
import { defineRoute, type Route } from '../../http/defineRoute';
import { publishLiveEvent } from '../live/publishLiveEvent';
import {
  archiveRecord,
  insertRecord,
  lockReference,
  lockRow,
  requireNoDependent,
  updateRecord,
} from './rows';
import { runAuditedChange, type AdminRequest } from './runAuditedChange';
import { lockVariants } from './variants';

type Endpoints = typeof adminStoreEndpoints;

const SORT_KEYS = {
  brandName: [brands.name, malls.name, stores.id],
  mallName: [malls.name, brands.name, stores.id],
};

function selectStores(db: Queryable, condition?: SQL): RowQuery<ListedAdminStore> {
  const { archivedAt, popularity, ...columns } = getTableColumns(stores);
  return db
    .select({ ...columns, brand: brandColumns, mallName: malls.name })
    .from(stores)
    .innerJoin(brands, eq(brands.id, stores.brandId))
    .innerJoin(malls, eq(malls.id, stores.mallId))
    .where(and(isNull(archivedAt), condition));
}

async function loadStore(db: Queryable, id: string): Promise<ListedAdminStore> {
  const [store] = await selectStores(db, eq(stores.id, id));
  return requireFound(store, `storeId ${id}`);
}

export async function loadStoreLabel(db: Queryable, id: string): Promise<string> {
  return getStoreLabel(await loadStore(db, id));
}

function listStores({
  context,
  input,
}: AdminRequest<Endpoints['list']>): Promise<List<ListedAdminStore>> {
  const condition = and(
    matchWords(input.q.replaceAll(',', ' '), [brands.name, malls.name]),
    matchFilter(stores.mallId, input.mallId),
    matchFilter(stores.brandId, input.brandId),
    matchFilter(stores.category, input.category),
    matchFilter(stores.active, input.active),
  );
  return selectList(selectStores(context.db, condition), input, SORT_KEYS[input.sort]);
}

async function getStore({ context, input }: AdminRequest<Endpoints['get']>): Promise<AdminStore> {
  const store = await loadStore(context.db, input.id);
  const isStoreProduct = and(eq(products.storeId, store.id), isNull(products.archivedAt));
  return { ...store, productCount: await context.db.$count(products, isStoreProduct) };
}

function createStore(request: AdminRequest<Endpoints['create']>): Promise<RecordId> {
  const values = request.input;
  return runAuditedChange(request, 'stores', async tx => {
    const mall = await lockReference(tx, malls, values.mallId, 'mallId');
    const brand = await lockReference(tx, brands, values.brandId, 'brandId');
    const change = await insertRecord(tx, stores, values);
    return { ...change, recordLabel: getStoreLabel({ brand, mallName: mall.name }) };
  });
}

function updateStore(
  request: AdminRequest<Endpoints['update']> | AdminRequest<Endpoints['setPaused']>,
): Promise<RecordId> {
  const { id, ...values } = request.input;
  return runAuditedChange(request, 'stores', async tx => {
    const change = await updateRecord(tx, stores, await lockRow(tx, stores, id), values);
    await publishLiveEvent(tx, [`store:${id}`], { type: 'queueUpdated' });
    return { ...change, recordLabel: await loadStoreLabel(tx, id) };
  });
}

/** Archives the store's products with it. */
function archiveStore(request: AdminRequest<Endpoints['delete']>): Promise<RecordId> {
  const { id } = request.input;
  return runAuditedChange(request, 'stores', async (tx, now) => {
    // Waits for checkouts in progress, so that the check for active orders sees them.
    await lockVariants(tx, eq(variants.storeId, id));
    await lockRow(tx, stores, id);
    await requireNoDependent(
      tx,
      'activeOrders',
      subOrders,
      eq(subOrders.storeId, id),
      sql`${subOrders.status} in ${ACTIVE_STATUSES_SQL}`,
    );
    await requireNoDependent(tx, 'staff', users, eq(users.role, 'staff'), eq(users.storeId, id));

    const recordLabel = await loadStoreLabel(tx, id);
    for (const table of [products, variants]) {
      await tx
        .update(table)
        .set({ archivedAt: now })
        .where(and(eq(table.storeId, id), isNull(table.archivedAt)));
    }
    return { ...(await archiveRecord(tx, stores, id, now)), recordLabel };
  });
}

export const storeRoutes: Route[] = [
  defineRoute(adminStoreEndpoints.list, listStores),
  defineRoute(adminStoreEndpoints.get, getStore),
  defineRoute(adminStoreEndpoints.create, createStore),
  defineRoute(adminStoreEndpoints.update, updateStore),
  defineRoute(adminStoreEndpoints.setPaused, updateStore),
  defineRoute(adminStoreEndpoints.delete, archiveStore),
];
