import { beforeEach, expect, it } from 'vitest';
import { createSignedOutClient } from '../../../test/clients';
import {
  createBrand,
  createProduct,
  createStore,
  updateBrand,
  updateProduct,
} from '../../../test/helpers/catalog';
import { runJobs } from '../../../test/helpers/controls';
import { useTestServer } from '../../../test/useTestServer';
import type { StoreRow } from '../../db/schema/catalog';

useTestServer();

let store: StoreRow;

beforeEach(async () => {
  store = await createStore({ brandName: 'Kusina Luntian' });
});

async function searchCatalog(query: string, filters = {}) {
  const request = createSignedOutClient().get('/search');
  return (await request.query({ query, mallId: store.mallId, ...filters }).expect(200)).body;
}

async function searchNames(query: string, filters = {}) {
  return (await searchCatalog(query, filters)).items.map(product => product.name);
}

it.each([
  ['pina', 'Piña shake'],
  ['PIÑA', 'Pina shake'],
  ['pin\u0303a', 'Piña shake'],
  ['chiken', 'Chicken inasal'],
  ['latpop', 'Tala laptop'],
  ['inasal chicken', 'Chicken inasal'],
  ['chi ina', 'Chicken inasal'],
  ['kare kare', 'Kare-kare'],
  ['lolas', 'Lola’s adobo'],
  ['luntian adobo', 'Adobo'],
  ['"adobo" & 🍗:*', 'Adobo'],
])('matches the query %s to the product %s', async (query, name) => {
  await createProduct(store, { name });
  await createProduct(store, { name: 'Halo-halo' });

  expect(await searchNames(query)).toEqual([name]);
});

it.each(['%', '_', "'", '"', '&', ':*', '\\', '!(', '🍗', 'zzzzzz', 'ﬃ'.repeat(100)])(
  'returns no results for %s',
  async query => {
    await createProduct(store);

    expect(await searchCatalog(query)).toEqual({
      items: [],
      nextCursor: null,
      stores: [],
      correctedQuery: null,
    });
  },
);

it('lists all products for an empty query', async () => {
  await createProduct(store, { name: 'Adobo' });

  expect(await searchNames(' ')).toEqual(['Adobo']);
});

it.each([
  ['chiken inasal', 'chicken inasal'],
  ['chick', null],
])('reports the correction of %s as %s', async (query, expectedCorrection) => {
  await createProduct(store, { name: 'Chicken inasal' });

  expect((await searchCatalog(query)).correctedQuery).toBe(expectedCorrection);
});

it('pages through name matches before section matches', async () => {
  await createProduct(store, { name: 'Inasal', section: 'Chicken', popularity: 9 });
  await createProduct(store, { name: 'Fried chicken', popularity: 1 });

  const { items, nextCursor } = await searchCatalog('chicken', { limit: 1 });

  expect(items).toMatchObject([{ name: 'Fried chicken' }]);
  expect(await searchNames('chicken', { cursor: nextCursor })).toEqual(['Inasal']);
});

it('sorts matches by price', async () => {
  await createProduct(store, {
    name: 'Pork adobo',
    popularity: 9,
    variant: { priceCentavos: 200 },
  });
  await createProduct(store, { name: 'Squid adobo', variant: { priceCentavos: 100 } });

  expect(await searchNames('adobo', { sort: 'priceAsc' })).toEqual(['Squid adobo', 'Pork adobo']);
});

it('omits the products of other malls', async () => {
  await createProduct(await createStore(), { name: 'Adobo' });

  expect(await searchNames('adobo')).toEqual([]);
});

it('searches within one store', async () => {
  await createProduct(store, { name: 'Pork adobo' });
  await createProduct(await createStore({ mallId: store.mallId }), { name: 'Squid adobo' });

  expect(await searchNames('adobo', { mallId: undefined, storeId: store.id })).toEqual([
    'Pork adobo',
  ]);
});

it.each(['tambayan', 'tambyan', 'milk tea'])('matches the query %s to a store', async query => {
  const brand = await createBrand({ name: 'Tsaa Tambayan', tagline: 'Milk tea' });
  await createStore({ mallId: store.mallId, brandId: brand.id });

  expect((await searchCatalog(query)).stores).toMatchObject([{ brandName: 'Tsaa Tambayan' }]);
});

it('finds a product by the new name of its brand', async () => {
  await createProduct(store, { name: 'Adobo' });

  await updateBrand(store.brandId, { name: 'Hapag' });

  expect(await searchNames('hapag')).toEqual(['Adobo']);
});

it('corrects a word once the daily job has found it unused', async () => {
  const product = await createProduct(store, { name: 'Chiken' });
  await updateProduct(product.id, { name: 'Chicken' });

  await runJobs();

  expect(await searchNames('chiken')).toEqual(['Chicken']);
});
