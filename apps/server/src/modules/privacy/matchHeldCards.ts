import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import { queryBuilder } from '../../db/database';
import { loyaltyCards, loyaltyLinks } from '../../db/schema/loyalty';
import type { UserRow } from '../../db/schema/users';

const { holderPhone, holderEmail } = loyaltyCards;

/**
 * Matches the loyalty cards whose holder is `user`: those that name the user's verified contact,
 * and the linked card unless it names only another person's.
 */
export function matchHeldCards(user: UserRow): SQL | undefined {
  const linkedCardId = queryBuilder
    .select({ id: loyaltyLinks.cardId })
    .from(loyaltyLinks)
    .where(eq(loyaltyLinks.userId, user.id));
  const hasNoContact = and(isNull(holderPhone), isNull(holderEmail));
  return or(
    eq(holderPhone, user.authId),
    eq(holderEmail, user.authId),
    // Under `or`, a subquery uses the index with `=`, but not with `in`.
    and(eq(loyaltyCards.id, linkedCardId), or(hasNoContact, sql`${holderPhone} = ${user.phone}`)),
  );
}
