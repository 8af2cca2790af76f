import type { LinkResult } from '@pasyal/core/contracts/loyalty';
import { eq, or } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { getOnlyRow, type Database, type Queryable } from '../../db/database';
import { loyaltyCards, loyaltyLinks, type LoyaltyCardRow } from '../../db/schema/loyalty';
import { users } from '../../db/schema/users';
import { ApiError } from '../../errors';
import { getSignInMethod, listSignInMethods, type CodeTarget } from '../auth/codeSender';
import { consumeOneTimeCode, sendOneTimeCode } from '../auth/oneTimeCodes';
import { consumeRateLimit, type RateLimit } from '../rateLimits/consumeRateLimit';

const LOOKUPS_PER_USER: RateLimit = {
  name: 'cardLookupsPerUser',
  maxCount: 15,
  windowSeconds: 3_600,
};

/** Returns enough of `recipient` for its owner to recognize it: `•••• ••• ••67`, `b•••@e•••.com`. */
function maskRecipient(recipient: string): string {
  return getSignInMethod(recipient) === 'email'
    ? recipient.replace(/^(.).*@(.).*(\.\w+)$/, '$1•••@$2•••$3')
    : `•••• ••• ••${recipient.slice(-2)}`;
}

/** Throws if the card or the user has a link other than the one between them. */
async function assertNoOtherLink(db: Queryable, userId: string, cardId: string): Promise<void> {
  const links = await db
    .select()
    .from(loyaltyLinks)
    .where(or(eq(loyaltyLinks.userId, userId), eq(loyaltyLinks.cardId, cardId)));
  if (links.some(link => link.cardId !== cardId)) {
    throw new ApiError('LOYALTY_LINK_EXISTS', `userId ${userId} is linked to another card`);
  }
  if (links.some(link => link.userId !== userId)) {
    throw new ApiError('LOYALTY_CARD_IN_USE', 'cardNumber is linked to another user');
  }
}

async function getLinkableCard(
  db: Database,
  userId: string,
  cardNumber: string,
): Promise<LoyaltyCardRow> {
  await consumeRateLimit(db, LOOKUPS_PER_USER, userId);
  const [card] = await db
    .select()
    .from(loyaltyCards)
    .where(eq(loyaltyCards.cardNumber, cardNumber));
  if (!card) throw new ApiError('LOYALTY_CARD_UNKNOWN', 'no loyalty card has this cardNumber');
  await assertNoOtherLink(db, userId, card.id);
  return card;
}

/** Returns undefined if `card` names no contact, or names the user's verified one. */
async function getCodeTarget(
  context: AppContext,
  userId: string,
  card: LoyaltyCardRow,
): Promise<CodeTarget | undefined> {
  const { authId } = getOnlyRow(await context.db.select().from(users).where(eq(users.id, userId)));
  const contacts = [card.holderPhone, card.holderEmail].filter(contact => contact !== null);
  if (contacts.includes(authId)) return undefined;

  const enabledMethods = listSignInMethods(context);
  const recipient =
    contacts.find(contact => enabledMethods.includes(getSignInMethod(contact))) ?? contacts[0];
  return recipient ? { recipient, purpose: 'loyalty_link' } : undefined;
}

async function insertLink(
  { db, clock }: AppContext,
  userId: string,
  cardId: string,
): Promise<void> {
  const { rowCount } = await db
    .insert(loyaltyLinks)
    .values({ userId, cardId, updatedAt: clock.now() })
    .onConflictDoNothing();
  if (rowCount === 0) await assertNoOtherLink(db, userId, cardId);
}

/** CODE_RESEND_TOO_SOON has `details.maskedRecipient`, so that a client can ask for the sent code. */
async function sendHolderCode(context: AppContext, codeTarget: CodeTarget): Promise<LinkResult> {
  const maskedRecipient = maskRecipient(codeTarget.recipient);
  try {
    await sendOneTimeCode(context, codeTarget);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'CODE_RESEND_TOO_SOON')) throw error;
    throw new ApiError(error.code, error.message, { ...error.details, maskedRecipient });
  }
  return { status: 'codeSent', maskedRecipient };
}

export async function linkCard(
  context: AppContext,
  userId: string,
  cardNumber: string,
): Promise<LinkResult> {
  const card = await getLinkableCard(context.db, userId, cardNumber);
  const codeTarget = await getCodeTarget(context, userId, card);
  if (codeTarget) return sendHolderCode(context, codeTarget);
  await insertLink(context, userId, card.id);
  return { status: 'linked' };
}

export async function linkCardWithCode(
  context: AppContext,
  userId: string,
  { cardNumber, code }: { cardNumber: string; code: string },
): Promise<void> {
  const card = await getLinkableCard(context.db, userId, cardNumber);
  const codeTarget = await getCodeTarget(context, userId, card);
  if (codeTarget) await consumeOneTimeCode(context, codeTarget, code);
  await insertLink(context, userId, card.id);
}

export async function unlinkCard(db: Queryable, userId: string): Promise<void> {
  await db.delete(loyaltyLinks).where(eq(loyaltyLinks.userId, userId));
}
