import { sql } from 'drizzle-orm';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { runDuringOutage } from '../../dev/databases';
import { createSignedOutClient } from '../../test/clients';
import { getTestContext } from '../../test/testServer';
import { useTestServer } from '../../test/useTestServer';
import { createPool } from './database';
import { isDatabaseUnavailable } from './isDatabaseUnavailable';

useTestServer();

function getDuringOutage(path: string) {
  return runDuringOutage(getTestContext().databaseName, () => createSignedOutClient().get(path));
}

async function startClosingServer() {
  const server = createServer(socket => socket.resume().end()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close());
  const url = `postgres://postgres@127.0.0.1:${server.address().port}/pasyal`;
  return { server, pool: createPool(url, 1, getTestContext().logger) };
}

it.each([
  ['/health', 200],
  ['/ready', 503],
  ['/malls', 503],
])('responds to %s with %i during an outage', async (path, status) => {
  expect((await getDuringOutage(path)).status).toBe(status);
});

it('is not ready while the database does not answer', async () => {
  getTestContext().db.$client.once('acquire', client => client.connection.stream.pause());

  expect((await createSignedOutClient().get('/ready')).status).toBe(503);
});

it('is ready again after an outage', async () => {
  await getDuringOutage('/ready');

  expect((await createSignedOutClient().get('/ready')).status).toBe(200);
});

it('classifies a closed socket as unavailable', async () => {
  const { pool } = await startClosingServer();

  expect(await pool.query('select 1').catch(isDatabaseUnavailable)).toBe(true);
});

it('classifies a refused connection as unavailable', async () => {
  const { server, pool } = await startClosingServer();
  await once(server.close(), 'close');

  expect(await pool.query('select 1').catch(isDatabaseUnavailable)).toBe(true);
});

it('does not classify a failed statement as unavailable', async () => {
  const query = getTestContext().db.execute(sql`select 1 / 0`);

  expect(await query.catch(isDatabaseUnavailable)).toBe(false);
});
