import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app';
import { parseConfig } from './config';
import type { AppContext } from './context';
import { connectDatabase } from './db/database';
import { migrateDatabase } from './db/migrateDatabase';
import { exitOnStartupError } from './errors';
import { drainServer } from './http/drainServer';
import { startLiveEventServer } from './http/liveEventServer';
import { createMetricsServer } from './http/metricsServer';
import { startWorker } from './jobs/startWorker';
import { createLogger } from './logger';
import { ADMIN_DIRECTORY, MIGRATIONS_DIRECTORY } from './paths';
import { createProviders } from './providers/createProviders';

/** Longer than the 60 seconds for which load balancers commonly reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

async function runServer(): Promise<void> {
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
    adminDirectory: ADMIN_DIRECTORY,
    ...createProviders(config, logger),
  };

  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(context));
  if (config.METRICS_PORT !== undefined) {
    createMetricsServer(httpServer, db).listen(config.METRICS_PORT, config.METRICS_HOST);
  }
  const liveEventServer = await startLiveEventServer(context, httpServer);
  const worker = await startWorker(context);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  logger.info({ address: httpServer.address() }, 'server started');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  liveEventServer.stop();
  await Promise.all([drainServer(httpServer), worker.stop()]);
  await db.$client.end();
  logger.info('server stopped');
  process.exit(0);
}

await runServer().catch(exitOnStartupError);
