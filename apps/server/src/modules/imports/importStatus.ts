import type { ImportStatus } from '@pasyal/core/contracts/admin/imports';
import { and, eq, inArray } from 'drizzle-orm';
import type { Database, Queryable } from '../../db/database';
import { imports, type ImportRow } from '../../db/schema/imports';
import { ApiError, requireFound } from '../../errors';

export async function loadImport(db: Queryable, id: string): Promise<ImportRow> {
  const [row] = await db.select().from(imports).where(eq(imports.id, id));
  return requireFound(row, `importId ${id}`);
}

export async function throwStatusError(db: Queryable, id: string): Promise<never> {
  const { status } = await loadImport(db, id);
  throw new ApiError('IMPORT_STATUS_CHANGED', `importId ${id} has status ${status}`);
}

/** Throws IMPORT_STATUS_CHANGED unless the import has one of `expectedStatuses`. */
export async function transitionImport(
  db: Queryable,
  id: string,
  expectedStatuses: readonly ImportStatus[],
  values: Partial<ImportRow> & { status: ImportStatus },
): Promise<void> {
  const { rowCount } = await db
    .update(imports)
    .set(values)
    .where(and(eq(imports.id, id), inArray(imports.status, expectedStatuses)));
  if (rowCount === 0) await throwStatusError(db, id);
}

/** Writes outside the import's transaction, so that the console sees it at once. */
export async function reportProgress(db: Database, id: string, fraction: number): Promise<void> {
  await db
    .update(imports)
    .set({ progressPct: Math.floor(fraction * 100) })
    .where(eq(imports.id, id));
}
