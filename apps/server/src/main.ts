import { once } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import { createApp } from './app';
import { parseConfig } from './config';
import type { AppContext } from './context';
import { connectDatabase } from './db/database';
import { migrateDatabase } from './db/migrateDatabase';
import { exitOnStartupError, StartupError } from './errors';
import { createHttpServer } from './http/createHttpServer';
import { drainServer } from './http/drainServer';
import { startLiveEventServer } from './http/liveEventServer';
import { createMetricsServer } from './http/metricsServer';
import { jobs } from './jobs/schedule';
import { startWorker } from './jobs/startWorker';
import { createLogger } from './logger';
import { ADMIN_DIRECTORY, MIGRATIONS_DIRECTORY } from './paths';
import { createProviders } from './providers/createProviders';

/** Turns a rejection of `step` into a StartupError that names the variables to correct. */
async function checkSetting(variableNames: string, step: Promise<unknown>): Promise<void> {
  await step.catch((error: Error) => {
    throw new StartupError(`Invalid configuration. ${variableNames}: ${error.message}`);
  });
}

async function createWritableDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  await access(directory, constants.W_OK);
}

/** The listeners stay: a signal to a process group arrives twice, directly and through npm. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  await checkSetting('MEDIA_DIRECTORY', createWritableDirectory(config.MEDIA_DIRECTORY));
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

  const httpServer = createHttpServer(createApp(context));
  if (config.METRICS_PORT !== undefined) {
    const metricsServer = createMetricsServer(httpServer, db);
    metricsServer.listen(config.METRICS_PORT, config.METRICS_HOST);
    await checkSetting('METRICS_HOST or METRICS_PORT', once(metricsServer, 'listening'));
  }
  const stopSignal = waitForStopSignal();
  httpServer.listen(config.PORT, config.HOST);
  await checkSetting('HOST or PORT', once(httpServer, 'listening'));
  const liveEventServer = await startLiveEventServer(context, httpServer);
  const worker = startWorker(context, jobs);
  logger.info({ address: httpServer.address() }, 'server started');

  await stopSignal;
  logger.info('server stopping');
  liveEventServer.stop();
  await Promise.all([drainServer(httpServer), worker.stop()]);
  await db.$client.end();
  logger.info('server stopped');
  process.exit(0);
}

await runServer().catch(exitOnStartupError);
