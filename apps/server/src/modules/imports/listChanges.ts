import {
  IMPORT_PAGE_SIZE,
  type ImportChange,
  type importEndpoints,
} from '@pasyal/core/contracts/admin/imports';
import type { InputOf } from '@pasyal/core/contracts/endpoint';
import type { Queryable } from '../../db/database';
import { BATCH_SIZE } from './collections';
import type { Importer } from './Importer';
import { IMPORTERS } from './importers';
import type { PlannedChange } from './ImportPlan';
import { loadImport } from './importStatus';
import { loadBatch } from './storedBatches';

function formatValue({ cellTypes }: Importer, field: string, value: unknown): string {
  const cellType = cellTypes[field];
  if (!cellType || value === null || value === undefined) return '';
  return cellType.formatPreview?.(value) ?? String(cellType.formatCell(value));
}

/** Lists the fields that change, or for a new record those with a value that its label lacks. */
function describeChange(
  importer: Importer,
  { rowNumber, target, previous }: PlannedChange,
): ImportChange {
  const { label, detail } = importer.describeTarget(target);
  const fields: ImportChange['fields'] = [];
  for (const [field, { label: column, requirement }] of Object.entries(importer.columns)) {
    const to = formatValue(importer, field, target[field]);
    if (previous && field in previous)
      fields.push({ column, from: formatValue(importer, field, previous[field]), to });
    if (!previous && requirement !== 'always' && to !== '' && to !== label)
      fields.push({ column, from: null, to });
  }
  return { rowNumber, label, detail, fields };
}

export async function listChanges(
  db: Queryable,
  { id, action, page }: InputOf<typeof importEndpoints.listChanges>,
): Promise<{ items: ImportChange[] }> {
  const importer = IMPORTERS[(await loadImport(db, id)).kind];
  // BATCH_SIZE is a multiple of IMPORT_PAGE_SIZE, so a page lies within one batch.
  const offset = (page - 1) * IMPORT_PAGE_SIZE;
  const changes = await loadBatch(db, {
    importId: id,
    action,
    batchIndex: Math.floor(offset / BATCH_SIZE),
  });
  const pageChanges = changes.slice(offset % BATCH_SIZE).slice(0, IMPORT_PAGE_SIZE);
  return { items: pageChanges.map(change => describeChange(importer, change)) };
}
