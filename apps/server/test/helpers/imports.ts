import { eq } from 'drizzle-orm';
import { imports, type ImportRow } from '../../src/db/schema/imports';
import { findRunningImportId } from '../../src/modules/imports/jobs';
import { processImport } from '../../src/modules/imports/processImport';
import { getTestContext } from '../testServer';

/** Does the job's work for one import, without the cost of a child process. */
export async function processNextImport() {
  const { db, clock } = getTestContext();
  await processImport(db, await findRunningImportId(db), clock.now());
}

export async function updateImport(name: string, changes: Partial<ImportRow>) {
  await getTestContext().db.update(imports).set(changes).where(eq(imports.name, name));
}
