import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import { createApp } from './app';
import { parseConfig } from './config';
import type { AppContext } from './context';
import { connectDatabase } from './db/database';
import { migrateDatabase } from './db/migrateDatabase';
import { exitOnStartupError } from './errors';
import { startLiveEventServer } from './http/liveEventServer';
import { startWorker } from './jobs/startWorker';
import { createLogger } from './logger';
import { MIGRATIONS_DIRECTORY } from './paths';
import { createProviders } from './providers/createProviders';

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const db = await connectDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  await migrateDatabase(db, MIGRATIONS_DIRECTORY);
  const context: AppContext = {
    db,
    logger,
    clock: { now: () => new Date() },
    publicUrl: config.PUBLIC_URL,
    authSecret: config.AUTH_SECRET,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
    ...createProviders(config, logger),
  };

  const httpServer = createServer(createApp(context));
  const liveEventServer = await startLiveEventServer(context, httpServer);
  const worker = await startWorker(context);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  logger.info({ address: httpServer.address() }, 'server started');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  liveEventServer.stop();
  await Promise.all([promisify(httpServer.close.bind(httpServer))(), worker.stop()]);
  await db.$client.end();
}

await startServer().catch(exitOnStartupError);
