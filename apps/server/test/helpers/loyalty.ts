import { appendCheckDigit } from '@pasyal/core/rules/loyalty';
import {
  loyaltyCards,
  loyaltyEntries,
  loyaltyLinks,
  memberOffers,
  type LoyaltyCardRow,
} from '../../src/db/schema/loyalty';
import { getNextSequenceNumber, insertRow } from '../insertRow';
import { getTestContext } from '../testServer';
import { createBrand } from './catalog';

/** Creates a card without a holder, linked to `userId` if that is given. */
export async function createLoyaltyCard({
  userId,
  ...overrides
}: Partial<LoyaltyCardRow> & { userId?: string } = {}) {
  const cardNumber = appendCheckDigit(`7${String(getNextSequenceNumber()).padStart(14, '0')}`);
  const card = await insertRow(loyaltyCards, { cardNumber, ...overrides });
  if (userId) {
    await insertRow(loyaltyLinks, {
      userId,
      cardId: card.id,
      updatedAt: getTestContext().clock.now(),
    });
  }
  return card;
}

export function createLoyaltyEntry(
  values: { cardId: string; points: number } & Partial<typeof loyaltyEntries.$inferSelect>,
) {
  return insertRow(loyaltyEntries, {
    description: 'In-store purchase',
    createdAt: getTestContext().clock.now(),
    ...values,
  });
}

export async function createMemberOffer(overrides: Partial<typeof memberOffers.$inferSelect> = {}) {
  return insertRow(memberOffers, {
    title: 'Free drink with any meal',
    validTo: new Date('2027-01-31T23:59:59.999+08:00'),
    ...overrides,
    brandId: overrides.brandId ?? (await createBrand()).id,
  });
}
