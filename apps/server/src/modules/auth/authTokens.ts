import type { Role } from '@pasyal/core/contracts/enums';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { definePreparedQuery, type Queryable } from '../../db/database';
import { authTokens } from '../../db/schema/auth';
import { users } from '../../db/schema/users';
import { generateToken, hashToken } from '../../randomCodes';
import { publishLiveEvent } from '../live/publishLiveEvent';

const TOKEN_LIFETIME_DAYS: Record<Role, number> = { shopper: 90, staff: 30, admin: 7 };

export interface AuthenticatedUser {
  id: string;
  role: Role;
  storeId: string | null;
}

export interface AuthenticatedStaff extends AuthenticatedUser {
  storeId: string;
}

const selectUserByToken = definePreparedQuery(db =>
  db
    .select({ id: users.id, role: users.role, storeId: users.storeId })
    .from(authTokens)
    .innerJoin(users, eq(users.id, authTokens.userId))
    .where(
      and(
        eq(authTokens.tokenHash, sql.placeholder('tokenHash')),
        gt(authTokens.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('select_user_by_token'),
);

export async function findUserByToken(
  { db, clock }: AppContext,
  token: string,
): Promise<AuthenticatedUser | undefined> {
  const [user] = await selectUserByToken(db).execute({
    tokenHash: hashToken(token),
    now: clock.now(),
  });
  return user;
}

export async function issueToken(
  db: Queryable,
  user: AuthenticatedUser,
  now: Date,
): Promise<string> {
  const token = generateToken();
  const expiresAt = addDays(now, TOKEN_LIFETIME_DAYS[user.role]);
  await db.insert(authTokens).values({ tokenHash: hashToken(token), userId: user.id, expiresAt });
  return token;
}

export async function revokeToken(db: Queryable, userId: string, token: string): Promise<void> {
  await db.delete(authTokens).where(eq(authTokens.tokenHash, hashToken(token)));
  await publishLiveEvent(db, [`user:${userId}`], { type: 'tokensRevoked' });
}

/** Signs the user out on every device and closes their WebSockets. */
export async function revokeAllTokens(db: Queryable, userId: string): Promise<void> {
  await db.delete(authTokens).where(eq(authTokens.userId, userId));
  await publishLiveEvent(db, [`user:${userId}`], { type: 'tokensRevoked' });
}
