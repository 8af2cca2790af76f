import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createProduct,
  getVariant,
  updateProduct,
  updateStore,
  updateVariant,
} from '../../../test/helpers/catalog';
import { advanceClock, runJobs } from '../../../test/helpers/controls';
import { createImportClient, createNamedStore } from '../../../test/importFixtures';
import { getTestContext } from '../../../test/testServer';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

const HEADER = 'Mall,Brand,SKU,Product,Price,Stock';
const FILE = [HEADER, 'Bay City,Hurno,A,Pizza,120,100', 'Bay City,Hurno,B,Soda,50,5'];

let client;
let store;
let pizza;

beforeEach(async () => {
  client = await createImportClient('products');
  store = await createNamedStore();
  pizza = await createProduct(store, { name: 'Pizza', variant: { sku: 'A' } });
});

async function listPrices() {
  const { items } = (await client.admin.get('/admin/products')).body;
  return items.map(product => product.priceCentavos);
}

it('changes nothing before the confirmation', async () => {
  await client.previewFile(FILE);

  expect(await listPrices()).toEqual([10_000]);
});

it('refuses to confirm a file with one bad row', async () => {
  const { id } = await client.previewFile([...FILE, 'Bay City,Hurno,C,Tea,free,5']);

  const response = await client.admin.post(`/admin/imports/${id}/confirmation`);

  expect(response.body.code).toBe('IMPORT_STATUS_CHANGED');
});

it.each([
  ['post', '/confirmation'],
  ['post', '/checks'],
  ['delete', ''],
])('refuses %s %s on a completed import', async (method, path) => {
  const { id } = await client.importFile(FILE);

  const response = await client.admin[method](`/admin/imports/${id}${path}`);

  expect(response.body.code).toBe('IMPORT_STATUS_CHANGED');
});

it('writes one audit entry for an import', async () => {
  await client.importFile(FILE);

  const { items } = (await client.admin.get('/admin/audit-entries')).body;

  expect(items).toMatchObject([
    {
      action: 'import',
      recordLabel: 'file.csv',
      changes: { rowsAdded: { to: 1 }, rowsChanged: { to: 1 } },
    },
  ]);
});

it('writes an audit entry for an export', async () => {
  await client.exportFile();

  const { items } = (await client.admin.get('/admin/audit-entries')).body;

  expect(items).toMatchObject([{ action: 'export', recordLabel: 'Products' }]);
});

it('sends a template with a byte order mark', async () => {
  const response = await client.admin.get('/admin/import-templates/loyaltyCards');

  expect(response.text).toBe('\uFEFFCard number,Name,Mobile number,Email,Points\r\n');
});

it('sends the errors as a CSV file without formulas', async () => {
  const { id } = await client.previewFile([HEADER, 'Bay City,Hurno,A,Pizza,100,=1+1']);

  const response = await client.admin.get(`/admin/imports/${id}/errors`);

  expect(response.text).toContain(`2,Stock,"'=1+1",Enter a whole number`);
});

it('deletes an import after 7 days', async () => {
  const { id } = await client.previewFile(FILE);
  advanceClock({ minutes: 7 * 24 * 60 + 1 });

  await runJobs();

  const newClient = await createImportClient('products');
  expect((await newClient.getImport(id)).code).toBe('NOT_FOUND');
});

describe('a file of several batches', () => {
  const rows = Array.from(
    { length: 1_005 },
    (_, index) => `Bay City,Hurno,S${index},Item ${index},10,1`,
  );

  it('previews its last page', async () => {
    const { id } = await client.previewFile([HEADER, ...rows]);

    const { items } = (
      await client.admin.get(`/admin/imports/${id}/changes?action=create&page=101`)
    ).body;

    expect(items.map(item => item.rowNumber)).toEqual([1_002, 1_003, 1_004, 1_005, 1_006]);
  });

  it('exports every row that it imported', async () => {
    await client.importFile([HEADER, ...rows]);

    expect((await client.previewFile(await client.exportFile())).unchangedCount).toBe(1_006);
  });

  it('rolls back the first batches when the last one conflicts', async () => {
    const { id } = await client.previewFile([HEADER, ...rows]);
    await createProduct(store, { variant: { sku: 'S1004' } });

    await client.confirmImport(id);

    expect(await listPrices()).toEqual([10_000, 10_000]);
  });
});

describe('a change after the preview', () => {
  it.each([
    ['an edited price', () => updateVariant(pizza.variant.id, { priceCentavos: 9_000 })],
    ['an archived product', () => updateProduct(pizza.id, { archivedAt: new Date() })],
    ['an archived store', () => updateStore(store.id, { archivedAt: new Date() })],
    ['a new product with one of the SKUs', () => createProduct(store, { variant: { sku: 'B' } })],
  ])('outdates the import: %s', async (_description, changeRecords) => {
    const { id } = await client.previewFile(FILE);
    await changeRecords();

    expect((await client.confirmImport(id)).status).toBe('outdated');
  });

  it('is included when the file is checked again', async () => {
    const { id } = await client.previewFile(FILE);
    await updateVariant(pizza.variant.id, { priceCentavos: 12_000 });
    await client.confirmImport(id);

    await client.admin.post(`/admin/imports/${id}/checks`);

    expect(await client.runImport(id)).toMatchObject({
      status: 'ready',
      updateCount: 0,
      unchangedCount: 1,
    });
  });
});

describe('an interruption', () => {
  /** Confirms FILE while the database refuses every variant of that price. */
  async function interruptImportAt(priceCentavos) {
    const pool = getTestContext().db.$client;
    const dropConstraint = () =>
      pool.query('alter table variants drop constraint if exists test_check');
    const { id } = await client.previewFile(FILE);
    await pool.query(
      `alter table variants add constraint test_check check (price_centavos <> ${priceCentavos})`,
    );
    onTestFinished(dropConstraint);
    await expect(client.confirmImport(id)).rejects.toThrow();
    await dropConstraint();
    return id;
  }

  it('before the commit leaves nothing', async () => {
    await interruptImportAt(5_000);

    expect(await listPrices()).toEqual([10_000]);
  });

  it.each([
    ['before', 5_000],
    ['after', 12_000],
  ])('%s the commit is completed by the next run', async (_time, priceCentavos) => {
    const id = await interruptImportAt(priceCentavos);

    await client.runImport(id);

    expect(await listPrices()).toEqual([12_000, 5_000]);
  });

  it('after the commit does not overwrite a later price edit', async () => {
    const id = await interruptImportAt(12_000);
    await updateVariant(pizza.variant.id, { priceCentavos: 30_000 });

    await client.runImport(id);

    expect((await getVariant(pizza.variant.id)).priceCentavos).toBe(30_000);
  });
});

describe('the job', () => {
  // The child process runs from the TypeScript source.
  beforeEach(() => void vi.stubEnv('NODE_OPTIONS', '--import=tsx'));
  afterEach(() => void vi.unstubAllEnvs());

  it('applies an import once when two runs overlap', async () => {
    const { id } = await client.previewFile([HEADER, 'Bay City,Hurno,A,Pizza,100,60']);
    await client.admin.post(`/admin/imports/${id}/confirmation`);

    await Promise.all([runJobs(), runJobs()]);

    expect((await getVariant(pizza.variant.id)).stock).toBe(60);
  });

  it('marks the import as failed when its process crashes', async () => {
    const { id } = (await client.uploadFile(FILE)).body;
    vi.stubEnv('NODE_OPTIONS', '--import=data:text/javascript,process.exit(3)');

    await expect(runJobs()).rejects.toThrow('ended with 3');

    expect((await client.getImport(id)).status).toBe('failed');
  });
});
