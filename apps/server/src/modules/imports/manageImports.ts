import { IDLE_IMPORT_STATUSES } from '@pasyal/core/contracts/admin/imports';
import type { RecordId } from '@pasyal/core/contracts/admin/records';
import { and, eq, inArray } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { getOnlyRow, runTransaction, type Database, type Transaction } from '../../db/database';
import { imports, type ImportRow } from '../../db/schema/imports';
import { enqueueJob } from '../../jobs/Job';
import { saveFile, type FileContent } from './files/storedFiles';
import { throwStatusError, transitionImport } from './importStatus';
import { PROCESS_IMPORTS_JOB } from './jobs';

export function createImport(
  { db, clock }: AppContext,
  values: Pick<ImportRow, 'actorId' | 'kind' | 'name' | 'format'>,
  readFile: (tx: Transaction) => FileContent,
): Promise<RecordId> {
  return runTransaction(db, async tx => {
    const { id } = getOnlyRow(
      await tx
        .insert(imports)
        .values({ ...values, createdAt: clock.now() })
        .returning({ id: imports.id }),
    );
    await saveFile(tx, id, readFile(tx));
    await enqueueJob(tx, PROCESS_IMPORTS_JOB);
    return { id };
  });
}

export function confirmImport(db: Database, id: string, actorId: string): Promise<RecordId> {
  return runTransaction(db, async tx => {
    await transitionImport(tx, id, ['ready'], { status: 'applying', progressPct: 0, actorId });
    await enqueueJob(tx, PROCESS_IMPORTS_JOB);
    return { id };
  });
}

export function recheckImport(db: Database, id: string): Promise<RecordId> {
  return runTransaction(db, async tx => {
    await transitionImport(tx, id, IDLE_IMPORT_STATUSES, { status: 'checking', progressPct: 0 });
    await enqueueJob(tx, PROCESS_IMPORTS_JOB);
    return { id };
  });
}

export async function discardImport(db: Database, id: string): Promise<RecordId> {
  const { rowCount } = await db
    .delete(imports)
    .where(and(eq(imports.id, id), inArray(imports.status, IDLE_IMPORT_STATUSES)));
  return rowCount === 0 ? throwStatusError(db, id) : { id };
}
