import { beforeEach, describe, expect, it } from 'vitest';
import { createShopperClient, createStaffClient, openLiveSocket } from '../../../test/clients';
import {
  createProduct,
  createStore,
  createVariant,
  getVariant,
} from '../../../test/helpers/catalog';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

let store;
let staff;

beforeEach(async () => {
  store = await createStore({ brandName: 'Kusina Luntian' });
  staff = await createStaffClient(store.id);
});

async function listProductNames(query = {}) {
  const response = await staff.get('/staff/variants').query(query);
  return response.body.items.map(item => item.productName);
}

describe('/staff/store', () => {
  it("returns the caller's store", async () => {
    const response = await staff.get('/staff/store');

    expect(response.body).toMatchObject({ brand: { name: 'Kusina Luntian' }, paused: false });
  });

  it('pauses the store', async () => {
    await staff.patch('/staff/store').send({ paused: true });

    expect((await staff.get('/staff/store')).body.paused).toBe(true);
  });

  it("does not pause the brand's store at another mall", async () => {
    const otherStaff = await createStaffClient((await createStore({ brandId: store.brandId })).id);

    await staff.patch('/staff/store').send({ paused: true });

    expect((await otherStaff.get('/staff/store')).body.paused).toBe(false);
  });

  it("pushes a pause to the store's other staff", async () => {
    const socket = await openLiveSocket((await createStaffClient(store.id)).token);
    await socket.readEvent();

    await staff.patch('/staff/store').send({ paused: true });

    expect(await socket.readEvent()).toEqual({ type: 'queueUpdated' });
  });

  it('returns FORBIDDEN to a shopper', async () => {
    const shopper = await createShopperClient();

    const response = await shopper.patch('/staff/store').send({ paused: true });

    expect(response.body.code).toBe('FORBIDDEN');
  });
});

describe('GET /staff/variants', () => {
  it('sorts by product name', async () => {
    await createProduct(store, { name: 'Sisig' });
    await createProduct(store, { name: 'Adobo' });

    expect(await listProductNames()).toEqual(['Adobo', 'Sisig']);
  });

  it("omits another store's variants", async () => {
    await createProduct(await createStore());

    expect(await listProductNames()).toEqual([]);
  });

  it.each([
    ['product', { archivedAt: new Date() }],
    ['variant', { variant: { archivedAt: new Date() } }],
  ])('omits an archived %s', async (_record, overrides) => {
    await createProduct(store, overrides);

    expect(await listProductNames()).toEqual([]);
  });

  it.each(['pina', 'LARGE shake', 'ps-22'])('finds a variant with q "%s"', async q => {
    await createProduct(store, { name: 'Piña shake', variant: { name: 'Large', sku: 'PS-22' } });
    await createProduct(store, { name: 'Mango shake' });

    expect(await listProductNames({ q })).toEqual(['Piña shake']);
  });

  it('returns only unavailable variants with soldOutOnly', async () => {
    await createProduct(store, { name: 'Adobo', variant: { soldOut: true } });
    await createProduct(store, { name: 'Lumpia' });
    await createProduct(store, { name: 'Sisig', variant: { stock: 0 } });

    expect(await listProductNames({ soldOutOnly: true })).toEqual(['Adobo', 'Sisig']);
  });

  it("continues a product's variants on the next page", async () => {
    const product = await createProduct(store, { variant: { name: 'Regular' } });
    await createVariant(product, { name: 'Large', sortIndex: 1 });
    const { nextCursor } = (await staff.get('/staff/variants').query({ limit: 1 })).body;

    const response = await staff.get('/staff/variants').query({ cursor: nextCursor });

    expect(response.body).toMatchObject({ items: [{ variantName: 'Large' }], nextCursor: null });
  });
});

describe('/staff/variants/:variantId', () => {
  it('returns the sale price as priceCentavos', async () => {
    const { variant } = await createProduct(store, { variant: { salePriceCentavos: 7_500 } });

    expect((await staff.get(`/staff/variants/${variant.id}`)).body.priceCentavos).toBe(7_500);
  });

  it('sets stock without clearing soldOut', async () => {
    const { variant } = await createProduct(store, { variant: { soldOut: true } });

    await staff.patch(`/staff/variants/${variant.id}`).send({ stock: 12, expectedStock: 100 });

    expect(await getVariant(variant.id)).toMatchObject({ stock: 12, soldOut: true });
  });

  it('returns STOCK_CHANGED if units were sold since expectedStock was read', async () => {
    const { variant } = await createProduct(store, { variant: { stock: 7 } });

    const response = await staff
      .patch(`/staff/variants/${variant.id}`)
      .send({ stock: 20, expectedStock: 10 });

    expect(response.body).toMatchObject({ code: 'STOCK_CHANGED', details: { stock: 7 } });
  });

  it('sets soldOut without changing stock', async () => {
    const { variant } = await createProduct(store, { variant: { stock: 7 } });

    const response = await staff.patch(`/staff/variants/${variant.id}`).send({ soldOut: true });

    expect(response.body).toMatchObject({ stock: 7, soldOut: true });
  });

  it.each([
    {},
    { stock: 5 },
    { stock: -1, expectedStock: 100 },
    { stock: 1.5, expectedStock: 100 },
    { stock: 1_000_001, expectedStock: 100 },
    { priceCentavos: 1 },
  ])('returns VALIDATION_FAILED for %j', async body => {
    const { variant } = await createProduct(store);

    const response = await staff.patch(`/staff/variants/${variant.id}`).send(body);

    expect(response.body.code).toBe('VALIDATION_FAILED');
  });

  it.each(['get', 'patch'])("returns NOT_FOUND to %s another store's variant", async method => {
    const { variant } = await createProduct(await createStore());

    const response = await staff[method](`/staff/variants/${variant.id}`).send({ soldOut: true });

    expect(response.body.code).toBe('NOT_FOUND');
  });
});
