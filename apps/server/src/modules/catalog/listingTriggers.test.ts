import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createSignedOutClient } from '../../../test/clients';
import {
  createProduct,
  createStore,
  createVariant,
  updateBrand,
  updateMall,
  updateProduct,
  updateStore,
  updateVariant,
} from '../../../test/helpers/catalog';
import { getTestContext } from '../../../test/testServer';
import { useTestServer } from '../../../test/useTestServer';
import { runTransaction } from '../../db/database';
import { products, variants } from '../../db/schema/catalog';
import { productListings } from '../../db/schema/listings';

useTestServer();

const ARCHIVED = { archivedAt: new Date('2027-01-01') };

function selectListings() {
  return getTestContext().db.select().from(productListings);
}

describe.each([
  ['store is inactive', store => updateStore(store.id, { active: false })],
  ['store is archived', store => updateStore(store.id, ARCHIVED)],
  ['brand is archived', store => updateBrand(store.brandId, ARCHIVED)],
  ['mall is archived', store => updateMall(store.mallId, ARCHIVED)],
  ['product is archived', (_store, product) => updateProduct(product.id, ARCHIVED)],
  ['only variant is archived', (_store, product) => updateVariant(product.variant.id, ARCHIVED)],
])('when the %s', (_description, hideProduct) => {
  it('deletes the listing', async () => {
    const store = await createStore();

    await hideProduct(store, await createProduct(store));

    expect(await selectListings()).toEqual([]);
  });

  it('returns 404 for the product', async () => {
    const store = await createStore();
    const product = await createProduct(store);

    await hideProduct(store, product);

    expect((await createSignedOutClient().get(`/products/${product.id}`)).status).toBe(404);
  });
});

it('restores the listings of a store that is activated', async () => {
  const product = await createProduct(await createStore({ active: false }));

  await updateStore(product.storeId, { active: true });

  expect(await selectListings()).toMatchObject([{ productId: product.id }]);
});

it("follows a change of the store's category", async () => {
  const { storeId } = await createProduct(await createStore({ category: 'food' }));

  await updateStore(storeId, { category: 'grocery' });

  expect(await selectListings()).toMatchObject([{ category: 'grocery' }]);
});

it("follows a change of the brand's name", async () => {
  const store = await createStore();
  await createProduct(store);

  await updateBrand(store.brandId, { name: 'Hurno' });

  expect(await selectListings()).toMatchObject([{ brandName: 'Hurno' }]);
});

it('clears onlyVariantId when a second variant is added', async () => {
  const product = await createProduct(await createStore());

  await createVariant(product);

  expect(await selectListings()).toMatchObject([{ onlyVariantId: null }]);
});

it('follows a new sale price', async () => {
  const { variant } = await createProduct(await createStore());

  await updateVariant(variant.id, { salePriceCentavos: 500 });

  expect(await selectListings()).toMatchObject([
    { lowestPriceCentavos: 500, regularPriceCentavos: 10_000 },
  ]);
});

it('follows the deletion of the cheapest variant', async () => {
  const product = await createProduct(await createStore(), { variant: { priceCentavos: 100 } });
  await createVariant(product, { priceCentavos: 200 });

  await getTestContext().db.delete(variants).where(eq(variants.id, product.variant.id));

  expect(await selectListings()).toMatchObject([{ lowestPriceCentavos: 200 }]);
});

it('follows concurrent price changes of two variants', async () => {
  const product = await createProduct(await createStore(), { variant: { priceCentavos: 100 } });
  const secondVariant = await createVariant(product, { priceCentavos: 200 });

  await Promise.all([
    updateVariant(product.variant.id, { priceCentavos: 700 }),
    updateVariant(secondVariant.id, { priceCentavos: 800 }),
  ]);

  expect(await selectListings()).toMatchObject([{ lowestPriceCentavos: 700 }]);
});

it('leaves the product unlocked during a stock change', async () => {
  const { db } = getTestContext();
  const product = await createProduct(await createStore());

  const unlockedProducts = await runTransaction(db, async tx => {
    await tx.update(variants).set({ stock: 0, soldOut: true });
    return db.select({ id: products.id }).from(products).for('update', { skipLocked: true });
  });

  expect(unlockedProducts).toEqual([{ id: product.id }]);
});
