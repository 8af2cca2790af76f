import { LIVE_EVENTS_PATH } from '@pasyal/core/contracts/liveEvents';
import { on, once } from 'node:events';
import supertest from 'supertest';
import { WebSocket } from 'ws';
import type { UserRow } from '../src/db/schema/users';
import { createToken, createUser } from './helpers/users';
import { getTestContext } from './testServer';

export function createSignedOutClient() {
  return supertest.agent(getTestContext().publicUrl);
}

/** Returns a supertest agent that is signed in as `user`, with `user` and `token` attached. */
export async function createClient(user: UserRow) {
  const token = await createToken(user);
  return Object.assign(createSignedOutClient().auth(token, { type: 'bearer' }), { user, token });
}
export type TestClient = Awaited<ReturnType<typeof createClient>>;

export async function createShopperClient(overrides: Partial<UserRow> = {}) {
  return createClient(await createUser(overrides));
}

export async function createStaffClient(storeId: string) {
  return createClient(await createUser({ role: 'staff', storeId }));
}

export async function createAdminClient() {
  return createClient(await createUser({ role: 'admin' }));
}

/** Opens the live event WebSocket and sends `token`. A valid token's first event is `connected`. */
export async function openLiveSocket(token: string) {
  const socket = new WebSocket(getTestContext().publicUrl + LIVE_EVENTS_PATH);
  const messages = on(socket, 'message');
  const closeCode = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(token);
  return { closeCode, readEvent: async () => JSON.parse((await messages.next()).value[0]) };
}
