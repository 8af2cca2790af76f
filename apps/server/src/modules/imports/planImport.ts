import type { ImportError } from '@pasyal/core/contracts/admin/imports';
import type { Queryable } from '../../db/database';
import type { ImportRow } from '../../db/schema/imports';
import { InvalidCell, type Cell } from './cells/CellType';
import { FileError } from './files/FileError';
import { readTable, type Table } from './files/readTable';
import { loadFile } from './files/storedFiles';
import type { Importer } from './Importer';
import { IMPORTERS } from './importers';
import { ImportPlan, type FieldValues, type ParsedRow, type PlannedChange } from './ImportPlan';

const MAX_QUOTED_LENGTH = 80;

interface PlanResult {
  changes: PlannedChange[];
  unchangedCount: number;
  errors: ImportError[];
  notices: string[];
}

/** Returns the rows that identify a record, and adds an error to `plan` for each unreadable cell. */
function parseRows(
  { header, cellsByRowNumber }: Table,
  { columns, cellTypes }: Importer,
  plan: ImportPlan,
): ParsedRow<FieldValues>[] {
  const keyFields = Object.keys(columns).filter(field => columns[field]?.requirement === 'always');
  const columnCount = header.labels.findLastIndex(label => label !== '') + 1;
  const rows: ParsedRow<FieldValues>[] = [];
  for (const [rowNumber, cells] of cellsByRowNumber) {
    if (cells.slice(columnCount).some(cell => cell !== '')) {
      plan.addError(
        rowNumber,
        null,
        'This row has more cells than the header. Name every column, and put a value that has a comma in quotation marks',
      );
      continue;
    }

    const values: FieldValues = {};
    for (const [index, field] of header.fields.entries()) {
      const cellType = field && cellTypes[field];
      const cell = cells[index];
      if (!cellType || cell === undefined) continue;
      const value = cell === '' ? cellType.emptyValue : cellType.parseCell(cell);
      if (value instanceof InvalidCell) plan.addError(rowNumber, field, value.message);
      else if (value !== undefined) values[field] = value;
    }

    const missingFields = keyFields.filter(field => !(field in values));
    for (const field of missingFields) plan.addError(rowNumber, field, 'Required');
    if (missingFields.length === 0) rows.push({ rowNumber, values });
  }
  return rows;
}

function quoteCell(cell: Cell = ''): string {
  const text = cell instanceof Date ? String(cell.toJSON()).slice(0, 10) : String(cell);
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

function listErrors(
  { header, cellsByRowNumber }: Table,
  { columns }: Importer,
  plan: ImportPlan,
): ImportError[] {
  return [...plan.errorsByCell.values()]
    .map(error => ({ ...error, columnIndex: header.fields.indexOf(error.field ?? '') }))
    .sort(
      (first, second) =>
        first.rowNumber - second.rowNumber || first.columnIndex - second.columnIndex,
    )
    .map(({ rowNumber, field, columnIndex, message }) => ({
      rowNumber,
      column: header.labels[columnIndex] ?? columns[field ?? '']?.label ?? null,
      value: quoteCell(cellsByRowNumber.get(rowNumber)?.[columnIndex]),
      message,
    }));
}

async function planTable(db: Queryable, table: Table, importer: Importer): Promise<PlanResult> {
  const plan = new ImportPlan();
  const { labels, fields } = table.header;
  const ignoredLabels = labels.filter((label, index) => label !== '' && !fields[index]);
  if (ignoredLabels.length > 0)
    plan.notices.push(
      `These columns are not imported: ${ignoredLabels.map(quoteCell).join(', ')}.`,
    );

  await importer.planChanges(db, parseRows(table, importer, plan), plan);
  const { changes, unchangedCount, notices } = plan;
  const errors = listErrors(table, importer, plan);
  if (errors.length > 0) return { changes: [], unchangedCount: 0, errors, notices };
  changes.sort((first, second) => first.rowNumber - second.rowNumber);
  return { changes, unchangedCount, errors, notices };
}

/** Returns either what the import's file would change, or its errors. */
export async function planImport(
  db: Queryable,
  { id, kind, format }: ImportRow,
): Promise<PlanResult> {
  const importer = IMPORTERS[kind];
  try {
    const table = await readTable(await loadFile(db, id), format, importer.columns);
    return await planTable(db, table, importer);
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    const { rowNumber, message } = error;
    return {
      changes: [],
      unchangedCount: 0,
      errors: [{ rowNumber, column: null, value: '', message }],
      notices: [],
    };
  }
}
