import type { ImportAction } from '@pasyal/core/contracts/admin/imports';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/database';
import { importBatches } from '../../db/schema/imports';
import { splitIntoBatches } from './collections';
import type { PlannedChange } from './ImportPlan';

type BatchKey = Omit<typeof importBatches.$inferSelect, 'changes'>;

function matchBatch({ importId, action, batchIndex }: BatchKey): SQL | undefined {
  return and(
    eq(importBatches.importId, importId),
    eq(importBatches.action, action),
    eq(importBatches.batchIndex, batchIndex),
  );
}

export async function saveBatches(
  tx: Transaction,
  importId: string,
  action: ImportAction,
  allChanges: PlannedChange[],
): Promise<void> {
  for (const [batchIndex, changes] of splitIntoBatches(allChanges).entries())
    await tx.insert(importBatches).values({ importId, action, batchIndex, changes });
}

export function listBatchKeys(db: Queryable, id: string): Promise<BatchKey[]> {
  const { importId, action, batchIndex } = importBatches;
  return db
    .select({ importId, action, batchIndex })
    .from(importBatches)
    .where(eq(importId, id))
    .orderBy(action, batchIndex);
}

export async function loadBatch(db: Queryable, key: BatchKey): Promise<PlannedChange[]> {
  const [batch] = await db.select().from(importBatches).where(matchBatch(key));
  return (batch?.changes ?? []) as PlannedChange[];
}

/** Deletes the batch and returns its changes, so that only one transaction receives them. */
export async function takeBatch(tx: Transaction, key: BatchKey): Promise<PlannedChange[]> {
  const [batch] = await tx.delete(importBatches).where(matchBatch(key)).returning();
  return (batch?.changes ?? []) as PlannedChange[];
}

export async function deleteBatches(tx: Transaction, importId: string): Promise<void> {
  await tx.delete(importBatches).where(eq(importBatches.importId, importId));
}
