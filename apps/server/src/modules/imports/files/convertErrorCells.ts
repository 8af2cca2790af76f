import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

/** Matches a cell's start tag up to the error type: `<c r="B2" t="e"`. */
const ERROR_TYPE_PATTERN = /(<(?:\w+:)?c\s[^<>]*?\bt=)["']e["']/g;

/**
 * Returns the .xlsx file with each error cell (`#N/A`) retyped as text, as a CSV file holds it.
 * read-excel-file reads an error cell as empty, and has no option to report it.
 */
export function convertErrorCells(workbook: Buffer): Buffer {
  const entries = unzipSync(workbook);
  let hasErrorCells = false;
  for (const [path, content] of Object.entries(entries)) {
    if (!path.endsWith('.xml')) continue;
    const xml = strFromU8(content);
    const convertedXml = xml.replace(ERROR_TYPE_PATTERN, '$1"str"');
    if (convertedXml === xml) continue;
    entries[path] = strToU8(convertedXml);
    hasErrorCells = true;
  }
  return hasErrorCells ? Buffer.from(zipSync(entries, { level: 0 })) : workbook;
}
