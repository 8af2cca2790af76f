import { formatMobileNumber } from '@pasyal/core/rules/mobileNumber';
import cors from 'cors';
import express from 'express';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { PinoPretty } from 'pino-pretty';
import { createApp } from '../src/app';
import { connectDatabase } from '../src/db/database';
import { migrateDatabase } from '../src/db/migrateDatabase';
import { exitOnStartupError } from '../src/errors';
import { startLiveEventServer } from '../src/http/liveEventServer';
import { jobs } from '../src/jobs/schedule';
import { startWorker } from '../src/jobs/startWorker';
import { createLogger } from '../src/logger';
import { MIGRATIONS_DIRECTORY } from '../src/paths';
import { createDirectoryMediaStorage } from '../src/providers/MediaStorage';
import { FakePaymentGateway } from '../test/FakePaymentGateway';
import { AdjustableClock } from './AdjustableClock';
import { createControlRouter } from './controlRouter';
import { createDatabase, DEV_DATABASE_URL } from './databases';
import type { DevContext } from './DevContext';
import { FakeMessageSender } from './FakeMessageSender';
import { createPaymentPageRouter } from './paymentPage';
import { seedDemoData } from './seed/seedDemoData';
import { TEST_LOGINS } from './testLogins';

const PORT = Number(process.env.PORT ?? 3000);
// The dev controls reveal sign-in codes, so other machines get access only when HOST says so.
const HOST = process.env.HOST ?? '127.0.0.1';
const PUBLIC_URL = process.env.PUBLIC_URL ?? `http://localhost:${PORT}`;
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

async function createDevContext(): Promise<DevContext> {
  const logger = createLogger('warn', PinoPretty());
  await createDatabase(new URL(DEV_DATABASE_URL).pathname.slice(1));
  const db = await connectDatabase(DEV_DATABASE_URL, 10, logger);
  await migrateDatabase(db, MIGRATIONS_DIRECTORY);

  const clock = new AdjustableClock();
  const messageSender = new FakeMessageSender(({ to, text }) => console.log(`To ${to}: ${text}`));
  return {
    db,
    logger,
    clock,
    publicUrl: PUBLIC_URL,
    authSecret: 'dev-auth-secret',
    trustedProxyCount: 0,
    mediaStorage: createDirectoryMediaStorage(
      fileURLToPath(new URL('../.data/media', import.meta.url)),
    ),
    messageSender,
    emailSender: messageSender,
    smsSender: messageSender,
    paymentGateway: new FakePaymentGateway(PUBLIC_URL, clock),
  };
}

async function startDevServer(): Promise<void> {
  const context = await createDevContext();
  await seedDemoData(context);

  const app = express()
    .use(cors({ origin: LOOPBACK_ORIGIN, exposedHeaders: '*' }))
    .use(createPaymentPageRouter(context))
    .use('/dev', createControlRouter(context))
    .use(createApp(context));
  const httpServer = createServer(app);
  await once(httpServer.listen(PORT, HOST), 'listening');
  await startLiveEventServer(context, httpServer);
  startWorker(context, jobs);

  console.log(`API ready at ${PUBLIC_URL}`);
  console.log('Test logins (each code is printed here and shown beside the preview):');
  for (const { authId, name } of TEST_LOGINS)
    console.log(`  ${formatMobileNumber(authId).padEnd(22)}${name}`);
}

await startDevServer().catch(exitOnStartupError);
