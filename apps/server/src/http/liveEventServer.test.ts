import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createShopperClient, createStaffClient, openLiveSocket } from '../../test/clients';
import { createStore } from '../../test/helpers/catalog';
import { getTestContext } from '../../test/testServer';
import { useTestServer } from '../../test/useTestServer';
import { publishLiveEvent } from '../modules/live/publishLiveEvent';

useTestServer();

async function connectClient(client) {
  const socket = await openLiveSocket(client.token);
  expect(await socket.readEvent()).toEqual({ type: 'connected' });
  return socket;
}

function publishOrderUpdate(audience, orderId) {
  return publishLiveEvent(getTestContext().db, [audience], { type: 'orderUpdated', orderId });
}

it('sends a shopper only their own events', async () => {
  const [shopper, otherShopper] = [await createShopperClient(), await createShopperClient()];
  const socket = await connectClient(shopper);

  await publishOrderUpdate(`user:${otherShopper.user.id}`, 'other-order');
  await publishOrderUpdate('user:other-user', 'other-order');
  await publishOrderUpdate(`user:${shopper.user.id}`, 'own-order');

  expect(await socket.readEvent()).toEqual({ type: 'orderUpdated', orderId: 'own-order' });
});

it("sends staff only their own store's events", async () => {
  const [store, otherStore] = [await createStore(), await createStore()];
  const socket = await connectClient(await createStaffClient(store.id));

  await publishOrderUpdate(`store:${otherStore.id}`, 'other-order');
  await publishOrderUpdate(`store:${store.id}`, 'own-order');

  expect((await socket.readEvent()).orderId).toBe('own-order');
});

it('closes the socket of an unknown token', async () => {
  const socket = await openLiveSocket('unknown-token');

  expect(await socket.closeCode).toBe(4401);
});

it('closes the socket when its token is revoked', async () => {
  const shopper = await createShopperClient();
  const socket = await connectClient(shopper);

  await shopper.post('/auth/logout');

  expect(await socket.closeCode).toBe(4401);
});

it('delivers events again after the listener connection is terminated', async () => {
  const shopper = await createShopperClient();
  const firstSocket = await connectClient(shopper);
  await getTestContext().db.execute(
    sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen%'`,
  );
  await firstSocket.closeCode;
  const secondSocket = await connectClient(shopper);

  await publishOrderUpdate(`user:${shopper.user.id}`, 'own-order');

  expect((await secondSocket.readEvent()).orderId).toBe('own-order');
});
