import { eq, getTableColumns } from 'drizzle-orm';
import { getOnlyRow, type Queryable } from '../../db/database';
import { cartLines } from '../../db/schema/carts';
import { brands, products } from '../../db/schema/catalog';
import { communities, memberships } from '../../db/schema/communities';
import { eventRegistrations, events } from '../../db/schema/events';
import { favorites } from '../../db/schema/favorites';
import { loyaltyCards, loyaltyEntries, loyaltyLinks } from '../../db/schema/loyalty';
import { notifications } from '../../db/schema/notifications';
import { orderLines, orders, subOrders } from '../../db/schema/orders';
import { parkingSessions } from '../../db/schema/parking';
import { payments } from '../../db/schema/payments';
import { coupons, userCoupons, userVouchers, vouchers } from '../../db/schema/promotions';
import { addresses, users } from '../../db/schema/users';
import { matchHeldCards } from './matchHeldCards';

/** Returns everything stored about the user, without other people's data. */
export async function collectPersonalData(db: Queryable, userId: string): Promise<object> {
  const { riderName, riderPhone, idempotencyKey, ...orderColumns } = getTableColumns(orders);
  const account = getOnlyRow(await db.select().from(users).where(eq(users.id, userId)));

  return {
    about: 'Amounts are in centavos. Times are in UTC.',
    account,
    addresses: await db.select().from(addresses).where(eq(addresses.userId, userId)),
    cartLines: await db.select().from(cartLines).where(eq(cartLines.userId, userId)),
    orders: await db.select(orderColumns).from(orders).where(eq(orders.userId, userId)),
    orderLines: await db
      .select({ orderNumber: orders.number, ...getTableColumns(orderLines) })
      .from(orders)
      .innerJoin(subOrders, eq(subOrders.orderId, orders.id))
      .innerJoin(orderLines, eq(orderLines.subOrderId, subOrders.id))
      .where(eq(orders.userId, userId)),
    payments: await db.select().from(payments).where(eq(payments.userId, userId)),
    favorites: await db
      .select({ productName: products.name, createdAt: favorites.createdAt })
      .from(favorites)
      .innerJoin(products, eq(products.id, favorites.productId))
      .where(eq(favorites.userId, userId)),
    coupons: await db
      .select({ brandName: brands.name, ...getTableColumns(userCoupons) })
      .from(userCoupons)
      .innerJoin(coupons, eq(coupons.id, userCoupons.couponId))
      .innerJoin(brands, eq(brands.id, coupons.brandId))
      .where(eq(userCoupons.userId, userId)),
    vouchers: await db
      .select({ code: vouchers.code, ...getTableColumns(userVouchers) })
      .from(userVouchers)
      .innerJoin(vouchers, eq(vouchers.id, userVouchers.voucherId))
      .where(eq(userVouchers.userId, userId)),
    loyaltyCards: await db.select().from(loyaltyCards).where(matchHeldCards(account)),
    loyaltyLinks: await db
      .select({ cardNumber: loyaltyCards.cardNumber, linkedAt: loyaltyLinks.updatedAt })
      .from(loyaltyLinks)
      .innerJoin(loyaltyCards, eq(loyaltyCards.id, loyaltyLinks.cardId))
      .where(eq(loyaltyLinks.userId, userId)),
    loyaltyEntries: await db
      .select(getTableColumns(loyaltyEntries))
      .from(loyaltyLinks)
      .innerJoin(loyaltyEntries, eq(loyaltyEntries.cardId, loyaltyLinks.cardId))
      .where(eq(loyaltyLinks.userId, userId)),
    parkingSessions: await db
      .select()
      .from(parkingSessions)
      .where(eq(parkingSessions.userId, userId)),
    eventRegistrations: await db
      .select({ eventTitle: events.title, ...getTableColumns(eventRegistrations) })
      .from(eventRegistrations)
      .innerJoin(events, eq(events.id, eventRegistrations.eventId))
      .where(eq(eventRegistrations.userId, userId)),
    communities: await db
      .select({ name: communities.name, joinedAt: memberships.joinedAt })
      .from(memberships)
      .innerJoin(communities, eq(communities.id, memberships.communityId))
      .where(eq(memberships.userId, userId)),
    notifications: await db.select().from(notifications).where(eq(notifications.userId, userId)),
  };
}
