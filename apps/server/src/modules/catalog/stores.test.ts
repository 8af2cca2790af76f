import { catalogEndpoints } from '@pasyal/core/contracts/catalog';
import { describe, expect, it } from 'vitest';
import { createSignedOutClient } from '../../../test/clients';
import { createProduct, createStore } from '../../../test/helpers/catalog';
import { setClock } from '../../../test/helpers/controls';
import { createPromo } from '../../../test/helpers/promos';
import { createCoupon } from '../../../test/helpers/promotions';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

describe('GET /stores', () => {
  async function getPage(query) {
    return (await createSignedOutClient().get('/stores').query(query).expect(200)).body;
  }

  it('pages by name through open stores before the others', async () => {
    const { mallId } = await createStore({ brandName: 'Araw', paused: true });
    await createStore({ mallId, brandName: 'Tala' });
    await createStore({ mallId, brandName: 'Buwan' });

    const firstPage = await getPage({ mallId, limit: 2 });
    const secondPage = await getPage({ mallId, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ brandName: 'Buwan' }, { brandName: 'Tala' }]);
    expect(secondPage.items).toMatchObject([{ brandName: 'Araw', state: 'paused' }]);
  });

  it.each([
    ['17:00', '01:00', '00:30', 1],
    ['17:00', '01:00', '01:00', 0],
    ['10:00', '21:00', '10:00', 1],
    ['10:00', '21:00', '21:00', 0],
    ['06:00', '06:00', '05:59', 1],
  ])(
    'counts a store open from %s to %s at %s as %i open',
    async (openTime, closeTime, time, expectedCount) => {
      const { mallId } = await createStore({ openTime, closeTime });
      setClock(`2027-01-08T${time}:00+08:00`);

      expect((await getPage({ mallId, openNow: true })).items).toHaveLength(expectedCount);
    },
  );

  it('filters by category', async () => {
    const { id, mallId } = await createStore({ category: 'services' });
    await createStore({ mallId, category: 'food' });

    expect((await getPage({ mallId, category: 'services' })).items).toMatchObject([{ id }]);
  });

  it("filters by a promo's brands", async () => {
    const { id, mallId, brandId } = await createStore();
    await createStore({ mallId });
    const promo = await createPromo({ brandIds: [brandId] });

    expect((await getPage({ mallId, promoId: promo.id })).items).toMatchObject([{ id }]);
  });

  it('omits an inactive store', async () => {
    const { mallId } = await createStore({ active: false });

    expect((await getPage({ mallId })).items).toEqual([]);
  });

  it('reports the highest discount that can still be claimed', async () => {
    const { mallId, brandId } = await createStore();
    await createCoupon({ brandId, discountPct: 10 });
    await createCoupon({ brandId, discountPct: 30 });
    await createCoupon({ brandId, discountPct: 50, totalQty: 1, claimedQty: 1 });

    expect((await getPage({ mallId })).items[0].couponPct).toBe(30);
  });
});

describe('GET /stores/:storeId', () => {
  async function getDetail({ id }) {
    return (await createSignedOutClient().get(`/stores/${id}`)).body;
  }

  it('returns exactly the fields of the contract', async () => {
    const detail = await getDetail(await createStore());

    expect(catalogEndpoints.getStore.response.parse(detail)).toEqual(detail);
  });

  it('sorts the sections by their most popular product', async () => {
    const store = await createStore();
    await createProduct(store, { section: 'Drinks', popularity: 5 });
    await createProduct(store, { section: 'Soups', popularity: 1 });
    await createProduct(store, {
      section: 'Soups',
      popularity: 9,
      imageUrls: ['/media/soup.webp'],
    });

    expect((await getDetail(store)).sections).toEqual([
      { name: 'Soups', productCount: 2, imageUrl: '/media/soup.webp' },
      { name: 'Drinks', productCount: 1, imageUrl: null },
    ]);
  });

  it('lists the deals of its own brand only', async () => {
    const store = await createStore();
    const coupon = await createCoupon({ brandId: store.brandId });
    await createCoupon({ brandName: 'Tala' });

    expect((await getDetail(store)).deals).toMatchObject([{ id: coupon.id }]);
  });

  it('returns NOT_FOUND for an inactive store', async () => {
    expect((await getDetail(await createStore({ active: false }))).code).toBe('NOT_FOUND');
  });
});
