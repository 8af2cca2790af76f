import { connectDatabase } from './db/database';
import { createLogger } from './logger';
import { processImport } from './modules/imports/processImport';

// The entry point of the child process that modules/imports/jobs.ts starts for one import.

/** The import's transaction and its progress reports, or later two concurrent batches. */
const POOL_SIZE = 2;

const { DATABASE_URL = '', IMPORT_ID = '' } = process.env;
const logger = createLogger('warn');

// The parent holds the lock that makes this the only import in progress.
process.once('disconnect', () => process.exit(1));

try {
  const db = await connectDatabase(DATABASE_URL, POOL_SIZE, logger);
  await processImport(db, IMPORT_ID, new Date(process.env.IMPORT_TIME ?? ''));
  await db.$client.end();
  process.exit(0);
} catch (error) {
  logger.error({ error, importId: IMPORT_ID }, 'import failed');
  process.exit(1);
}
