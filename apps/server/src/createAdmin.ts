import { recipientSchema } from '@pasyal/core/contracts/auth';
import { connectDatabase } from './db/database';
import { migrateDatabase } from './db/migrateDatabase';
import { exitOnStartupError, StartupError } from './errors';
import { createLogger } from './logger';
import { grantAdminRole } from './modules/adminRecords/roles';
import { MIGRATIONS_DIRECTORY } from './paths';

async function createAdmin(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL ?? '';
  // An unquoted "0917 123 4567" arrives as three arguments.
  const authId = recipientSchema.safeParse(process.argv.slice(2).join(' ')).data;
  if (!URL.canParse(databaseUrl) || !authId) {
    throw new StartupError(
      'Usage: DATABASE_URL=postgres://… npm run create-admin -- <email or mobile number>',
    );
  }

  const db = await connectDatabase(databaseUrl, 4, createLogger('warn'));
  await migrateDatabase(db, MIGRATIONS_DIRECTORY);
  await grantAdminRole(db, authId, new Date());
  await db.$client.end();
  console.log(`${authId} is an admin and can sign in at /admin/.`);
}

await createAdmin().catch(exitOnStartupError);
