import {
  IMPORT_KIND_LABELS,
  type importEndpoints,
  type ImportKind,
} from '@pasyal/core/contracts/admin/imports';
import type { Response } from 'express';
import { runTransaction, type Queryable } from '../../db/database';
import type { AdminRequest } from '../adminRecords/runAuditedChange';
import { getChanges } from '../audit/changes';
import { recordAuditEntry } from '../audit/recordAuditEntry';
import { sendCsv } from '../csv/sendCsv';
import { formatRecords } from './formatRecords';
import { IMPORTERS } from './importers';
import { loadImport } from './importStatus';

export function sendTemplate(response: Response, kind: ImportKind): Promise<void> {
  const columns = Object.values(IMPORTERS[kind].columns).filter(column => column.example);
  const header = columns.map(column => column.label);
  return sendCsv(response, { fileName: `${kind}-template.csv`, header, batches: [] });
}

export async function sendExport(
  response: Response,
  {
    context: { db, clock },
    user,
    input: { kind, ...filter },
  }: AdminRequest<typeof importEndpoints.downloadExport>,
): Promise<void> {
  await runTransaction(db, tx =>
    recordAuditEntry(tx, {
      actorId: user.id,
      action: 'export',
      resource: 'imports',
      recordLabel: IMPORT_KIND_LABELS[kind],
      changes: getChanges({}, filter),
      createdAt: clock.now(),
    }),
  );
  const importer = IMPORTERS[kind];
  await sendCsv(response, {
    fileName: `${kind}.csv`,
    ...formatRecords(importer, importer.exportRecords(db, filter)),
  });
}

export async function sendErrors(response: Response, db: Queryable, id: string): Promise<void> {
  const { errors } = await loadImport(db, id);
  await sendCsv(response, {
    fileName: 'import-problems.csv',
    header: ['Row', 'Column', 'Value', 'Problem'],
    batches: [
      errors.map(({ rowNumber, column, value, message }) => [rowNumber, column, value, message]),
    ],
  });
}
