import { and, eq, gt, inArray, isNull, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { auditEntries } from '../../db/schema/audit';
import { oneTimeCodes } from '../../db/schema/auth';
import { carts } from '../../db/schema/carts';
import { eventRegistrations, events } from '../../db/schema/events';
import { favorites } from '../../db/schema/favorites';
import { loyaltyCards, loyaltyEntries, loyaltyLinks } from '../../db/schema/loyalty';
import { notifications } from '../../db/schema/notifications';
import { orderLines, orders, statusEvents, subOrders } from '../../db/schema/orders';
import { userCoupons, userVouchers } from '../../db/schema/promotions';
import { addresses, DELETED_USER_LABEL, users, type UserRow } from '../../db/schema/users';
import { revokeAllTokens } from '../auth/authTokens';
import { deleteMemberships, listJoinedCommunityIds } from '../communities/memberships';
import { matchHeldCards } from './matchHeldCards';

async function anonymizeOrders(tx: Transaction, userId: string): Promise<void> {
  const subOrderIds = tx
    .select({ id: subOrders.id })
    .from(orders)
    .innerJoin(subOrders, eq(subOrders.orderId, orders.id))
    .where(eq(orders.userId, userId));
  await tx
    .update(orders)
    .set({ addressId: null, address: null, contactName: null, contactPhone: null })
    .where(eq(orders.userId, userId));
  await tx.update(orderLines).set({ note: '' }).where(inArray(orderLines.subOrderId, subOrderIds));
  await tx
    .update(statusEvents)
    .set({ note: null })
    .where(inArray(statusEvents.subOrderId, subOrderIds));
  await tx
    .update(loyaltyEntries)
    .set({ description: 'Purchase' })
    .where(inArray(loyaltyEntries.subOrderId, subOrderIds));
}

/** Releases the spots of upcoming events. Past registrations keep their headcount. */
async function anonymizeRegistrations(tx: Transaction, userId: string, now: Date): Promise<void> {
  const isOwn = eq(eventRegistrations.userId, userId);
  const upcomingEvents = await tx
    .update(events)
    .set({ registeredCount: sql`${events.registeredCount} - ${eventRegistrations.headcount}` })
    .from(eventRegistrations)
    .where(and(isOwn, eq(eventRegistrations.eventId, events.id), gt(events.startsAt, now)))
    .returning({ id: events.id });
  const upcomingEventIds = upcomingEvents.map(event => event.id);
  await tx
    .delete(eventRegistrations)
    .where(and(isOwn, inArray(eventRegistrations.eventId, upcomingEventIds)));
  await tx.update(eventRegistrations).set({ name: DELETED_USER_LABEL }).where(isOwn);
}

/** The card and its points stay with whoever holds the physical card. */
async function anonymizeLoyaltyCards(tx: Transaction, user: UserRow): Promise<void> {
  const cards = await tx
    .update(loyaltyCards)
    .set({ holderName: null, holderPhone: null, holderEmail: null })
    .where(matchHeldCards(user))
    .returning({ id: loyaltyCards.id });

  // An admin types the description of an adjustment, so it can name the holder.
  const cardIds = cards.map(card => card.id);
  await tx
    .update(loyaltyEntries)
    .set({ description: 'Balance adjustment' })
    .where(and(inArray(loyaltyEntries.cardId, cardIds), isNull(loyaltyEntries.subOrderId)));
}

/** Orders refer to claims without an index, so deleting a claim would scan every order. */
async function expireCoupons(tx: Transaction, userId: string): Promise<void> {
  await tx
    .update(userCoupons)
    .set({ status: 'expired' })
    .where(and(eq(userCoupons.userId, userId), eq(userCoupons.status, 'claimed')));
}

/** Removes everything that identifies `user`. Orders and payments keep their amounts. */
export async function removePersonalData(tx: Transaction, user: UserRow, now: Date): Promise<void> {
  await anonymizeOrders(tx, user.id);
  await anonymizeRegistrations(tx, user.id, now);
  await anonymizeLoyaltyCards(tx, user);
  await expireCoupons(tx, user.id);
  await deleteMemberships(tx, user.id, await listJoinedCommunityIds(tx, user.id));
  for (const table of [carts, addresses, favorites, loyaltyLinks, notifications, userVouchers]) {
    await tx.delete(table).where(eq(table.userId, user.id));
  }
  await tx
    .update(auditEntries)
    .set({ recordLabel: DELETED_USER_LABEL })
    .where(eq(auditEntries.recordId, user.id));
  await tx.delete(oneTimeCodes).where(eq(oneTimeCodes.recipient, user.authId));
  await revokeAllTokens(tx, user.id);
  await tx
    .update(users)
    .set({
      authId: `deleted:${user.id}`,
      name: null,
      email: null,
      phone: null,
      preferredMallId: null,
      role: 'shopper',
      storeId: null,
      anonymizedAt: now,
    })
    .where(eq(users.id, user.id));
}
