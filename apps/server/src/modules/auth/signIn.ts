import type { Session } from '@pasyal/core/contracts/auth';
import type { AppContext } from '../../context';
import { getOnlyRow, type Queryable } from '../../db/database';
import { users, type UserRow } from '../../db/schema/users';
import { consumeRateLimit, type RateLimit } from '../rateLimits/consumeRateLimit';
import { getProfile } from '../users/profile';
import { issueToken } from './authTokens';
import { getSignInMethod } from './codeSender';
import { consumeOneTimeCode, sendOneTimeCode } from './oneTimeCodes';

// A mall's public Wi-Fi puts many shoppers behind one IP address.
const SENDS_PER_IP: RateLimit = { name: 'codeSendsPerIp', maxCount: 300, windowSeconds: 900 };
const VERIFICATIONS_PER_IP: RateLimit = {
  name: 'codeVerificationsPerIp',
  maxCount: 900,
  windowSeconds: 900,
};

export async function findOrCreateUser(db: Queryable, authId: string, now: Date): Promise<UserRow> {
  const contact = getSignInMethod(authId) === 'email' ? { email: authId } : { phone: authId };
  const rows = await db
    .insert(users)
    .values({ authId, ...contact, createdAt: now })
    .onConflictDoUpdate({ target: users.authId, set: { authId } })
    .returning();
  return getOnlyRow(rows);
}

export async function requestSignInCode(
  context: AppContext,
  recipient: string,
  clientIp: string,
): Promise<void> {
  await consumeRateLimit(context.db, SENDS_PER_IP, clientIp);
  await sendOneTimeCode(context, { recipient, purpose: 'sign_in' });
}

/** The first successful sign-in of a recipient creates their account. */
export async function signIn(
  context: AppContext,
  { recipient, code }: { recipient: string; code: string },
  clientIp: string,
): Promise<Session> {
  const { db, clock } = context;
  await consumeRateLimit(db, VERIFICATIONS_PER_IP, clientIp);
  await consumeOneTimeCode(context, { recipient, purpose: 'sign_in' }, code);
  const user = await findOrCreateUser(db, recipient, clock.now());
  return { token: await issueToken(db, user, clock.now()), user: await getProfile(db, user.id) };
}
