import { beforeEach, expect, it } from 'vitest';
import { createProduct, getVariant, updateVariant } from '../../../../test/helpers/catalog';
import { createImportClient, createNamedStore } from '../../../../test/importFixtures';
import { useTestServer } from '../../../../test/useTestServer';

useTestServer();

let client;
let variant;

beforeEach(async () => {
  client = await createImportClient('products');
  ({ variant } = await createProduct(await createNamedStore(), {
    variant: { sku: 'A', stock: 10 },
  }));
});

function buildFile({ price = 100, stock, exportedStock = '' }) {
  return [
    'Mall,Brand,SKU,Price,Stock,Stock when exported',
    `Bay City,Hurno,A,${price},${stock},${exportedStock}`,
  ];
}

it('does not restore units that were sold after the export', async () => {
  const lines = await client.exportFile();
  await updateVariant(variant.id, { stock: 7 });

  expect(await client.previewFile(lines)).toMatchObject({ updateCount: 0, unchangedCount: 1 });
});

it('sets a stock that was edited in the export', async () => {
  await client.importFile(buildFile({ stock: 50, exportedStock: 10 }));

  expect((await getVariant(variant.id)).stock).toBe(50);
});

it('changes nothing when it imports an edited export again', async () => {
  const file = buildFile({ stock: 50, exportedStock: 10 });
  await client.importFile(file);

  expect(await client.previewFile(file)).toMatchObject({ errors: [], unchangedCount: 1 });
});

it('refuses an edited stock that also changed after the export', async () => {
  await updateVariant(variant.id, { stock: 7 });

  const { errors } = await client.previewFile(buildFile({ stock: 50, exportedStock: 10 }));

  expect(errors).toMatchObject([
    { column: 'Stock', message: expect.stringContaining('Went from 10 to 7 after the export') },
  ]);
});

it.each([
  { importedStock: 10, expected: 7 },
  { importedStock: 50, expected: 47 },
  { importedStock: 2, expected: 0 },
])(
  'leaves $expected of an imported $importedStock when 3 are sold after the preview',
  async ({ importedStock, expected }) => {
    const preview = await client.previewFile(buildFile({ price: 120, stock: importedStock }));
    await updateVariant(variant.id, { stock: 7 });

    await client.confirmImport(preview.id);

    expect(await getVariant(variant.id)).toMatchObject({ priceCentavos: 12_000, stock: expected });
  },
);

it('does not add to a restock that staff entered after the preview', async () => {
  const preview = await client.previewFile(buildFile({ stock: 50 }));
  await updateVariant(variant.id, { stock: 50 });

  await client.confirmImport(preview.id);

  expect((await getVariant(variant.id)).stock).toBe(50);
});

it('outdates a second preview of the same file', async () => {
  const preview = await client.previewFile(buildFile({ stock: 4 }));

  await client.importFile(buildFile({ stock: 4 }));

  expect((await client.getImport(preview.id)).status).toBe('outdated');
});
