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
import { advanceClock } from '../../../test/helpers/controls';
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

it('has popular products after the 20 most popular have sold out', async () => {
  const store = await createStore({ mallId });
  await createProduct(store, { name: 'Adobo', popularity: 1 });
  for (let index = 0; index < 20; index++)
    await createProduct(store, { popularity: 9, variant: { stock: 0 } });

  expect((await getHome()).popularProducts).toMatchObject([{ name: 'Adobo' }]);
});

it('sorts the open restaurants by popularity', async () => {
  await createProduct(await createStore({ mallId, brandName: 'Araw', popularity: 1 }));
  await createProduct(await createStore({ mallId, brandName: 'Tala', popularity: 9 }));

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

it('sorts the deals by their discount', async () => {
  await createCoupon({ discountPct: 10 });
  await createCoupon({ discountPct: 50 });

  expect((await getHome()).deals).toMatchObject([{ discountPct: 50 }, { discountPct: 10 }]);
});

it('returns timestamps in UTC', async () => {
  await createEvent({ mallId, startsAt: new Date('2027-01-16T15:00:00.250+08:00') });

  expect((await getHome()).events[0].startsAt).toBe('2027-01-16T07:00:00.250Z');
});

it("includes the caller's newest active order", async () => {
  const { variant } = await createProduct(
    await createStore({ mallId, brandName: 'Kusina Luntian' }),
  );
  for (const status of ['ready', 'accepted', 'completed'] as const) {
    await createOrder({ userId: client.user.id, lines: [{ variantId: variant.id }], status });
    advanceClock({ minutes: 1 });
  }

  expect((await getHome()).activeOrder).toMatchObject({
    status: 'accepted',
    brandNames: ['Kusina Luntian'],
  });
});

it('has no active order when every order is finished', async () => {
  const { variant } = await createProduct(await createStore({ mallId }));
  await createOrder({
    userId: client.user.id,
    lines: [{ variantId: variant.id }],
    status: 'cancelled',
  });

  expect((await getHome()).activeOrder).toBeNull();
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
  await client.post('/notifications/read').send({});
  await createNotification(client.user.id);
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
