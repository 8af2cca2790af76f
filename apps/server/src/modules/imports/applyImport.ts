import { and, eq, inArray } from 'drizzle-orm';
import {
  getDatabaseError,
  runTransaction,
  type Database,
  type Transaction,
} from '../../db/database';
import { imports, type ImportRow } from '../../db/schema/imports';
import { getChanges } from '../audit/changes';
import { recordAuditEntry } from '../audit/recordAuditEntry';
import { BATCH_SIZE } from './collections';
import { deleteFile } from './files/storedFiles';
import { IMPORTERS } from './importers';
import { reportProgress, transitionImport } from './importStatus';
import { OutdatedPlanError } from './recordVersions';
import { deleteBatches, listBatchKeys, loadBatch, takeBatch } from './storedBatches';

const UNIQUE_VIOLATION = '23505';
const CONCURRENT_BATCH_COUNT = 2;

async function writeChanges(
  db: Database,
  tx: Transaction,
  importRow: ImportRow,
  now: Date,
): Promise<void> {
  const { id, kind, createCount, updateCount } = importRow;
  const importer = IMPORTERS[kind];
  const keys = await listBatchKeys(tx, id);
  // A write changes a record's version, and one record can be in several batches.
  for (const key of keys) await importer.lockBatch(tx, await loadBatch(tx, key));

  let writtenCount = 0;
  for (const key of keys) {
    const changes = await loadBatch(tx, key);
    await importer.writeBatch(tx, changes, now);
    if (key.action === 'update' && importer.finishBatch) continue;
    writtenCount += changes.length;
    await reportProgress(db, id, writtenCount / (createCount + updateCount));
  }
}

async function recordCommit(tx: Transaction, importRow: ImportRow, now: Date): Promise<void> {
  const { id, kind, name, actorId, createCount, updateCount } = importRow;
  await transitionImport(tx, id, ['applying'], { status: 'finishing' });
  // Versions omit stock, so a second preview of the same file would otherwise deduct it twice.
  await tx
    .update(imports)
    .set({ status: 'outdated' })
    .where(and(eq(imports.kind, kind), inArray(imports.status, ['ready', 'applying'])));
  await deleteFile(tx, id);
  await recordAuditEntry(tx, {
    actorId,
    action: 'import',
    resource: 'imports',
    recordId: id,
    recordLabel: name,
    changes: getChanges({}, { rowsAdded: createCount, rowsChanged: updateCount }),
    createdAt: now,
  });
}

/** Completes an import that has the status `finishing`. After a restart it continues. */
export async function finishImport(db: Database, importRow: ImportRow): Promise<void> {
  const { id, kind, createCount, updateCount } = importRow;
  const importer = IMPORTERS[kind];
  const keys = importer.finishBatch ? await listBatchKeys(db, id) : [];
  const pendingKeys = keys.filter(({ action }) => action === 'update');
  while (pendingKeys[0]) {
    const finishedCount = createCount + pendingKeys[0].batchIndex * BATCH_SIZE;
    await reportProgress(db, id, finishedCount / (createCount + updateCount));
    await Promise.all(
      pendingKeys
        .splice(0, CONCURRENT_BATCH_COUNT)
        .map(key =>
          runTransaction(db, async tx => importer.finishBatch?.(tx, await takeBatch(tx, key))),
        ),
    );
  }
  await runTransaction(db, async tx => {
    await transitionImport(tx, id, ['finishing'], { status: 'completed', progressPct: 100 });
    await deleteBatches(tx, id);
  });
}

/** Applies an import that has the status `applying`. Every write that can fail is in one transaction. */
export async function applyImport(db: Database, importRow: ImportRow, now: Date): Promise<void> {
  try {
    await runTransaction(db, async tx => {
      await writeChanges(db, tx, importRow, now);
      await recordCommit(tx, importRow, now);
    });
  } catch (error) {
    const isOutdated =
      error instanceof OutdatedPlanError || getDatabaseError(error)?.code === UNIQUE_VIOLATION;
    if (!isOutdated) throw error;
    await transitionImport(db, importRow.id, ['applying'], { status: 'outdated' });
    return;
  }
  await finishImport(db, importRow);
}
