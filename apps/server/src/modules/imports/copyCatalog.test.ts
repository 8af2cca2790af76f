import { beforeEach, expect, it } from 'vitest';
import { createProduct, createStore, createVariant } from '../../../test/helpers/catalog';
import { createImportClient, createNamedStore } from '../../../test/importFixtures';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

let client;
let source;
let target;

beforeEach(async () => {
  client = await createImportClient('products');
  source = await createNamedStore();
  target = await createStore({ brandId: source.brandId });
});

function requestCopy(overrides = {}) {
  return client.admin
    .post(`/admin/stores/${source.id}/catalog-copies`)
    .send({ targetStoreIds: [target.id], copiesStock: false, ...overrides });
}

/** Returns the target store's products after the copy. */
async function copyCatalog(overrides = {}) {
  const { id } = (await requestCopy(overrides).expect(200)).body;
  await client.runImport(id);
  await client.confirmImport(id);
  return client.listRecords('products', { storeId: target.id });
}

it('copies a product with its variants and photos', async () => {
  const imageUrls = [`/media/${'a'.repeat(32)}.webp`];
  const product = await createProduct(source, {
    name: 'Pizza',
    imageUrls,
    variant: { name: 'Small' },
  });
  await createVariant(product, { name: 'Large', priceCentavos: 20_000, sortIndex: 1 });

  expect(await copyCatalog()).toMatchObject([
    {
      name: 'Pizza',
      imageUrls,
      variants: [{ name: 'Small' }, { name: 'Large', priceCentavos: 20_000 }],
    },
  ]);
});

it.each([
  [false, 0],
  [true, 100],
])('with copiesStock %s, starts a new SKU with stock %i', async (copiesStock, stock) => {
  await createProduct(source);

  expect(await copyCatalog({ copiesStock })).toMatchObject([{ variants: [{ stock }] }]);
});

it('updates a SKU that the other store has, except for its stock', async () => {
  await createProduct(source, { variant: { sku: 'A', priceCentavos: 15_000 } });
  await createProduct(target, { variant: { sku: 'A', stock: 3 } });

  expect(await copyCatalog({ copiesStock: true })).toMatchObject([
    { variants: [{ priceCentavos: 15_000, stock: 3 }] },
  ]);
});

it('keeps a product that only the other store has', async () => {
  await createProduct(source, { name: 'Pizza' });
  await createProduct(target, { name: 'Soda' });

  expect(await copyCatalog()).toMatchObject([{ name: 'Pizza' }, { name: 'Soda' }]);
});

it('refuses a store of another brand', async () => {
  const response = await requestCopy({ targetStoreIds: [(await createStore()).id] });

  expect(response.body.details.fields).toEqual({
    targetStoreIds: 'Choose other stores of the same brand',
  });
});

it('refuses a store without products', async () => {
  expect((await requestCopy()).body.code).toBe('CATALOG_EMPTY');
});
