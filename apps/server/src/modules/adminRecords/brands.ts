import { adminBrandEndpoints, type AdminBrand } from '@pasyal/core/contracts/admin/brands';
import type { List } from '@pasyal/core/contracts/admin/lists';
import type { RecordId } from '@pasyal/core/contracts/admin/records';
import { and, arrayContains, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import { matchWords, selectList, type RowQuery } from '../../db/adminLists';
import type { Queryable } from '../../db/database';
import { brands, stores } from '../../db/schema/catalog';
import { memberOffers } from '../../db/schema/loyalty';
import { promos } from '../../db/schema/promos';
import { coupons } from '../../db/schema/promotions';
import { requireFound } from '../../errors';
import { defineRoute, type Route } from '../../http/defineRoute';
import { archiveRecord, insertRecord, lockRow, requireNoDependent, updateRecord } from './rows';
import { runAuditedChange, type AdminRequest } from './runAuditedChange';

type Endpoints = typeof adminBrandEndpoints;

function selectBrands(db: Queryable, condition?: SQL): RowQuery<AdminBrand> {
  const { archivedAt, ...columns } = getTableColumns(brands);
  return db
    .select({
      ...columns,
      storeCount: db.$count(stores, and(eq(stores.brandId, brands.id), isNull(stores.archivedAt))),
    })
    .from(brands)
    .where(and(isNull(archivedAt), condition));
}

function listBrands({
  context,
  input,
}: AdminRequest<Endpoints['list']>): Promise<List<AdminBrand>> {
  const query = selectBrands(context.db, matchWords(input.q, [brands.name, brands.tagline]));
  return selectList(query, input, [brands[input.sort], brands.id]);
}

async function getBrand({ context, input }: AdminRequest<Endpoints['get']>): Promise<AdminBrand> {
  const [brand] = await selectBrands(context.db, eq(brands.id, input.id));
  return requireFound(brand, `brandId ${input.id}`);
}

function createBrand(request: AdminRequest<Endpoints['create']>): Promise<RecordId> {
  const values = request.input;
  return runAuditedChange(request, 'brands', async tx => {
    const change = await insertRecord(tx, brands, values);
    return { ...change, recordLabel: values.name };
  });
}

function updateBrand(request: AdminRequest<Endpoints['update']>): Promise<RecordId> {
  const { id, ...values } = request.input;
  return runAuditedChange(request, 'brands', async tx => {
    const change = await updateRecord(tx, brands, await lockRow(tx, brands, id), values);
    return { ...change, recordLabel: values.name };
  });
}

function archiveBrand(request: AdminRequest<Endpoints['delete']>): Promise<RecordId> {
  const { id } = request.input;
  return runAuditedChange(request, 'brands', async (tx, now) => {
    const brand = await lockRow(tx, brands, id);
    await requireNoDependent(tx, 'stores', stores, eq(stores.brandId, id));
    await requireNoDependent(tx, 'coupons', coupons, eq(coupons.brandId, id));
    await requireNoDependent(tx, 'memberOffers', memberOffers, eq(memberOffers.brandId, id));
    await tx
      .update(promos)
      .set({ brandIds: sql`array_remove(${promos.brandIds}, ${id})` })
      .where(arrayContains(promos.brandIds, [id]));
    const change = await archiveRecord(tx, brands, id, now);
    return { ...change, recordLabel: brand.name };
  });
}

export const brandRoutes: Route[] = [
  defineRoute(adminBrandEndpoints.list, listBrands),
  defineRoute(adminBrandEndpoints.get, getBrand),
  defineRoute(adminBrandEndpoints.create, createBrand),
  defineRoute(adminBrandEndpoints.update, updateBrand),
  defineRoute(adminBrandEndpoints.delete, archiveBrand),
];
