import { homeEndpoints } from '@pasyal/core/contracts/home';
import { beforeEach, expect, it } from 'vitest';
import { createShopperClient, type TestClient } from '../../../test/clients';
import {
  createBrand,
  createFavorite,
  createMall,
  createProduct,
  createStore,
  updateMall,
} from '../../../test/helpers/catalog';
import { createEvent } from '../../../test/helpers/events';
import { createNotification } from '../../../test/helpers/notifications';
import { createOrder } from '../../../test/helpers/orders';
import { createPromo } from '../../../test/helpers/promos';
import { createCoupon } from '../../../test/helpers/promotions';
import { createUser } from '../../../test/helpers/users';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

let client: TestClient;
let mallId: string;

beforeEach(async () => {
  client = await createShopperClient();
  mallId = (await createMall()).id;
});

async function getHome() {
  return (await client.get('/home').query({ mallId })).body;
}

it('returns exactly the fields of the contract', async () => {
  const store = await createStore({ mallId });
  await createProduct(store);
  await createPromo();
  await createCoupon({ brandId: store.brandId });
  await createEvent({ mallId });

  const home = await getHome();

  expect(homeEndpoints.getHome.response.parse(home)).toEqual(home);
});

it('separates banners from sale events', async () => {
  await createPromo({ kind: 'banner' });
  await createPromo({ kind: 'sale' });
  await createPromo({ kind: 'news' });

  expect(await getHome()).toMatchObject({
    banners: [{ kind: 'banner' }],
    saleEvents: [{ kind: 'sale' }],
  });
});

it('omits sold-out products from the popular ones', async () => {
  const store = await createStore({ mallId });
  await createProduct(store, { name: 'Adobo', popularity: 1 });
  await createProduct(store, { popularity: 9, variant: { stock: 0 } });

  expect((await getHome()).popularProducts).toMatchObject([{ name: 'Adobo' }]);
});

it('sorts the open restaurants by their most popular product', async () => {
  await createProduct(await createStore({ mallId, brandName: 'Araw' }), { popularity: 1 });
  await createProduct(await createStore({ mallId, brandName: 'Tala' }), { popularity: 9 });

  expect((await getHome()).openRestaurants).toMatchObject([
    { brandName: 'Tala' },
    { brandName: 'Araw' },
  ]);
});

it.each([
  { openTime: '17:00', closeTime: '01:00' },
  { category: 'grocery' },
  { active: false },
] as const)('omits a store with %o from the open restaurants', async overrides => {
  await createProduct(await createStore({ mallId, ...overrides }));

  expect((await getHome()).openRestaurants).toEqual([]);
});

it("includes the caller's active order", async () => {
  const { variant } = await createProduct(await createStore({ mallId }));
  const { id } = await createOrder({ userId: client.user.id, lines: [{ variantId: variant.id }] });

  expect((await getHome()).activeOrder).toMatchObject({ id, status: 'pending' });
});

it("counts the mall's visible stores", async () => {
  await createStore({ mallId });
  await createStore({ mallId, active: false });
  await createStore({ mallId, brandId: (await createBrand({ archivedAt: new Date() })).id });
  await createStore();

  expect((await getHome()).storeCount).toBe(1);
});

it("counts the caller's unread notifications", async () => {
  await createNotification(client.user.id);
  await createNotification(client.user.id, { readAt: new Date() });
  await createNotification((await createUser()).id);

  expect((await getHome()).unreadNotificationCount).toBe(1);
});

it("includes the caller's favorites", async () => {
  const product = await createProduct(await createStore());
  await createFavorite(client.user.id, product.id);

  expect((await getHome()).favoriteProductIds).toEqual([product.id]);
});

it('returns NOT_FOUND for an archived mall', async () => {
  await updateMall(mallId, { archivedAt: new Date() });

  expect((await getHome()).code).toBe('NOT_FOUND');
});
