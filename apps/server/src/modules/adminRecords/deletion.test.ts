import { beforeEach, expect, it } from 'vitest';
import {
  createAdminClient,
  createShopperClient,
  createStaffClient,
  type TestClient,
} from '../../../test/clients';
import { createBrand, createProduct, createStore } from '../../../test/helpers/catalog';
import { createEvent, createRegistration } from '../../../test/helpers/events';
import {
  createLoyaltyCard,
  createLoyaltyEntry,
  createMemberOffer,
} from '../../../test/helpers/loyalty';
import { createOrder, readOrder } from '../../../test/helpers/orders';
import { createParkingTicket, payParkingTicket } from '../../../test/helpers/parking';
import { createPromo } from '../../../test/helpers/promos';
import { createCoupon, createUserCoupon, getCoupon } from '../../../test/helpers/promotions';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

let admin: TestClient;

beforeEach(async () => {
  admin = await createAdminClient();
});

async function createOrderedProduct(status) {
  const product = await createProduct(await createStore(), { name: 'Adobo' });
  const order = await createOrder({ lines: [{ variantId: product.variant.id }], status });
  return { product, order };
}

it.each([
  ['malls', 'stores', async () => (await createStore()).mallId],
  ['malls', 'upcomingEvents', async () => (await createEvent()).mallId],
  ['brands', 'stores', async () => (await createStore()).brandId],
  ['brands', 'coupons', async () => (await createCoupon()).brandId],
  ['brands', 'memberOffers', async () => (await createMemberOffer()).brandId],
  ['stores', 'staff', async () => (await createStaffClient((await createStore()).id)).user.storeId],
  ['stores', 'activeOrders', async () => (await createOrderedProduct('accepted')).product.storeId],
  [
    'events',
    'registrations',
    async () =>
      (await createRegistration({ eventId: (await createEvent()).id, userId: admin.user.id }))
        .eventId,
  ],
  [
    'loyalty-cards',
    'loyaltyLink',
    async () => (await createLoyaltyCard({ userId: admin.user.id })).id,
  ],
  [
    'loyalty-cards',
    'loyaltyEntries',
    async () =>
      (await createLoyaltyEntry({ cardId: (await createLoyaltyCard()).id, points: 1 })).cardId,
  ],
])('refuses to delete %s with %s', async (resource, dependent, createRecordId) => {
  const response = await admin.delete(`/admin/${resource}/${await createRecordId()}`);

  expect(response.body).toMatchObject({ code: 'RECORD_IN_USE', details: { dependent } });
});

it('refuses to delete a paid parking ticket', async () => {
  const ticket = await createParkingTicket();
  await payParkingTicket(ticket, { userId: admin.user.id });

  const response = await admin.delete(`/admin/parking-tickets/${ticket.id}`);

  expect(response.body.details).toEqual({ dependent: 'parkingPayments' });
});

it('keeps an order after its product, store and mall are deleted', async () => {
  const { product, order } = await createOrderedProduct('completed');

  await admin.delete(`/admin/products/${product.id}`).expect(200);
  await admin.delete(`/admin/stores/${product.storeId}`).expect(200);
  await admin.delete(`/admin/malls/${product.mallId}`).expect(200);

  expect((await readOrder(order.id)).subOrders[0].lines).toMatchObject([{ productName: 'Adobo' }]);
});

it('hides a deleted product from shoppers', async () => {
  const product = await createProduct(await createStore());
  const shopper = await createShopperClient();

  await admin.delete(`/admin/products/${product.id}`);

  expect((await shopper.get(`/products/${product.id}`)).body.code).toBe('NOT_FOUND');
});

it('deletes the products of a deleted store', async () => {
  const product = await createProduct(await createStore());

  await admin.delete(`/admin/stores/${product.storeId}`);

  expect((await admin.get('/admin/products')).body.items).toEqual([]);
});

it('archives a coupon that a shopper has claimed', async () => {
  const coupon = await createCoupon();
  await createUserCoupon({ couponId: coupon.id, userId: admin.user.id });

  await admin.delete(`/admin/coupons/${coupon.id}`);

  expect((await getCoupon(coupon.id)).archivedAt).toEqual(new Date('2027-01-08T04:00:00Z'));
});

it('removes a deleted brand from promos', async () => {
  const brand = await createBrand();
  const promo = await createPromo({ brandIds: [brand.id] });

  await admin.delete(`/admin/brands/${brand.id}`);

  expect((await admin.get(`/admin/promos/${promo.id}`)).body.brandIds).toEqual([]);
});
