import { beforeEach, describe, expect, it } from 'vitest';
import { createAdminClient, type TestClient } from '../../../test/clients';
import {
  createBrand,
  createProduct,
  createStore,
  createVariant,
} from '../../../test/helpers/catalog';
import { createLoyaltyCard } from '../../../test/helpers/loyalty';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

let admin: TestClient;

beforeEach(async () => {
  admin = await createAdminClient();
});

async function listNames(resource: string, query: object) {
  const { body } = await admin.get(`/admin/${resource}`).query(query);
  return body.items.map(item => item.name);
}

describe('paging', () => {
  beforeEach(async () => {
    for (const name of ['Bayo', 'Araw', 'Cusina']) await createBrand({ name });
  });

  it('sorts in descending order', async () => {
    expect(await listNames('brands', { order: 'DESC' })).toEqual(['Cusina', 'Bayo', 'Araw']);
  });

  it('returns the requested page', async () => {
    expect(await listNames('brands', { page: 2, perPage: 2 })).toEqual(['Cusina']);
  });

  it.each([
    [2, true],
    [3, false],
  ])('with perPage %i of 3 rows, sets hasNextPage to %s', async (perPage, expected) => {
    expect((await admin.get('/admin/brands').query({ perPage })).body.hasNextPage).toBe(expected);
  });

  it.each([{ sort: 'color' }, { page: 401 }, { perPage: 101 }, { q: '\0' }])(
    'refuses %j',
    async query => {
      expect((await admin.get('/admin/brands').query(query)).body.code).toBe('VALIDATION_FAILED');
    },
  );
});

it('counts the stores of a mall without the archived ones', async () => {
  const { mallId } = await createStore();
  await createStore({ mallId, archivedAt: new Date() });

  expect((await admin.get(`/admin/malls/${mallId}`)).body.storeCount).toBe(1);
});

describe('products', () => {
  it('finds a product by a SKU in any case', async () => {
    await createProduct(await createStore(), { name: 'Adobo', variant: { sku: 'KL-001' } });

    expect(await listNames('products', { q: 'kl-001' })).toEqual(['Adobo']);
  });

  it.each([
    ['ado CHICK', ['Chicken adobo']],
    ['pina', ['Piña juice']],
    ['(adobo) & !', ['Chicken adobo', 'Pork adobo']],
    [':*', []],
  ])('for q %j, finds %j', async (q, expectedNames) => {
    const store = await createStore();
    for (const name of ['Chicken adobo', 'Piña juice', 'Pork adobo'])
      await createProduct(store, { name });

    expect(await listNames('products', { q })).toEqual(expectedNames);
  });

  it('finds the product of a hidden store', async () => {
    await createProduct(await createStore({ active: false }), { name: 'Adobo' });

    expect(await listNames('products', { q: 'adobo' })).toEqual(['Adobo']);
  });

  it('filters by mall', async () => {
    const { mallId } = await createProduct(await createStore(), { name: 'Adobo' });
    await createProduct(await createStore());

    expect(await listNames('products', { mallId })).toEqual(['Adobo']);
  });

  it('filters by the sold-out flag', async () => {
    const store = await createStore();
    await createProduct(store, { name: 'Adobo', variant: { soldOut: true } });
    await createProduct(store);

    expect(await listNames('products', { soldOut: true })).toEqual(['Adobo']);
  });

  it('totals the variants', async () => {
    const product = await createProduct(await createStore(), {
      variant: { priceCentavos: 10_000, stock: 4 },
    });
    await createVariant(product, { priceCentavos: 12_000, salePriceCentavos: 9_000, stock: 3 });

    const { body } = await admin.get('/admin/products');

    expect(body.items).toMatchObject([{ variantCount: 2, priceCentavos: 9_000, stock: 7 }]);
  });
});

it('returns a middle page of loyalty cards', async () => {
  for (const holderName of ['Ana', 'Ben', 'Cora', 'Dan', 'Eli'])
    await createLoyaltyCard({ holderName });

  const { body } = await admin
    .get('/admin/loyalty-cards')
    .query({ page: 2, perPage: 2, order: 'DESC' });

  expect(body).toMatchObject({
    items: [{ holderName: 'Cora' }, { holderName: 'Ben' }],
    hasNextPage: true,
  });
});
