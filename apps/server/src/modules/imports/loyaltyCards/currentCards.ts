import { eq, gt, sql, type SQL } from 'drizzle-orm';
import { buildVersion } from '../../../db/buildVersion';
import type { Queryable } from '../../../db/database';
import { loyaltyCards, loyaltyEntries, type LoyaltyCardRow } from '../../../db/schema/loyalty';
import { ledgerSum } from '../../adminRecords/loyaltyCards';
import { BATCH_SIZE } from '../collections';

export type CardValues = Omit<LoyaltyCardRow, 'id'> & { points: number; exportedPoints: number };
export type CurrentCard = LoyaltyCardRow & { points: number; version: string };

const { id, cardNumber, holderName, holderPhone, holderEmail } = loyaltyCards;

/** Changes with an admin's adjustment, and not with the points that an order earns. */
export const cardVersion = buildVersion(
  holderName,
  holderPhone,
  holderEmail,
  sql`(select count(*) filter (where ${loyaltyEntries.subOrderId} is null)
    from ${loyaltyEntries} where ${eq(loyaltyEntries.cardId, id)})`,
);

/** Returns up to BATCH_SIZE cards. */
export function listCards(db: Queryable, condition: SQL): Promise<CurrentCard[]> {
  return db
    .select({
      id,
      cardNumber,
      holderName,
      holderPhone,
      holderEmail,
      points: ledgerSum,
      version: cardVersion,
    })
    .from(loyaltyCards)
    .where(condition)
    .orderBy(cardNumber)
    .limit(BATCH_SIZE);
}

export async function* exportCards(db: Queryable): AsyncGenerator<CardValues[]> {
  let lastCardNumber: string | undefined = '';
  while (lastCardNumber !== undefined) {
    const cards = await listCards(db, gt(cardNumber, lastCardNumber));
    yield cards.map(card => ({ ...card, exportedPoints: card.points }));
    lastCardNumber = cards.at(-1)?.cardNumber;
  }
}
