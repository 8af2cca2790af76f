import { runTransaction, type Database } from '../../db/database';
import type { ImportRow } from '../../db/schema/imports';
import { transitionImport } from './importStatus';
import { planImport } from './planImport';
import { deleteBatches, saveBatches } from './storedBatches';

/** Stores the preview or the errors of an import that has the status `checking`. */
export async function checkImport(db: Database, importRow: ImportRow): Promise<void> {
  const { changes, ...summary } = await planImport(db, importRow);
  const creations = changes.filter(change => change.previous === null);
  const updates = changes.filter(change => change.previous !== null);
  await runTransaction(db, async tx => {
    await transitionImport(tx, importRow.id, ['checking'], {
      ...summary,
      status: summary.errors.length > 0 ? 'invalid' : 'ready',
      createCount: creations.length,
      updateCount: updates.length,
    });
    await deleteBatches(tx, importRow.id);
    await saveBatches(tx, importRow.id, 'create', creations);
    await saveBatches(tx, importRow.id, 'update', updates);
  });
}
