import {
  adminProductEndpoints,
  type AdminProduct,
  type AdminVariant,
} from '@pasyal/core/contracts/admin/products';
import type { RecordId } from '@pasyal/core/contracts/admin/records';
import { and, eq, getTableColumns, inArray, isNull } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/database';
import { brands, installmentPlans, products, stores, variants } from '../../db/schema/catalog';
import { malls } from '../../db/schema/malls';
import { ApiError, requireFound } from '../../errors';
import { defineRoute, type Route } from '../../http/defineRoute';
import { productVersion } from '../catalog/productVersion';
import { archiveRecord, insertRecord, lockReference, lockRow, updateRecord } from './rows';
import { runAuditedChange, type AdminRequest } from './runAuditedChange';
import { lockVariants, saveVariants } from './variants';
import { listProducts } from './listProducts';

type Endpoints = typeof adminProductEndpoints;

/** Archiving a plan leaves its ID in the products that list it. */
async function filterExistingPlanIds(db: Queryable, planIds: string[]): Promise<string[]> {
  const plans = await db
    .select({ id: installmentPlans.id })
    .from(installmentPlans)
    .where(and(inArray(installmentPlans.id, planIds), isNull(installmentPlans.archivedAt)));
  return [...new Set(planIds)].filter(id => plans.some(plan => plan.id === id));
}

function listVariants(db: Queryable, productId: string): Promise<AdminVariant[]> {
  const { id, sku, name, priceCentavos, salePriceCentavos, stock, soldOut } = variants;
  return db
    .select({
      sku,
      name,
      priceCentavos,
      salePriceCentavos,
      stock,
      soldOut,
      loaded: { id, stock, soldOut },
    })
    .from(variants)
    .where(and(eq(variants.productId, productId), isNull(variants.archivedAt)))
    .orderBy(variants.sortIndex, id);
}

async function getProduct({
  context: { db },
  input,
}: AdminRequest<Endpoints['get']>): Promise<AdminProduct> {
  const { archivedAt, popularity, mallId, ...columns } = getTableColumns(products);
  const [row] = await db
    .select({ ...columns, version: productVersion, brandName: brands.name, mallName: malls.name })
    .from(products)
    .innerJoin(malls, eq(malls.id, mallId))
    .innerJoin(stores, eq(stores.id, products.storeId))
    .innerJoin(brands, eq(brands.id, stores.brandId))
    .where(and(eq(products.id, input.id), isNull(archivedAt)));
  const product = requireFound(row, `productId ${input.id}`);
  return {
    ...product,
    installmentPlanIds: await filterExistingPlanIds(db, product.installmentPlanIds),
    variants: await listVariants(db, product.id),
  };
}

function createProduct(request: AdminRequest<Endpoints['create']>): Promise<RecordId> {
  const { variants: formVariants, ...values } = request.input;
  return runAuditedChange(request, 'products', async (tx, now) => {
    const { mallId } = await lockReference(tx, stores, values.storeId, 'storeId');
    const installmentPlanIds = await filterExistingPlanIds(tx, values.installmentPlanIds);
    const change = await insertRecord(tx, products, { ...values, mallId, installmentPlanIds });
    const product = { id: change.recordId, storeId: values.storeId };
    const variantChanges = await saveVariants(tx, { product, currentRows: [], formVariants, now });
    return {
      ...change,
      recordLabel: values.name,
      changes: { ...change.changes, ...variantChanges },
    };
  });
}

async function assertVersion(tx: Transaction, id: string, version: string): Promise<void> {
  const rowCount = await tx.$count(products, and(eq(products.id, id), eq(productVersion, version)));
  if (rowCount === 0)
    throw new ApiError('RECORD_CHANGED', `productId ${id} no longer has version ${version}`);
}

function updateProduct(request: AdminRequest<Endpoints['update']>): Promise<RecordId> {
  const { id, version, variants: formVariants, ...values } = request.input;
  return runAuditedChange(request, 'products', async (tx, now) => {
    const currentRows = await lockVariants(tx, eq(variants.productId, id));
    const product = await lockRow(tx, products, id);
    await assertVersion(tx, id, version);
    const installmentPlanIds = await filterExistingPlanIds(tx, values.installmentPlanIds);
    const change = await updateRecord(tx, products, product, { ...values, installmentPlanIds });
    const variantChanges = await saveVariants(tx, { product, currentRows, formVariants, now });
    return {
      ...change,
      recordLabel: values.name,
      changes: { ...change.changes, ...variantChanges },
    };
  });
}

/** Orders keep referring to an archived product, and carts show it as no longer available. */
function archiveProduct(request: AdminRequest<Endpoints['delete']>): Promise<RecordId> {
  const { id } = request.input;
  return runAuditedChange(request, 'products', async (tx, now) => {
    await lockVariants(tx, eq(variants.productId, id));
    const product = await lockRow(tx, products, id);
    await tx
      .update(variants)
      .set({ archivedAt: now })
      .where(and(eq(variants.productId, id), isNull(variants.archivedAt)));
    const change = await archiveRecord(tx, products, id, now);
    return { ...change, recordLabel: product.name };
  });
}

export const productRoutes: Route[] = [
  defineRoute(adminProductEndpoints.list, listProducts),
  defineRoute(adminProductEndpoints.get, getProduct),
  defineRoute(adminProductEndpoints.create, createProduct),
  defineRoute(adminProductEndpoints.update, updateProduct),
  defineRoute(adminProductEndpoints.delete, archiveProduct),
];
