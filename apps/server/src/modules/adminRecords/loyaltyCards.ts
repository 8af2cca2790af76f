import type { List } from '@pasyal/core/contracts/admin/lists';
import {
  adminLoyaltyCardEndpoints,
  adminLoyaltyEntryEndpoints,
  type AdminLoyaltyCard,
  type AdminLoyaltyEntry,
} from '@pasyal/core/contracts/admin/loyalty';
import type { RecordId } from '@pasyal/core/contracts/admin/records';
import { normalizeMobileNumber } from '@pasyal/core/rules/mobileNumber';
import { formatCount, normalizeCode } from '@pasyal/core/rules/text';
import { and, between, eq, getTableColumns, inArray, or, sql, type SQL } from 'drizzle-orm';
import {
  getSearchSortKeys,
  matchIndexedWords,
  matchPresence,
  selectList,
  type RowQuery,
} from '../../db/adminLists';
import type { Queryable } from '../../db/database';
import { formatTimestampColumn } from '../../db/dateColumns';
import { loyaltyCards, loyaltyEntries, loyaltyLinks } from '../../db/schema/loyalty';
import { requireFound } from '../../errors';
import { defineRoute, type Route } from '../../http/defineRoute';
import { getChanges, redactChanges } from '../audit/changes';
import { deleteRecord, insertRecord, lockRow, requireNoDependent, updateRecord } from './rows';
import { createFieldError, runAuditedChange, type AdminRequest } from './runAuditedChange';

type Endpoints = typeof adminLoyaltyCardEndpoints;
type EntryEndpoints = typeof adminLoyaltyEntryEndpoints;

/** The full number identifies a shopper, so the audit log holds only its last digits. */
function getCardLabel({ cardNumber }: { cardNumber: string }): string {
  return `Card ending in ${cardNumber.slice(-4)}`;
}

export const ledgerSum = sql<number>`(
  select coalesce(sum(${loyaltyEntries.points}), 0) from ${loyaltyEntries}
  where ${eq(loyaltyEntries.cardId, loyaltyCards.id)})`;

const isLinkOfCard = eq(loyaltyLinks.cardId, loyaltyCards.id);

function selectCards(db: Queryable, condition?: SQL): RowQuery<AdminLoyaltyCard> {
  return db
    .select({
      ...getTableColumns(loyaltyCards),
      pointsBalance: ledgerSum,
      linked: sql<boolean>`${loyaltyLinks.cardId} is not null`,
    })
    .from(loyaltyCards)
    .leftJoin(loyaltyLinks, isLinkOfCard)
    .where(condition);
}

async function loadCard(db: Queryable, id: string): Promise<AdminLoyaltyCard> {
  const [card] = await selectCards(db, eq(loyaltyCards.id, id));
  return requireFound(card, `cardId ${id}`);
}

/** Matches an email, a mobile number, the first digits of a card number, or the holder's name. */
function matchCard(q: string): SQL | undefined {
  if (q === '') return undefined;
  if (q.includes('@')) return eq(loyaltyCards.holderEmail, q.toLowerCase());
  if (/\p{L}/u.test(q)) return matchIndexedWords(q, loyaltyCards.holderName);
  const digits = normalizeCode(q);
  return or(
    eq(loyaltyCards.holderPhone, normalizeMobileNumber(q)),
    between(loyaltyCards.cardNumber, digits, digits.padEnd(16, '9')),
  );
}

async function listCards({
  context: { db },
  input,
}: AdminRequest<Endpoints['list']>): Promise<List<AdminLoyaltyCard>> {
  const condition = and(matchCard(input.q), matchPresence(loyaltyLinks.cardId, input.linked));
  const sortKeys = getSearchSortKeys(input.q, [loyaltyCards.cardNumber]);
  // In one query, PostgreSQL would also sum the ledger of each card that the offset skips.
  const idQuery = db
    .select({ id: loyaltyCards.id })
    .from(loyaltyCards)
    .leftJoin(loyaltyLinks, isLinkOfCard)
    .where(condition);
  const { items, hasNextPage } = await selectList(idQuery, input, sortKeys);
  const cardIds = items.map(card => card.id);
  const cardQuery = selectCards(db, inArray(loyaltyCards.id, cardIds));
  return { ...(await selectList(cardQuery, { ...input, page: 1 }, sortKeys)), hasNextPage };
}

function createCard(request: AdminRequest<Endpoints['create']>): Promise<RecordId> {
  return runAuditedChange(request, 'loyalty-cards', async tx => {
    const change = await insertRecord(tx, loyaltyCards, request.input);
    return { ...change, recordLabel: getCardLabel(request.input), changes: {} };
  });
}

function updateCard(request: AdminRequest<Endpoints['update']>): Promise<RecordId> {
  const { id, ...holder } = request.input;
  return runAuditedChange(request, 'loyalty-cards', async tx => {
    const card = await lockRow(tx, loyaltyCards, id);
    const change = await updateRecord(tx, loyaltyCards, card, holder);
    return { ...change, recordLabel: getCardLabel(card), changes: redactChanges(change.changes) };
  });
}

function unlinkCard(request: AdminRequest<Endpoints['unlink']>): Promise<RecordId> {
  return runAuditedChange(request, 'loyalty-cards', async tx => {
    const card = await lockRow(tx, loyaltyCards, request.input.id);
    await tx.delete(loyaltyLinks).where(eq(loyaltyLinks.cardId, card.id));
    return { action: 'unlink', recordId: card.id, recordLabel: getCardLabel(card), changes: {} };
  });
}

function deleteCard(request: AdminRequest<Endpoints['delete']>): Promise<RecordId> {
  const { id } = request.input;
  return runAuditedChange(request, 'loyalty-cards', async tx => {
    const card = await lockRow(tx, loyaltyCards, id, 'update');
    await requireNoDependent(tx, 'loyaltyEntries', loyaltyEntries, eq(loyaltyEntries.cardId, id));
    await requireNoDependent(tx, 'loyaltyLink', loyaltyLinks, eq(loyaltyLinks.cardId, id));
    return { ...(await deleteRecord(tx, loyaltyCards, id)), recordLabel: getCardLabel(card) };
  });
}

function listEntries({
  context,
  input,
}: AdminRequest<EntryEndpoints['list']>): Promise<List<AdminLoyaltyEntry>> {
  const { id, points, description, createdAt, cardId } = loyaltyEntries;
  const query = context.db
    .select({ id, points, description, createdAt: formatTimestampColumn(createdAt) })
    .from(loyaltyEntries)
    .where(eq(cardId, input.cardId));
  return selectList(query, input, [createdAt, id]);
}

function adjustPoints(request: AdminRequest<EntryEndpoints['create']>): Promise<RecordId> {
  const { cardId, points } = request.input;
  return runAuditedChange(request, 'loyalty-cards', async (tx, now) => {
    await lockRow(tx, loyaltyCards, cardId);
    const card = await loadCard(tx, cardId);
    const pointsBalance = card.pointsBalance + points;
    if (pointsBalance < 0) {
      throw createFieldError(
        'points',
        `This card has only ${formatCount(card.pointsBalance, 'point')}`,
      );
    }
    await tx.insert(loyaltyEntries).values({ ...request.input, createdAt: now });
    return {
      action: 'adjust',
      recordId: cardId,
      recordLabel: getCardLabel(card),
      changes: getChanges(card, { pointsBalance }),
    };
  });
}

export const loyaltyCardRoutes: Route[] = [
  defineRoute(adminLoyaltyCardEndpoints.list, listCards),
  defineRoute(adminLoyaltyCardEndpoints.get, ({ context, input }) =>
    loadCard(context.db, input.id),
  ),
  defineRoute(adminLoyaltyCardEndpoints.create, createCard),
  defineRoute(adminLoyaltyCardEndpoints.update, updateCard),
  defineRoute(adminLoyaltyCardEndpoints.unlink, unlinkCard),
  defineRoute(adminLoyaltyCardEndpoints.delete, deleteCard),
  defineRoute(adminLoyaltyEntryEndpoints.list, listEntries),
  defineRoute(adminLoyaltyEntryEndpoints.create, adjustPoints),
];
