import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROW_COUNT,
  type importEndpoints,
} from '@pasyal/core/contracts/admin/imports';
import type { RecordId } from '@pasyal/core/contracts/admin/records';
import type { InputOf } from '@pasyal/core/contracts/endpoint';
import { and, eq, isNull } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { variants } from '../../db/schema/catalog';
import { ApiError, requireFound } from '../../errors';
import { createFieldError, type AdminRequest } from '../adminRecords/runAuditedChange';
import { formatCsv } from '../csv/sendCsv';
import { formatRecords } from './formatRecords';
import { createImport } from './manageImports';
import { exportProducts } from './products/exportProducts';
import { productImporter } from './products/productImporter';
import type { ProductValues } from './products/productValues';
import { listStores, type CurrentStore } from './stores/currentStores';

type CopyEndpoint = typeof importEndpoints.copyCatalog;

async function* listCopies(
  db: Queryable,
  { storeId, copiesStock }: InputOf<CopyEndpoint>,
  targets: CurrentStore[],
): AsyncGenerator<ProductValues[]> {
  for await (const records of exportProducts(db, { storeId })) {
    for (const { mall } of targets) {
      yield records.map(record => {
        // A `stock` that equals `exportedStock` applies only to a new SKU.
        const stock = copiesStock ? record.stock : 0;
        return { ...record, mall, stock, exportedStock: stock };
      });
    }
  }
}

async function* encodeCopies(copies: AsyncIterable<ProductValues[]>): AsyncGenerator<Buffer> {
  let byteCount = 0;
  for await (const text of formatCsv(formatRecords(productImporter, copies))) {
    const buffer = Buffer.from(text);
    byteCount += buffer.length;
    if (byteCount > MAX_IMPORT_BYTES)
      throw new ApiError('CATALOG_COPY_TOO_LARGE', `copy exceeds ${MAX_IMPORT_BYTES} bytes`);
    yield buffer;
  }
}

/** Creates a product import from the store's export, so that a copy is previewed like any file. */
export async function copyCatalog({
  context,
  user,
  input,
}: AdminRequest<CopyEndpoint>): Promise<RecordId> {
  const { storeId, targetStoreIds } = input;
  const source = requireFound((await listStores(context.db, { storeId }))[0], `storeId ${storeId}`);
  const brandStores = await listStores(context.db, { brandId: source.brandId });
  const targets = brandStores.filter(({ id }) => id !== storeId && targetStoreIds.includes(id));
  if (targets.length !== new Set(targetStoreIds).size)
    throw createFieldError('targetStoreIds', 'Choose other stores of the same brand');

  const variantCount = await context.db.$count(
    variants,
    and(eq(variants.storeId, storeId), isNull(variants.archivedAt)),
  );
  const rowCount = variantCount * targets.length;
  if (rowCount === 0) throw new ApiError('CATALOG_EMPTY', `storeId ${storeId} has no products`);
  if (rowCount > MAX_IMPORT_ROW_COUNT)
    throw new ApiError(
      'CATALOG_COPY_TOO_LARGE',
      `rowCount ${rowCount} exceeds ${MAX_IMPORT_ROW_COUNT}`,
    );

  const name = `Copy of ${source.brand}, ${source.mall}`;
  return createImport(context, { actorId: user.id, kind: 'products', name, format: 'csv' }, tx =>
    encodeCopies(listCopies(tx, input, targets)),
  );
}
