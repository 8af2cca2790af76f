import type { InputOf } from '@pasyal/core/contracts/endpoint';
import type { User, userEndpoints } from '@pasyal/core/contracts/users';
import { and, eq, isNull } from 'drizzle-orm';
import { getOnlyRow, type Queryable } from '../../db/database';
import { malls } from '../../db/schema/malls';
import { users } from '../../db/schema/users';
import { getMall, serializeMall } from '../malls/malls';

export async function getProfile(db: Queryable, userId: string): Promise<User> {
  const rows = await db
    .select({ user: users, mall: malls })
    .from(users)
    .leftJoin(malls, and(eq(malls.id, users.preferredMallId), isNull(malls.archivedAt)))
    .where(eq(users.id, userId));
  const { user, mall } = getOnlyRow(rows);
  const { id, authId, name, email, phone, role, storeId } = user;
  const preferredMall = mall && serializeMall(mall);
  const deletionRequestedAt = user.deletionRequestedAt?.toISOString() ?? null;
  return { id, authId, name, email, phone, role, storeId, preferredMall, deletionRequestedAt };
}

export async function updateProfile(
  db: Queryable,
  userId: string,
  changes: InputOf<typeof userEndpoints.updateProfile>,
): Promise<User> {
  if (changes.preferredMallId) await getMall(db, changes.preferredMallId);
  if (Object.keys(changes).length > 0)
    await db.update(users).set(changes).where(eq(users.id, userId));
  return getProfile(db, userId);
}
