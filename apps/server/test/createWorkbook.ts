import writeExcelFile, { type SheetData } from 'write-excel-file/node';

/** Returns the content of an .xlsx file with a sheet for each argument: Sheet1, Sheet2 and so on. */
export function createWorkbook(...sheets: SheetData[]): Promise<Buffer> {
  return writeExcelFile(
    sheets.map((data, index) => ({ data, sheet: `Sheet${index + 1}` })),
  ).toBuffer();
}
