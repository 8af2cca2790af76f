import type { ImportColumns } from '@pasyal/core/contracts/admin/importColumns';
import type { Cell } from '../cells/CellType';
import { FileError } from './FileError';

/** The header is among this many first rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;

export interface Header {
  rowNumber: number;
  labels: string[];
  /** The field of each column, or undefined for a column that imports do not know. */
  fields: (string | undefined)[];
  knownFieldCount: number;
}

/** Converts "Sale_Price (PHP)" to `saleprice`. */
function normalizeLabel(label: string): string {
  return label.toLowerCase().replace(/\((php|pesos)\)|[^a-z0-9]/g, '');
}

/** Returns the first row with the most known labels, so that a title above it is skipped. */
export function findHeader(rows: Cell[][], columns: ImportColumns): Header {
  const fieldsByLabel = new Map(
    Object.entries(columns).flatMap(([field, { label, aliases = [] }]) =>
      [label, ...aliases].map(name => [normalizeLabel(name), field]),
    ),
  );
  let header: Header = { rowNumber: 1, labels: [], fields: [], knownFieldCount: 0 };
  for (const [index, cells] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const labels = cells.map(String);
    const fields = labels.map(label => fieldsByLabel.get(normalizeLabel(label)));
    const knownFieldCount = fields.filter(field => field !== undefined).length;
    if (knownFieldCount > header.knownFieldCount)
      header = { rowNumber: index + 1, labels, fields, knownFieldCount };
  }
  return header;
}

export function listMissingLabels({ fields }: Header, columns: ImportColumns): string[] {
  return Object.entries(columns)
    .filter(([field, { requirement }]) => requirement === 'always' && !fields.includes(field))
    .map(([, { label }]) => label);
}

export function validateHeader(header: Header, columns: ImportColumns): void {
  const { rowNumber, labels, fields, knownFieldCount } = header;
  const missingLabels = listMissingLabels(header, columns).join(', ');
  if (knownFieldCount === 0)
    throw new FileError(
      `No header row was found. Add a row that names the columns, with at least: ${missingLabels}`,
    );
  if (missingLabels !== '')
    throw new FileError(`The header needs these columns too: ${missingLabels}`, rowNumber);

  for (const [index, field] of fields.entries()) {
    if (field === undefined) continue;
    const firstIndex = fields.indexOf(field);
    if (firstIndex < index)
      throw new FileError(
        `The columns “${labels[firstIndex]}” and “${labels[index]}” mean the same. Remove one`,
        rowNumber,
      );
  }
}
