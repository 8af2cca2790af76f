import { refunds } from '../../src/db/schema/payments';
import { createAdminClient } from '../clients';
import { createBrand, createInstallmentPlan, createProduct, createStore } from '../helpers/catalog';
import { createCommunity } from '../helpers/communities';
import { createEvent, createRegistration } from '../helpers/events';
import { createLoyaltyCard } from '../helpers/loyalty';
import { createOrder } from '../helpers/orders';
import { getTestContext } from '../testServer';

const HOURS = { openTime: '10:00', closeTime: '21:00' };
const PERIOD = { startDate: '2027-01-01', endDate: '2027-01-31' };
const VARIANT = { sku: 'NEW-1', priceCentavos: 10_000, salePriceCentavos: null, stock: 5 };

/** The fields of each resource's form, for both its POST and its PUT. */
const RECORD_FIELDS = {
  brands: () => ({ name: 'Hurno', color: '#1E3A8A' }),
  communities: () => ({ name: 'Runners' }),
  coupons: ({ storeA }) => ({
    brandId: storeA.brandId,
    category: 'dining',
    subject: 'your meal',
    discountPct: 20,
    maxDiscountCentavos: 10_000,
    validFrom: '2027-01-01',
    validTo: '2027-01-31',
    totalQty: 100,
  }),
  events: ({ mall }) => ({
    mallId: mall.id,
    title: 'Fun run',
    venue: 'Atrium',
    startsAt: '2027-02-01T10:00:00+08:00',
    capacity: 50,
  }),
  'installment-plans': () => ({ months: 6, interestPct: 3, minAmountCentavos: 0 }),
  'loyalty-cards': () => ({ cardNumber: '7000 1234 5678 9010' }),
  malls: () => ({
    ...HOURS,
    name: 'Bay City',
    city: 'Pasay',
    region: 'Metro Manila',
    lat: 14.5,
    lng: 121,
    fullService: true,
    roadDistanceFactor: 1.3,
    maxDeliveryKm: 30,
    parkingEnabled: true,
    parkingBaseFeeCentavos: 5_000,
    parkingBaseHours: 3,
    parkingHourlyFeeCentavos: 2_000,
  }),
  'member-offers': ({ storeA }) => ({
    brandId: storeA.brandId,
    title: 'Free drink',
    validTo: '2027-01-31',
  }),
  'parking-tickets': ({ mall }) => ({
    mallId: mall.id,
    ticketNo: 'PK100001',
    entryAt: '2027-01-08T10:00:00+08:00',
  }),
  posts: async () => ({ communityId: (await createCommunity()).id, body: 'Welcome' }),
  products: async () => ({
    storeId: (await createStore({ category: 'gadgets' })).id,
    name: 'Phone',
    installmentPlanIds: [(await createInstallmentPlan()).id],
    variants: [VARIANT],
  }),
  promos: ({ storeA }) => ({
    ...PERIOD,
    kind: 'sale',
    title: 'Payday',
    body: 'On sale',
    color: '#1E3A8A',
    brandIds: [storeA.brandId],
  }),
  staff: ({ storeA }) => ({
    authId: 'ben@example.com',
    name: 'Ben',
    role: 'staff',
    storeId: storeA.id,
  }),
  stores: async ({ mall }) => ({
    ...HOURS,
    mallId: mall.id,
    brandId: (await createBrand()).id,
    category: 'food',
    active: true,
  }),
  vouchers: () => ({
    code: 'PAYDAY',
    title: 'Payday',
    discountCentavos: 5_000,
    minSpend: 0,
    validTo: '2027-01-31',
    perUserLimit: 1,
  }),
};

async function createRegistrationKey({ userId }) {
  const { id: eventId } = await createEvent();
  return { eventId, registrationId: (await createRegistration({ eventId, userId })).id };
}

/** The admin console's part of VALID_INPUTS. */
export const VALID_ADMIN_INPUTS = {
  ...Object.fromEntries(
    Object.entries(RECORD_FIELDS).flatMap(([resource, createFields]) => [
      [`POST /admin/${resource}`, createFields],
      [`PUT /admin/${resource}/:id`, createFields],
    ]),
  ),
  'PUT /admin/products/:id': async ({ storeA }) => {
    const { id, name, variant } = await createProduct(storeA);
    const loaded = { id: variant.id, stock: variant.stock, soldOut: false };
    const { version } = (await (await createAdminClient()).get(`/admin/products/${id}`)).body;
    return { id, version, name, variants: [{ ...VARIANT, loaded }] };
  },
  'PUT /admin/stores/:id/paused': () => ({ paused: true }),
  'DELETE /admin/loyalty-cards/:id': async () => ({ id: (await createLoyaltyCard()).id }),
  'POST /admin/loyalty-cards/:cardId/entries': () => ({ points: 10, description: 'Correction' }),
  'POST /admin/events/:eventId/check-ins': async ({ userId }) => {
    const { id: eventId } = await createEvent();
    return { eventId, ticketCode: (await createRegistration({ eventId, userId })).ticketCode };
  },
  'DELETE /admin/events/:eventId/check-ins/:registrationId': createRegistrationKey,
  'DELETE /admin/events/:eventId/registrations/:registrationId': createRegistrationKey,
  'POST /admin/orders/:orderId/dispatch': async ({ lines }) => ({
    orderId: (await createOrder({ lines, mode: 'delivery', status: 'ready' })).id,
    riderName: 'Ben',
    riderPhone: '0917 123 4567',
  }),
  'POST /admin/orders/:orderId/complete': async ({ lines }) => {
    const order = await createOrder({ lines, mode: 'delivery', status: 'out_for_delivery' });
    return { orderId: order.id, deliveryCode: order.deliveryCode };
  },
  'POST /admin/orders/:orderId/cancel': () => ({ reason: 'shopperRequest' }),
  'POST /admin/refunds/:refundId/retry': async ({ lines }) => {
    await createOrder({ lines, status: 'cancelled' });
    const [refund] = await getTestContext().db.select().from(refunds);
    return { refundId: refund.id };
  },
  'GET /admin/store-report': () => PERIOD,
  'POST /admin/imports': () => ({ kind: 'loyaltyCards', fileName: 'cards.csv' }),
  'GET /admin/imports/:id/changes': () => ({ action: 'create' }),
  'POST /admin/stores/:storeId/catalog-copies': async ({ storeA }) => ({
    targetStoreIds: [(await createStore({ brandId: storeA.brandId })).id],
    copiesStock: true,
  }),
  'GET /admin/import-templates/:kind': () => ({ kind: 'products' }),
  'GET /admin/exports/:kind': () => ({ kind: 'products' }),
};
