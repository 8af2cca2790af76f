import type { Response } from 'express';
import { pipeline } from 'node:stream/promises';
import Papa from 'papaparse';
import { ESCAPED_TEXT_PATTERN } from './escapedText';

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Strings stay text in a spreadsheet, so pass amounts and counts as numbers. */
export type CsvRow = (string | number | null)[];

interface CsvFile {
  fileName: string;
  header: string[];
  /** The next batch is requested only when the client has read the previous one. */
  batches: Iterable<CsvRow[]> | AsyncIterable<CsvRow[]>;
}

function formatRows(rows: CsvRow[]): string {
  return `${Papa.unparse(rows, { escapeFormulae: ESCAPED_TEXT_PATTERN })}\r\n`;
}

export async function* formatCsv({
  header,
  batches,
}: Omit<CsvFile, 'fileName'>): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + formatRows([header]);
  for await (const rows of batches) {
    if (rows.length > 0) yield formatRows(rows);
  }
}

/** Streams `file` as a download. */
export async function sendCsv(response: Response, file: CsvFile): Promise<void> {
  response.set('Cache-Control', 'no-store').attachment(file.fileName);
  try {
    await pipeline(formatCsv(file), response);
  } catch (error) {
    const isCancelled = (error as NodeJS.ErrnoException).code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isCancelled) throw error;
  }
}
