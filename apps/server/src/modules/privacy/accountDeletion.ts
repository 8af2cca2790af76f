import type { User } from '@pasyal/core/contracts/users';
import { and, eq, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { runTransaction, type Queryable } from '../../db/database';
import { users } from '../../db/schema/users';
import { ApiError } from '../../errors';
import { revokeAllTokens, type AuthenticatedUser } from '../auth/authTokens';
import { getProfile } from '../users/profile';

/** A repeated request keeps the first one's date. */
export async function requestDeletion(
  { db, clock }: AppContext,
  user: AuthenticatedUser,
): Promise<void> {
  if (user.role !== 'shopper')
    throw new ApiError('ACCOUNT_HAS_ROLE', `userId ${user.id} has role ${user.role}`);
  await runTransaction(db, async tx => {
    await tx
      .update(users)
      .set({ deletionRequestedAt: clock.now() })
      .where(and(eq(users.id, user.id), isNull(users.deletionRequestedAt)));
    await revokeAllTokens(tx, user.id);
  });
}

export async function cancelDeletion(db: Queryable, userId: string): Promise<User> {
  await db
    .update(users)
    .set({ deletionRequestedAt: null })
    .where(and(eq(users.id, userId), isNull(users.anonymizedAt)));
  return getProfile(db, userId);
}
