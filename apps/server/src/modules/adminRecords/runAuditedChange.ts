import type { RecordId } from '@pasyal/core/contracts/admin/records';
import type { Endpoint, InputOf } from '@pasyal/core/contracts/endpoint';
import { sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { getDatabaseError, runTransaction, type Transaction } from '../../db/database';
import { ApiError } from '../../errors';
import type { Changes } from '../audit/changes';
import { recordAuditEntry } from '../audit/recordAuditEntry';
import type { AuthenticatedUser } from '../auth/authTokens';

/** What the handler of the admin endpoint `E` receives. */
export interface AdminRequest<E extends Endpoint> {
  context: AppContext;
  user: AuthenticatedUser;
  input: InputOf<E>;
}

export interface RecordChange {
  action: string;
  recordId: string;
  changes: Changes;
}

const LOCK_TIMEOUT = '3s';
const LOCK_NOT_AVAILABLE = '55P03';

/** The request field and its message for each unique index that a form can violate. */
const UNIQUE_INDEX_ERRORS: Record<string, [field: string, message: string]> = {
  malls_name_key: ['name', 'Another mall has this name'],
  brands_name_key: ['name', 'Another brand has this name'],
  stores_mall_brand_key: ['brandId', 'This brand already has a store at that mall'],
  variants_store_sku_key: ['variants', 'Another product of this store has one of these SKUs'],
  vouchers_code_key: ['code', 'Another voucher has this code'],
  loyalty_cards_number_key: ['cardNumber', 'This card already exists'],
  parking_tickets_number_key: ['ticketNo', 'This ticket already exists'],
};

/** `message` is in the operator's words, because the form shows it beside `field`. */
export function createFieldError(field: string, message: string): ApiError {
  return new ApiError('VALIDATION_FAILED', `invalid fields: ${field}`, {
    fields: { [field]: message },
  });
}

/** Runs `applyChange` and writes the audit entry that it returns, in one transaction. */
export async function runAuditedChange(
  { context, user }: Pick<AdminRequest<Endpoint>, 'context' | 'user'>,
  resource: string,
  applyChange: (tx: Transaction, now: Date) => Promise<RecordChange & { recordLabel: string }>,
): Promise<RecordId> {
  const now = context.clock.now();
  try {
    return await runTransaction(context.db, async tx => {
      // A change that waits for an import must not keep variants locked against checkouts.
      await tx.execute(sql`select set_config('lock_timeout', ${LOCK_TIMEOUT}, true)`);
      const entry = await applyChange(tx, now);
      const isUnchanged = entry.action === 'update' && Object.keys(entry.changes).length === 0;
      if (!isUnchanged)
        await recordAuditEntry(tx, { ...entry, resource, actorId: user.id, createdAt: now });
      return { id: entry.recordId };
    });
  } catch (error) {
    const { code, constraint = '' } = getDatabaseError(error) ?? {};
    if (code === LOCK_NOT_AVAILABLE)
      throw new ApiError('RECORD_LOCKED', `a row stayed locked for more than ${LOCK_TIMEOUT}`);
    const fieldError = UNIQUE_INDEX_ERRORS[constraint];
    throw fieldError ? createFieldError(...fieldError) : error;
  }
}
