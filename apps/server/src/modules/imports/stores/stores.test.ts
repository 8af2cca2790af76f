import { beforeEach, expect, it } from 'vitest';
import { createMall, createStore, updateStore } from '../../../../test/helpers/catalog';
import { createImportClient, createNamedStore } from '../../../../test/importFixtures';
import { useTestServer } from '../../../../test/useTestServer';

useTestServer();

const HEADER = 'Mall,Brand,Category,Opens,Closes';

let client;
let store;

beforeEach(async () => {
  client = await createImportClient('stores');
  store = await createNamedStore();
});

it('updates only the columns in the file', async () => {
  await client.importFile(['Mall,Brand,Visible', 'Bay City,hurno,No']);

  expect(await client.listRecords('stores')).toMatchObject([
    { id: store.id, active: false, location: 'Level 2', brand: { name: 'Hurno' } },
  ]);
});

it('creates one brand for its stores in several malls', async () => {
  await createMall({ name: 'North' });

  await client.importFile([HEADER, 'Bay City,Lola’s,Food,10am,9pm', "North,LOLA'S,Food,10am,9pm"]);

  expect(await client.listRecords('brands')).toMatchObject([
    { name: 'Hurno' },
    { name: 'Lola’s', storeCount: 2 },
  ]);
});

it('announces new brands in the preview', async () => {
  const { notices } = await client.previewFile([HEADER, 'Bay City,Hurnno,Food,10am,9pm']);

  expect(notices).toEqual(['This also adds 1 new brand: Hurnno.']);
});

it.each([
  ['Nowhere,Takbo,Food,10am,9pm', 'Mall', 'No mall has this name'],
  ['Bay City,,Food,10am,9pm', 'Brand', 'Required'],
  [`Bay City,${'a'.repeat(81)},Food,10am,9pm`, 'Brand', 'Use 80 characters or fewer'],
  ['Bay City,Takbo,,10am,9pm', 'Category', 'Required'],
  ['Bay City,Takbo,Food,10:00,9:00', 'Closes', 'morning or evening'],
])('refuses the row %s', async (row, column, message) => {
  const { errors } = await client.previewFile([HEADER, row]);

  expect(errors).toMatchObject([
    { rowNumber: 2, column, message: expect.stringContaining(message) },
  ]);
});

it('refuses a store that is listed twice', async () => {
  const { errors } = await client.previewFile(['Mall,Brand', 'Bay City,Hurno', 'bay city,HURNO']);

  expect(errors).toMatchObject([
    { rowNumber: 3, message: 'Already in row 2. Keep one of the two rows' },
  ]);
});

it('changes nothing when it imports an export', async () => {
  await createStore({
    brandName: '@Home',
    location: '-1, "Annex"',
    openTime: '17:00',
    closeTime: '10:00',
    active: false,
  });

  const preview = await client.previewFile(await client.exportFile());

  expect(preview).toMatchObject({
    errors: [],
    notices: [],
    createCount: 0,
    updateCount: 0,
    unchangedCount: 2,
  });
});

it('is outdated by an edit after the preview', async () => {
  const preview = await client.previewFile(['Mall,Brand,Visible', 'Bay City,Hurno,No']);
  await updateStore(store.id, { location: 'Level 3' });

  expect((await client.confirmImport(preview.id)).status).toBe('outdated');
});
