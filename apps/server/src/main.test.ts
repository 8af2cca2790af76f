import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import supertest from 'supertest';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../dev/databases';

const LOG_TIMEOUT_MS = 55_000;

let databaseName: string;

beforeEach(async () => {
  databaseName = `pasyal_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(databaseName);
  return () => dropDatabase(databaseName);
});

function spawnServer(overrides = {}) {
  const child = spawn(process.execPath, ['--import=tsx', 'main.ts'], {
    cwd: import.meta.dirname,
    env: {
      DATABASE_URL: getDatabaseUrl(databaseName),
      DATABASE_POOL_SIZE: '4',
      PUBLIC_URL: 'https://api.pasyal.example',
      HOST: '127.0.0.1',
      PORT: '0',
      METRICS_PORT: '0',
      TRUSTED_PROXY_COUNT: '0',
      AUTH_SECRET: randomUUID(),
      MEDIA_DIRECTORY: tmpdir(),
      ...overrides,
    },
  });
  onTestFinished(() => child.kill('SIGKILL'));
  const lines = [];
  for (const input of [child.stdout, child.stderr])
    createInterface({ input }).on('line', line => lines.push(line));

  const waitForLine = text =>
    vi.waitUntil(() => lines.find(line => line.includes(text)), LOG_TIMEOUT_MS);
  return { child, exitCode: once(child, 'exit').then(([code]) => code), waitForLine };
}

async function startServer() {
  const server = spawnServer();
  const { address } = JSON.parse(await server.waitForLine('server started'));
  return { ...server, url: `http://127.0.0.1:${address.port}` };
}

it('starts twice at once on an empty database', async () => {
  const servers = await Promise.all([startServer(), startServer()]);

  const responses = await Promise.all(servers.map(({ url }) => supertest(url).get('/malls')));

  expect(responses.map(response => response.status)).toEqual([200, 200]);
});

it('serves no metrics on the public port', async () => {
  const { url } = await startServer();

  expect((await supertest(url).get('/metrics')).status).toBe(404);
});

it('answers a request in progress before it exits on repeated SIGTERM', async () => {
  const { url, child, exitCode, waitForLine } = await startServer();
  const pendingRequest = request(`${url}/auth/verify`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(pendingRequest, 'continue');

  child.kill('SIGTERM');
  await waitForLine('server stopping');
  child.kill('SIGTERM');
  pendingRequest.end(JSON.stringify({ recipient: 'ana@example.com', code: '000000' }));

  const [response] = await once(pendingRequest, 'response');
  expect(response.statusCode).toBe(422);
  expect(await exitCode).toBe(0);
});

it('exits with the name of MEDIA_DIRECTORY if that is not a directory', async () => {
  const { exitCode, waitForLine } = spawnServer({ MEDIA_DIRECTORY: import.meta.filename });

  expect(await waitForLine('Invalid configuration')).toContain('MEDIA_DIRECTORY');
  expect(await exitCode).toBe(1);
});
