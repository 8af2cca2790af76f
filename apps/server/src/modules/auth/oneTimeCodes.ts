import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  CODE_RESEND_DELAY_SECONDS,
} from '@pasyal/core/contracts/auth';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { and, eq, type SQL } from 'drizzle-orm';
import { createHmac } from 'node:crypto';
import type { AppContext } from '../../context';
import { getOnlyRow, runTransaction, type Transaction } from '../../db/database';
import { oneTimeCodes, type OneTimeCodeRow } from '../../db/schema/auth';
import { ApiError } from '../../errors';
import { generateDigits } from '../../randomCodes';
import { runRateLimited, type RateLimit } from '../rateLimits/consumeRateLimit';
import { getCodeSender, type CodeTarget } from './codeSender';

const MAX_FAILED_ATTEMPTS = 5;
const LOCKOUT_MINUTES = 15;
const SENDS_PER_RECIPIENT: RateLimit = {
  name: 'codeSendsPerRecipient',
  maxCount: 10,
  windowSeconds: 3_600,
};

function hashCode(authSecret: string, { recipient, purpose }: CodeTarget, code: string): string {
  return createHmac('sha256', authSecret).update(`${purpose}:${recipient}:${code}`).digest('hex');
}

function matchTarget({ recipient, purpose }: CodeTarget): SQL | undefined {
  return and(eq(oneTimeCodes.recipient, recipient), eq(oneTimeCodes.purpose, purpose));
}

function createDelayError(
  code: 'CODE_LOCKED' | 'CODE_RESEND_TOO_SOON',
  allowedAt: Date,
  now: Date,
): ApiError {
  return new ApiError(code, `recipient is refused until ${allowedAt.toISOString()}`, {
    retryAfterSeconds: differenceInSeconds(allowedAt, now, { roundingMethod: 'ceil' }),
  });
}

/** Locks the target's row, creating it if needed, so that concurrent sends and guesses serialize. */
async function lockCodeRow(
  tx: Transaction,
  target: CodeTarget,
  now: Date,
): Promise<OneTimeCodeRow> {
  const rows = await tx
    .insert(oneTimeCodes)
    .values({ ...target, expiresAt: now, resendAllowedAt: now })
    .onConflictDoUpdate({ target: [oneTimeCodes.recipient, oneTimeCodes.purpose], set: target })
    .returning();
  const row = getOnlyRow(rows);
  if (row.lockedUntil && row.lockedUntil > now)
    throw createDelayError('CODE_LOCKED', row.lockedUntil, now);
  return row;
}

async function recordFailedAttempt(
  tx: Transaction,
  row: OneTimeCodeRow,
  now: Date,
): Promise<ApiError> {
  const failedAttemptCount = row.failedAttemptCount + 1;
  if (failedAttemptCount < MAX_FAILED_ATTEMPTS) {
    await tx.update(oneTimeCodes).set({ failedAttemptCount }).where(matchTarget(row));
    return new ApiError('CODE_INVALID', 'code is wrong or expired');
  }
  const lockedUntil = addMinutes(now, LOCKOUT_MINUTES);
  await tx
    .update(oneTimeCodes)
    .set({ failedAttemptCount: 0, codeHash: null, lockedUntil })
    .where(matchTarget(row));
  return createDelayError('CODE_LOCKED', lockedUntil, now);
}

async function replaceCode(context: AppContext, target: CodeTarget): Promise<void> {
  const { db, authSecret } = context;
  const now = context.clock.now();
  const sendCode = getCodeSender(context, target);
  const code = generateDigits(CODE_LENGTH);

  await runTransaction(db, async tx => {
    const row = await lockCodeRow(tx, target, now);
    if (row.resendAllowedAt > now)
      throw createDelayError('CODE_RESEND_TOO_SOON', row.resendAllowedAt, now);
    await tx
      .update(oneTimeCodes)
      .set({
        codeHash: hashCode(authSecret, target, code),
        expiresAt: addMinutes(now, CODE_LIFETIME_MINUTES),
        resendAllowedAt: addSeconds(now, CODE_RESEND_DELAY_SECONDS),
      })
      .where(matchTarget(target));
  });

  try {
    await sendCode(code);
  } catch (error) {
    await db.update(oneTimeCodes).set({ resendAllowedAt: now }).where(matchTarget(target));
    throw new ApiError(
      'CODE_DELIVERY_FAILED',
      'the provider did not accept the message',
      undefined,
      { cause: error },
    );
  }
}

/** Sends a new code. It voids the previous one and keeps the count of failed attempts. */
export function sendOneTimeCode(context: AppContext, target: CodeTarget): Promise<void> {
  const key = `${target.purpose}:${target.recipient}`;
  return runRateLimited(context.db, SENDS_PER_RECIPIENT, key, () => replaceCode(context, target));
}

/** Accepts `code` once. Throws CODE_INVALID, or CODE_LOCKED from the fifth wrong attempt. */
export async function consumeOneTimeCode(
  context: AppContext,
  target: CodeTarget,
  code: string,
): Promise<void> {
  const now = context.clock.now();
  // The error is returned, not thrown, so that the transaction commits the failed attempt.
  const error = await runTransaction(context.db, async tx => {
    const row = await lockCodeRow(tx, target, now);
    const isValid =
      row.expiresAt > now && row.codeHash === hashCode(context.authSecret, target, code);
    if (!isValid) return recordFailedAttempt(tx, row, now);
    await tx.delete(oneTimeCodes).where(matchTarget(target));
    return undefined;
  });
  if (error) throw error;
}
