import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { users } from '../../db/schema/users';

/** Serializes the transactions that check a per-user limit, until `tx` ends. */
export async function lockUser(tx: Transaction, userId: string): Promise<void> {
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
}
