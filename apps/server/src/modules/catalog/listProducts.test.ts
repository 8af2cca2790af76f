import { describe, expect, it } from 'vitest';
import { createSignedOutClient } from '../../../test/clients';
import {
  createInstallmentPlan,
  createProduct,
  createStore,
  createVariant,
} from '../../../test/helpers/catalog';
import { createPromo } from '../../../test/helpers/promos';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

const CLOSED_AT_NOON = { openTime: '17:00', closeTime: '01:00' };

async function getPage(query) {
  return (await createSignedOutClient().get('/products').query(query).expect(200)).body;
}

async function listNames(query) {
  return (await getPage(query)).items.map(product => product.name);
}

async function listNamesOfAllPages(query, cursor?: string) {
  const { items, nextCursor } = await getPage({ ...query, cursor });
  const names = items.map(product => product.name);
  return nextCursor ? [names, ...(await listNamesOfAllPages(query, nextCursor))] : [names];
}

describe('sorting', () => {
  it('pages by popularity through open stores before closed ones', async () => {
    const openStore = await createStore();
    const closedStore = await createStore({ mallId: openStore.mallId, ...CLOSED_AT_NOON });
    await createProduct(openStore, { name: 'Lugaw', popularity: 1 });
    await createProduct(openStore, { name: 'Adobo', popularity: 3 });
    await createProduct(openStore, { name: 'Sisig', popularity: 2 });
    await createProduct(closedStore, { name: 'Isaw', popularity: 9 });
    await createProduct(closedStore, { name: 'Liempo', popularity: 8 });

    expect(await listNamesOfAllPages({ mallId: openStore.mallId, limit: 2 })).toEqual([
      ['Adobo', 'Sisig'],
      ['Lugaw', 'Isaw'],
      ['Liempo'],
    ]);
  });

  it('returns each product of equal popularity once', async () => {
    const store = await createStore();
    for (const name of ['Adobo', 'Lugaw', 'Sisig']) await createProduct(store, { name });

    const pages = await listNamesOfAllPages({ storeId: store.id, limit: 1 });

    expect(pages.flat().sort()).toEqual(['Adobo', 'Lugaw', 'Sisig']);
  });

  it.each([
    ['priceAsc', [['Sisig', 'Lugaw'], ['Adobo']]],
    ['priceDesc', [['Adobo', 'Lugaw'], ['Sisig']]],
  ])('sorts %s by the price after any sale', async (sort, expectedPages) => {
    const store = await createStore();
    await createProduct(store, { name: 'Adobo', variant: { priceCentavos: 300 } });
    await createProduct(store, { name: 'Lugaw', variant: { priceCentavos: 200 } });
    await createProduct(store, {
      name: 'Sisig',
      variant: { priceCentavos: 900, salePriceCentavos: 100 },
    });

    expect(await listNamesOfAllPages({ mallId: store.mallId, sort, limit: 2 })).toEqual(
      expectedPages,
    );
  });
});

describe('filters', () => {
  it.each([
    [{ category: 'grocery' }],
    [{ section: 'Fruit' }],
    [{ onSale: true }],
    [{ sameDay: true }],
    [{ openNow: true }],
  ])('applies %o', async filter => {
    const grocery = await createStore({ category: 'grocery' });
    const restaurant = await createStore({ mallId: grocery.mallId, paused: true });
    await createProduct(grocery, {
      name: 'Mango',
      section: 'Fruit',
      variant: { salePriceCentavos: 1 },
    });
    await createProduct(restaurant, { sameDayEligible: false });

    expect(await listNames({ mallId: grocery.mallId, ...filter })).toEqual(['Mango']);
  });

  it('ignores a false flag', async () => {
    const { mallId } = await createProduct(await createStore(), {
      name: 'Mango',
      variant: { salePriceCentavos: 1 },
    });

    expect(await listNames({ mallId, onSale: false })).toEqual(['Mango']);
  });

  it('omits the products of other malls', async () => {
    const { mallId } = await createProduct(await createStore(), { name: 'Adobo' });
    await createProduct(await createStore());

    expect(await listNames({ mallId })).toEqual(['Adobo']);
  });

  it("selects the products of a promo's brands", async () => {
    const store = await createStore();
    await createProduct(store, { name: 'Adobo' });
    await createProduct(await createStore({ mallId: store.mallId }));
    const promo = await createPromo({ brandIds: [store.brandId] });

    expect(await listNames({ mallId: store.mallId, promoId: promo.id })).toEqual(['Adobo']);
  });

  it('requires mallId or storeId', async () => {
    const response = await createSignedOutClient().get('/products');

    expect(response.body.code).toBe('VALIDATION_FAILED');
  });
});

describe('summary', () => {
  async function getSummary({ storeId }) {
    return (await getPage({ storeId })).items[0];
  }

  it.each([
    ['storeId', 120],
    ['mallId', 0],
  ])('in a list by %s has %i characters of the description', async (field, expectedLength) => {
    const product = await createProduct(await createStore(), { description: 'x'.repeat(200) });

    const { items } = await getPage({ [field]: product[field] });

    expect(items[0].description).toHaveLength(expectedLength);
  });

  it('has the ID of the only variant', async () => {
    const product = await createProduct(await createStore());

    expect((await getSummary(product)).variantId).toBe(product.variant.id);
  });

  it('has no variantId when there is a choice', async () => {
    const product = await createProduct(await createStore());
    await createVariant(product);

    expect((await getSummary(product)).variantId).toBeNull();
  });

  it('has the prices of the cheapest variant', async () => {
    const product = await createProduct(await createStore(), { variant: { priceCentavos: 500 } });
    await createVariant(product, { priceCentavos: 900, salePriceCentavos: 400 });

    expect(await getSummary(product)).toMatchObject({ priceCentavos: 900, salePriceCentavos: 400 });
  });

  it('sums the stock of the variants that can be ordered', async () => {
    const product = await createProduct(await createStore(), { variant: { stock: 3 } });
    await createVariant(product, { stock: 4 });
    await createVariant(product, { stock: 50, soldOut: true });
    await createVariant(product, { stock: 60, archivedAt: new Date() });

    expect((await getSummary(product)).stock).toBe(7);
  });

  it.each([
    ['gadgets', { months: 12, interestPct: 0, monthlyCentavos: 250_000 }],
    ['fashion', null],
  ] as const)('in a %s store has the installment %o', async (category, expectedInstallment) => {
    const plans = [
      await createInstallmentPlan({ months: 3 }),
      await createInstallmentPlan({ months: 12 }),
    ];
    const product = await createProduct(await createStore({ category }), {
      installmentPlanIds: plans.map(plan => plan.id),
      variant: { priceCentavos: 3_000_000 },
    });

    expect((await getSummary(product)).installment).toEqual(expectedInstallment);
  });
});

it('serves more query shapes than it keeps prepared', async () => {
  const store = await createStore();
  await createProduct(store, { name: 'Adobo' });

  for (let limit = 1; limit <= 40; limit++) {
    expect(await listNames({ storeId: store.id, sort: 'priceAsc', limit })).toEqual(['Adobo']);
    expect(await listNames({ storeId: store.id, sort: 'priceDesc', limit })).toEqual(['Adobo']);
  }
});
