import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { FileError } from './FileError';

/** Matches a cell's start tag up to the error type: `<c r="B2" t="e"`. */
const ERROR_TYPE_PATTERN = /(<(?:\w+:)?c\s[^<>]*?\bt=)["']e["']/g;
/** Matches `<c r="B2"><f>A2*2</f><v/></c>`. With the type `str`, an empty result is valid. */
const UNCALCULATED_CELL_PATTERN =
  /<c\s(?![^<>]*\bt="str")[^<>]*(?<!\/)><f[^<>]*>(?:[^<]*<\/f>)?(?:<v\s?\/>|<v><\/v>)?<\/c>/;

/** A program that writes workbooks can omit the results, and those cells would read as empty. */
function assertCalculated(xml: string): void {
  if (UNCALCULATED_CELL_PATTERN.test(xml))
    throw new FileError('A formula has no saved result. Open the workbook and save it again');
}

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
    assertCalculated(xml);
    const convertedXml = xml.replace(ERROR_TYPE_PATTERN, '$1"str"');
    if (convertedXml === xml) continue;
    entries[path] = strToU8(convertedXml);
    hasErrorCells = true;
  }
  return hasErrorCells ? Buffer.from(zipSync(entries, { level: 0 })) : workbook;
}
