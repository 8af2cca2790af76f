import type { Transaction } from '../../db/database';
import { auditEntries } from '../../db/schema/audit';

/** Records an admin's change in the transaction that makes it. Omit shoppers' personal data. */
export async function recordAuditEntry(
  tx: Transaction,
  entry: typeof auditEntries.$inferInsert,
): Promise<void> {
  await tx.insert(auditEntries).values(entry);
}
