import cors from 'cors';
import express from 'express';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../dev/databases';
import { FakeMessageSender } from '../dev/FakeMessageSender';
import { createPaymentPageRouter } from '../dev/paymentPage';
import { createApp } from '../src/app';
import type { AppContext } from '../src/context';
import { connectDatabase } from '../src/db/database';
import { migrateDatabase } from '../src/db/migrateDatabase';
import { startLiveEventServer } from '../src/http/liveEventServer';
import { createLogger } from '../src/logger';
import { MIGRATIONS_DIRECTORY } from '../src/paths';
import { createDirectoryMediaStorage } from '../src/providers/MediaStorage';
import { FakeClock } from './FakeClock';
import { FakePaymentGateway } from './FakePaymentGateway';

interface TestContext extends AppContext {
  clock: FakeClock;
  paymentGateway: FakePaymentGateway;
  messageSender: FakeMessageSender;
  logLines: string[];
  databaseName: string;
}

let testContext: TestContext;

/** Returns the context of the server that this process started. */
export function getTestContext() {
  return testContext;
}

function createFakes(publicUrl: string) {
  const clock = new FakeClock();
  const messageSender = new FakeMessageSender();
  const paymentGateway = new FakePaymentGateway(publicUrl, clock);
  return {
    clock,
    messageSender,
    emailSender: messageSender,
    smsSender: messageSender,
    paymentGateway,
  };
}

/** Starts the real app on a free port and a database of its own. Returns the stop function. */
export async function startTestServer() {
  const databaseName = `pasyal_test_${randomUUID().replaceAll('-', '')}`;
  const logLines: string[] = [];
  const logger = createLogger('info', { write: line => logLines.push(line) });
  await createDatabase(databaseName);
  const db = await connectDatabase(getDatabaseUrl(databaseName), 8, logger);
  await migrateDatabase(db, MIGRATIONS_DIRECTORY);
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'pasyal-media-'));

  const httpServer = createServer({ keepAliveTimeout: 120_000 }).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const publicUrl = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  testContext = {
    db,
    logger,
    logLines,
    databaseName,
    publicUrl,
    authSecret: 'test-auth-secret',
    trustedProxyCount: 0,
    adminDirectory: join(import.meta.dirname, '../../../e2e/dist/admin'),
    mediaStorage: createDirectoryMediaStorage(mediaDirectory),
    ...createFakes(publicUrl),
  };
  httpServer.on(
    'request',
    express().use(
      cors({ exposedHeaders: '*' }),
      createPaymentPageRouter(testContext),
      createApp(testContext),
    ),
  );
  const liveEventServer = await startLiveEventServer(testContext, httpServer);

  return async () => {
    liveEventServer.stop();
    httpServer.close().closeAllConnections();
    await db.$client.end();
    await dropDatabase(databaseName);
    await rm(mediaDirectory, { recursive: true });
  };
}

export async function listTableNames() {
  const { rows } = await testContext.db.$client.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  return rows.map(row => row.tablename);
}

export async function deleteAllRows() {
  // Foreign keys are checked at the end of the statement. This is much faster than `truncate`.
  const deletions = (await listTableNames()).map(
    name => `"deleted_${name}" as (delete from "${name}")`,
  );
  await testContext.db.$client.query(`with ${deletions.join(', ')} select`);
}

/** Deletes every row and replaces the fakes, so that no test depends on another. */
export async function resetTestServer() {
  const { logLines, publicUrl } = testContext;
  await deleteAllRows();
  Object.assign(testContext, createFakes(publicUrl));
  logLines.length = 0;
}

/** Returns the error-level log lines, which hold the cause of each 5xx response. */
export function getLoggedErrors() {
  return testContext.logLines.filter(line => JSON.parse(line).level >= 50);
}
