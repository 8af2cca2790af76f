import type { ImportColumns } from '@pasyal/core/contracts/admin/importColumns';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/universal';
import type { ImportRow } from '../../../db/schema/imports';
import type { Cell } from '../cells/CellType';
import { normalizeLineBreaks } from '../cells/textCells';
import { convertErrorCells } from './convertErrorCells';
import { FileError } from './FileError';
import { findHeader, HEADER_SEARCH_ROW_COUNT, listMissingLabels } from './header';

const DELIMITERS = [',', ';', '\t', '|'];

/** Returns the first of `candidates` whose header has the most known columns. */
function chooseByHeader<Candidate extends { rows: Cell[][] }>(
  candidates: Candidate[],
  columns: ImportColumns,
): Candidate | undefined {
  const countFields = ({ rows }: Candidate): number => findHeader(rows, columns).knownFieldCount;
  return candidates.toSorted((first, second) => countFields(second) - countFields(first))[0];
}

function readCsv(content: Buffer, columns: ImportColumns): Cell[][] {
  const text = normalizeLineBreaks(new TextDecoder().decode(content));
  // Papa Parse's own guess counts delimiters, which a title row or "1,299.50" misleads.
  const candidates = DELIMITERS.map(delimiter => ({
    delimiter,
    rows: Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data,
  }));
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: chooseByHeader(candidates, columns)?.delimiter,
    transform: cell => cell.trim(),
  });
  if (errors[0])
    throw new FileError(
      'A cell starts with a quotation mark (") and does not end with one',
      (errors[0].row ?? 0) + 1,
    );
  return data;
}

async function readSheets(content: Buffer): Promise<{ name: string; rows: Cell[][] }[]> {
  try {
    const workbook = await readExcelFile(convertErrorCells(content));
    return workbook.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map(cells => cells.map(cell => cell ?? '')),
    }));
  } catch (error) {
    if (error instanceof FileError) throw error;
    throw new FileError(
      'This is not a readable Excel workbook. Open it and save it again as .xlsx',
      null,
      { cause: error },
    );
  }
}

async function readWorkbook(content: Buffer, columns: ImportColumns): Promise<Cell[][]> {
  const sheets = await readSheets(content);
  const matchingSheets = sheets.filter(
    ({ rows }) => listMissingLabels(findHeader(rows, columns), columns).length === 0,
  );
  if (matchingSheets.length > 1) {
    const names = matchingSheets.map(({ name }) => name).join(', ');
    throw new FileError(`Several sheets have these columns: ${names}. Put the rows on one sheet`);
  }
  return (matchingSheets[0] ?? chooseByHeader(sheets, columns))?.rows ?? [];
}

/** Returns every row, empty ones too, so that a row's index gives its number in a spreadsheet. */
export async function readCells(
  content: Buffer,
  format: ImportRow['format'],
  columns: ImportColumns,
): Promise<Cell[][]> {
  return format === 'xlsx' ? readWorkbook(content, columns) : readCsv(content, columns);
}
