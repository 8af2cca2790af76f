import type { Database } from '../../db/database';
import { applyImport, finishImport } from './applyImport';
import { checkImport } from './checkImport';
import { loadImport } from './importStatus';

/** Does the work that the import's status calls for. It blocks the event loop for seconds. */
export async function processImport(db: Database, id: string, now: Date): Promise<void> {
  const importRow = await loadImport(db, id);
  if (importRow.status === 'checking') await checkImport(db, importRow);
  if (importRow.status === 'applying') await applyImport(db, importRow, now);
  if (importRow.status === 'finishing') await finishImport(db, importRow);
}
