import type { Page, PageRequest } from '@pasyal/core/contracts/fields';
import type { LoyaltyEntry, LoyaltySummary, MemberOffer } from '@pasyal/core/contracts/loyalty';
import { and, count, desc, eq, gte, isNull, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { getOnlyRow, type Queryable } from '../../db/database';
import { createPage, matchLaterThanCursor, matchOlderThanCursor } from '../../db/pagination';
import { brandColumns, brands } from '../../db/schema/catalog';
import { loyaltyCards, loyaltyEntries, loyaltyLinks, memberOffers } from '../../db/schema/loyalty';
import { ApiError } from '../../errors';

/** Requires a join of `brands`. */
function matchCurrentOffers(now: Date): SQL | undefined {
  return and(gte(memberOffers.validTo, now), isNull(brands.archivedAt));
}

async function getLinkedCardId(db: Queryable, userId: string): Promise<string> {
  const [link] = await db.select().from(loyaltyLinks).where(eq(loyaltyLinks.userId, userId));
  if (!link) throw new ApiError('LOYALTY_LINK_REQUIRED', `userId ${userId} has no linked card`);
  return link.cardId;
}

export async function getLoyaltySummary(
  { db, clock }: AppContext,
  userId: string,
): Promise<LoyaltySummary> {
  const [card] = await db
    .select({
      cardNumber: loyaltyCards.cardNumber,
      holderName: loyaltyCards.holderName,
      pointsBalance: sql<number>`coalesce(sum(${loyaltyEntries.points}), 0)`,
    })
    .from(loyaltyLinks)
    .innerJoin(loyaltyCards, eq(loyaltyCards.id, loyaltyLinks.cardId))
    .leftJoin(loyaltyEntries, eq(loyaltyEntries.cardId, loyaltyCards.id))
    .where(eq(loyaltyLinks.userId, userId))
    .groupBy(loyaltyCards.id);
  const { offerCount } = getOnlyRow(
    await db
      .select({ offerCount: count() })
      .from(memberOffers)
      .innerJoin(brands, eq(brands.id, memberOffers.brandId))
      .where(matchCurrentOffers(clock.now())),
  );
  return { card: card ?? null, offerCount };
}

export async function listLoyaltyEntries(
  db: Queryable,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<LoyaltyEntry>> {
  const cardId = await getLinkedCardId(db, userId);
  const { id, points, description, createdAt } = loyaltyEntries;
  const rows = await db
    .select({ id, points, description, createdAt })
    .from(loyaltyEntries)
    .where(and(eq(loyaltyEntries.cardId, cardId), matchOlderThanCursor(cursor, createdAt, id)))
    .orderBy(desc(createdAt), desc(id))
    .limit(limit + 1);
  const entries = rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return createPage(entries, limit, entry => [entry.createdAt, entry.id]);
}

/** Throws LOYALTY_LINK_REQUIRED unless the user has a linked card. */
export async function listMemberOffers(
  { db, clock }: AppContext,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<MemberOffer>> {
  await getLinkedCardId(db, userId);
  const { id, title, terms, validTo } = memberOffers;
  const rows = await db
    .select({ id, brand: brandColumns, title, terms, validTo })
    .from(memberOffers)
    .innerJoin(brands, eq(brands.id, memberOffers.brandId))
    .where(and(matchCurrentOffers(clock.now()), matchLaterThanCursor(cursor, validTo, id)))
    .orderBy(validTo, id)
    .limit(limit + 1);
  const offers = rows.map(row => ({ ...row, validTo: row.validTo.toISOString() }));
  return createPage(offers, limit, offer => [offer.validTo, offer.id]);
}
