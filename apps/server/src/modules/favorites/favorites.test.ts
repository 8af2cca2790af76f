import { beforeEach, expect, it } from 'vitest';
import { createShopperClient, type TestClient } from '../../../test/clients';
import {
  createFavorite,
  createFavorites,
  createProduct,
  createStore,
  updateStore,
} from '../../../test/helpers/catalog';
import { advanceClock } from '../../../test/helpers/controls';
import { sendSimultaneously } from '../../../test/sendSimultaneously';
import { useTestServer } from '../../../test/useTestServer';
import type { StoreRow } from '../../db/schema/catalog';
import { favorites } from '../../db/schema/favorites';

useTestServer();

let client: TestClient;
let store: StoreRow;

beforeEach(async () => {
  client = await createShopperClient();
  store = await createStore();
});

it('stores a product once when it is added twice', async () => {
  const product = await createProduct(store);

  await client.put(`/favorites/${product.id}`).expect(204);
  await client.put(`/favorites/${product.id}`).expect(204);

  expect((await client.get('/favorites/ids')).body).toEqual([product.id]);
});

it("removes only the caller's favorite", async () => {
  const product = await createProduct(store);
  const otherClient = await createShopperClient();
  await createFavorite(client.user.id, product.id);
  await createFavorite(otherClient.user.id, product.id);

  await client.delete(`/favorites/${product.id}`);

  expect((await client.get('/favorites/ids')).body).toEqual([]);
  expect((await otherClient.get('/favorites/ids')).body).toEqual([product.id]);
});

it('pages from the newest favorite to the oldest', async () => {
  await createFavorite(client.user.id, (await createProduct(store, { name: 'Older' })).id);
  advanceClock({ minutes: 1 });
  await createFavorite(client.user.id, (await createProduct(store, { name: 'Newer' })).id);

  const firstPage = await client.get('/favorites').query({ limit: 1 });
  const secondPage = await client.get('/favorites').query({ cursor: firstPage.body.nextCursor });

  expect(firstPage.body.items).toMatchObject([{ name: 'Newer' }]);
  expect(secondPage.body.items).toMatchObject([{ name: 'Older' }]);
});

it('omits a favorite whose store is inactive', async () => {
  await createFavorite(client.user.id, (await createProduct(store)).id);

  await updateStore(store.id, { active: false });

  expect((await client.get('/favorites/ids')).body).toEqual([]);
});

it('returns 404 for adding an archived product', async () => {
  const product = await createProduct(store, { archivedAt: new Date() });

  expect((await client.put(`/favorites/${product.id}`)).status).toBe(404);
});

it('returns FAVORITES_FULL at 300 favorites', async () => {
  await createFavorites(client.user.id, store, 300);
  const product = await createProduct(store);

  expect((await client.put(`/favorites/${product.id}`)).body.code).toBe('FAVORITES_FULL');
});

it('stops at 300 favorites under simultaneous additions', async () => {
  await createFavorites(client.user.id, store, 299);
  const newProducts = await Promise.all(Array.from({ length: 5 }, () => createProduct(store)));

  await sendSimultaneously(
    favorites,
    newProducts.map(product => client.put(`/favorites/${product.id}`)),
  );

  expect((await client.get('/favorites/ids')).body).toHaveLength(300);
});
