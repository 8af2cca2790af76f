import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createWorkbook } from '../../../../test/createWorkbook';
import { createMall } from '../../../../test/helpers/catalog';
import { createImportClient } from '../../../../test/importFixtures';
import { useTestServer } from '../../../../test/useTestServer';

useTestServer();

const HEADER = 'Mall,Brand,Category,Opens,Closes';
const ROW = 'Bay City,Café Niño,Food,10:00 AM,9:00 PM';
const EXPECTED_STORE = { brand: { name: 'Café Niño' }, openTime: '10:00', closeTime: '21:00' };
const FORMULA_ERROR = {
  rowNumber: 2,
  column: 'Location',
  message: 'A formula in the spreadsheet failed here. Enter the value',
};

let client;

beforeEach(async () => {
  client = await createImportClient('stores');
  await createMall({ name: 'Bay City' });
});

it.each([
  ['a byte order mark', [`\uFEFF${HEADER}`, ROW]],
  ['mixed line endings', [`${HEADER}\r`, ROW, '']],
  ['semicolons', [HEADER, ROW].map(line => line.replaceAll(',', ';'))],
  ['tabs', [HEADER, ROW].map(line => line.replaceAll(',', '\t'))],
  [
    'a title with commas above semicolons',
    ['Stores, January, 2027', '', ...[HEADER, ROW].map(line => line.replaceAll(',', ';'))],
  ],
  ['empty rows', ['', HEADER, ',,,,', ROW, '', ' ']],
  [
    'other headers in another order',
    ['CLOSE_TIME, opening time ,category,Store,MALL', '21:00,10am,FOOD,Café Niño,bay city'],
  ],
])('reads a CSV file with %s', async (_description, lines) => {
  await client.importFile(lines);

  expect(await client.listRecords('stores')).toMatchObject([EXPECTED_STORE]);
});

it('reads the time cells of a workbook', async () => {
  const timeCells = [10 / 24, 21 / 24].map(value => ({ value, format: 'h:mm AM/PM' }));
  const workbook = await createWorkbook([
    HEADER.split(','),
    ['Bay City', 'Café Niño', 'Food', ...timeCells],
  ]);

  await client.importFile(workbook);

  expect(await client.listRecords('stores')).toMatchObject([EXPECTED_STORE]);
});

/** write-excel-file cannot write an error cell, so this replaces the XML of cell F2. */
async function createWorkbookWithLocation(cellXml) {
  const sheetPath = 'xl/worksheets/sheet1.xml';
  const rows = [`${HEADER},Location`, `${ROW},Level 2`].map(line => line.split(','));
  const entries = unzipSync(await createWorkbook(rows));
  const sheetXml = strFromU8(entries[sheetPath]).replace(/<c [^>]*r="F2".*?<\/c>/, cellXml);
  return Buffer.from(zipSync({ ...entries, [sheetPath]: strToU8(sheetXml) }));
}

it.each([
  ['#N/A', '<c r="F2" t="e"><f>NA()</f><v>#N/A</v></c>'],
  ['#REF!', '<c t="e" r="F2"><v>#REF!</v></c>'],
])('reports the error cell %s of a workbook', async (value, cellXml) => {
  const { errors } = await client.previewFile(await createWorkbookWithLocation(cellXml));

  expect(errors).toEqual([{ ...FORMULA_ERROR, value }]);
});

it.each(['<c r="F2"><f>A2</f></c>', '<c r="F2"><f>A2</f><v /></c>'])(
  'refuses the formula without a result in %s',
  async cellXml => {
    const { errors } = await client.previewFile(await createWorkbookWithLocation(cellXml));

    expect(errors[0].message).toContain('A formula has no saved result');
  },
);

it('accepts a formula whose result is empty text', async () => {
  const workbook = await createWorkbookWithLocation('<c r="F2" t="str"><f>""</f><v></v></c>');

  expect((await client.previewFile(workbook)).errors).toEqual([]);
});

it('reports an error value in a CSV file', async () => {
  const { errors } = await client.previewFile([`${HEADER},Location`, `${ROW},#N/A`]);

  expect(errors).toEqual([{ ...FORMULA_ERROR, value: '#N/A' }]);
});

it('finds the sheet that has the header', async () => {
  const workbook = await createWorkbook(
    [['Fill in the next sheet']],
    [HEADER.split(','), ROW.split(',')],
  );

  expect((await client.previewFile(workbook)).createCount).toBe(1);
});

it('refuses a workbook with rows on several sheets', async () => {
  const data = [HEADER.split(','), ROW.split(',')];
  const workbook = await createWorkbook(data, data);

  const { errors } = await client.previewFile(workbook);

  expect(errors[0].message).toContain('Several sheets have these columns: Sheet1, Sheet2');
});

it('numbers rows as a spreadsheet does', async () => {
  const { errors } = await client.previewFile([
    '"A title\non two lines"',
    '',
    HEADER,
    '',
    ROW.replace('Food', 'Toys'),
  ]);

  expect(errors).toMatchObject([{ rowNumber: 5, column: 'Category', value: 'Toys' }]);
});

it('names the columns that it ignores', async () => {
  const { notices } = await client.previewFile([`${HEADER},Manager`, `${ROW},Ana`]);

  expect(notices).toContain('These columns are not imported: Manager.');
});

it.each([
  [[''], null, 'No header row was found'],
  [[HEADER], null, 'There are no rows below the header'],
  [['Brand,Category', 'Hurno,Food'], 1, 'The header needs these columns too: Mall'],
  [[`${HEADER},Store`, `${ROW},Hurno`], 1, 'The columns “Brand” and “Store” mean the same'],
  [[HEADER, `${ROW},Level 2`], 2, 'This row has more cells than the header'],
  [[HEADER, ROW, 'Bay City,"Hurno,Food', ROW], 3, 'A cell starts with a quotation mark'],
])('names the fault of %j', async (lines, rowNumber, message) => {
  const { errors } = await client.previewFile(lines);

  expect(errors).toMatchObject([{ rowNumber, message: expect.stringContaining(message) }]);
});

it('refuses more than 150,000 rows', async () => {
  const { errors } = await client.previewFile(['Mall,Brand', 'a,b\n'.repeat(150_001)]);

  expect(errors[0].message).toContain('more than 150,000 rows');
});

it('reports at most 1,000 errors', async () => {
  const { errors } = await client.previewFile(['Mall,Brand', 'a,\n'.repeat(1_500)]);

  expect(errors).toHaveLength(1_000);
});

it.each([
  ['latin1.csv', 'IMPORT_NOT_UTF8', Buffer.from(ROW, 'latin1')],
  ['utf16.txt', 'IMPORT_NOT_UTF8', Buffer.from(HEADER, 'utf16le')],
  ['stores.xls', 'IMPORT_FORMAT_UNSUPPORTED', Buffer.from(HEADER)],
  ['renamed.xlsx', 'IMPORT_WORKBOOK_INVALID', Buffer.from(HEADER)],
])('refuses the upload of %s with %s', async (fileName, code, content) => {
  expect((await client.uploadFile(content, fileName)).body.code).toBe(code);
});

it('refuses the upload of a workbook that unzips to more than 150 MB', async () => {
  const archive = Buffer.from(zipSync({ 'sheet.xml': randomBytes(200_000) }));
  const uncompressedSizeOffset = archive.indexOf('PK\x01\x02') + 24;
  archive.writeUInt32LE(151 * 1024 * 1024, uncompressedSizeOffset);

  expect((await client.uploadFile(archive)).body.code).toBe('IMPORT_WORKBOOK_TOO_LARGE');
});

it('reports a ZIP archive that is not a workbook', async () => {
  const { errors } = await client.previewFile(Buffer.from(zipSync({ 'a.txt': Buffer.from('a') })));

  expect(errors[0].message).toContain('not a readable Excel workbook');
});
