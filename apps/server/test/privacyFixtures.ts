import { createAdminClient, createShopperClient } from './clients';
import { createFavorite, createMall, createProduct, createStore } from './helpers/catalog';
import { createCommunity, createMembership } from './helpers/communities';
import { createEvent, createRegistration } from './helpers/events';
import { createLoyaltyCard } from './helpers/loyalty';
import { createNotification } from './helpers/notifications';
import { createOrder, fillCart } from './helpers/orders';
import { createParkingTicket, payParkingTicket } from './helpers/parking';
import { createCoupon, createUserCoupon } from './helpers/promotions';
import { createAddress } from './helpers/users';

export const EMAIL = 'personal@example.com';
const PHONE = '+639998887777';
export const PERSONAL_DATA_PATTERN = 'personal|9998887777';

/** Every value that identifies this shopper matches PERSONAL_DATA_PATTERN. */
export async function createShopperWithHistory() {
  const client = await createShopperClient({
    authId: EMAIL,
    email: EMAIL,
    name: 'Personal Name',
    phone: PHONE,
  });
  const userId = client.user.id;
  const mall = await createMall();
  const product = await createProduct(await createStore({ mallId: mall.id }));
  const lines = [{ variantId: product.variant.id, note: 'Personal note' }];
  const admin = await createAdminClient();

  await createAddress({
    userId,
    mall,
    distanceKm: 5,
    line: 'Personal St',
    landmark: 'Personal gate',
  });
  const card = await createLoyaltyCard({ userId, holderName: 'Personal Holder' });
  await admin
    .post(`/admin/loyalty-cards/${card.id}/entries`)
    .send({ points: 10, description: 'Goodwill for Personal Holder' })
    .expect(200);
  await createLoyaltyCard({ holderEmail: EMAIL, holderPhone: PHONE });
  await createOrder({ userId, lines, mode: 'delivery', status: 'completed' });
  const order = await createOrder({ userId, lines, status: 'ready' });
  await admin
    .post(`/admin/orders/${order.id}/cancel`)
    .send({ reason: 'shopperRequest', note: 'Personal Name called' })
    .expect(204);
  await fillCart({ userId, lines });
  await createFavorite(userId, product.id);
  await createUserCoupon({ userId, couponId: (await createCoupon()).id });
  await payParkingTicket(await createParkingTicket(), { userId });
  await createRegistration({ userId, eventId: (await createEvent()).id, name: 'Personal Guest' });
  await createMembership({ userId, communityId: (await createCommunity()).id });
  await createNotification(userId, { body: 'Personal message' });
  await client.post('/auth/code').send({ recipient: EMAIL });
  return client;
}
