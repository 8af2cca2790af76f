import type { ImportColumns } from '@pasyal/core/contracts/admin/importColumns';
import { MAX_IMPORT_ROW_COUNT } from '@pasyal/core/contracts/admin/imports';
import { formatInteger } from '@pasyal/core/rules/text';
import type { ImportRow } from '../../../db/schema/imports';
import type { Cell } from '../cells/CellType';
import { FileError } from './FileError';
import { findHeader, validateHeader, type Header } from './header';
import { readCells } from './readCells';

export interface Table {
  header: Header;
  /** The rows below the header that are not empty. */
  cellsByRowNumber: Map<number, Cell[]>;
}

/** Throws a FileError unless the file has a usable header and an acceptable number of rows. */
export async function readTable(
  content: Buffer,
  format: ImportRow['format'],
  columns: ImportColumns,
): Promise<Table> {
  const rows = await readCells(content, format, columns);
  const header = findHeader(rows, columns);
  validateHeader(header, columns);

  const cellsByRowNumber = new Map<number, Cell[]>();
  for (const [index, cells] of rows.entries()) {
    if (index >= header.rowNumber && cells.some(cell => cell !== ''))
      cellsByRowNumber.set(index + 1, cells);
    if (cellsByRowNumber.size > MAX_IMPORT_ROW_COUNT)
      throw new FileError(
        `This file has more than ${formatInteger(MAX_IMPORT_ROW_COUNT)} rows. Split it into smaller files`,
      );
  }
  if (cellsByRowNumber.size === 0) throw new FileError('There are no rows below the header');
  return { header, cellsByRowNumber };
}
