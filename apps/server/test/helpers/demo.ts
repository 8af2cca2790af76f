import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../src/db/database';
import { malls } from '../../src/db/schema/malls';
import { users } from '../../src/db/schema/users';
import { getTestContext } from '../testServer';

/** Loads the demo seed. Only screenshots use it; tests create their own rows. */
export async function loadDemoData() {
  const { seedDemoData } = await import('../../dev/seed/seedDemoData');
  await seedDemoData(getTestContext());
}

export async function getUserByAuthId(authId: string) {
  return getOnlyRow(await getTestContext().db.select().from(users).where(eq(users.authId, authId)));
}

export async function getMallByName(name: string) {
  return getOnlyRow(await getTestContext().db.select().from(malls).where(eq(malls.name, name)));
}
