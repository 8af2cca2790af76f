import { createDataExportLink } from '../../src/modules/privacy/dataExportLinks';
import { createCommunity, createMembership } from '../helpers/communities';
import { getLatestCode } from '../helpers/controls';
import { createEvent, createRegistration } from '../helpers/events';
import { createLoyaltyCard } from '../helpers/loyalty';
import { createOrder, fillCart, openOrderPayment, placeOrder } from '../helpers/orders';
import { createParkingTicket } from '../helpers/parking';
import { createCoupon, createUserCoupon, createVoucher } from '../helpers/promotions';
import { buildOrderRequest } from '../orderFixtures';
import { getTestContext } from '../testServer';

const RECIPIENT = 'ana@example.com';
const ADDRESS = {
  label: 'Work',
  line: '1 Ayala Ave',
  barangay: 'Bel-Air',
  city: 'Makati',
  lat: 14.55,
  lng: 121.02,
};

function selectMall({ mall }) {
  return { mallId: mall.id };
}

async function createTicketInput({ mall }) {
  const { mallId, ticketNo } = await createParkingTicket({ mallId: mall.id });
  return { mallId, ticketNo };
}

async function createPickupInput({ lines }) {
  const { subOrders } = await createOrder({ lines, status: 'ready' });
  return { pickupCode: subOrders[0].pickupCode, subOrderId: subOrders[0].id };
}

async function createCounterCouponInput({ userId, storeA }) {
  const coupon = await createCoupon({ brandId: storeA.brandId });
  return { code: (await createUserCoupon({ userId, couponId: coupon.id })).code };
}

async function linkLoyaltyCard({ userId }) {
  await createLoyaltyCard({ userId });
}

/**
 * Prepares the records that an endpoint needs, and returns the fields with which it succeeds. An
 * endpoint that needs only the records in its path has no entry.
 */
export const VALID_INPUTS = {
  'POST /auth/code': () => ({ recipient: RECIPIENT }),
  'POST /auth/verify': async ({ client }) => {
    await client.post('/auth/code').send({ recipient: RECIPIENT });
    return { recipient: RECIPIENT, code: getLatestCode() };
  },
  'PATCH /me': ({ mall }) => ({ name: 'Ana', preferredMallId: mall.id }),
  'GET /malls': () => ({ lat: 14.5, lng: 121 }),
  'GET /home': selectMall,
  'GET /stores': selectMall,
  'GET /products': selectMall,
  'GET /search': ({ mall }) => ({ mallId: mall.id, query: 'product' }),
  'GET /coupons': selectMall,
  'PUT /cart/lines/:variantId': () => ({ qty: 1 }),
  'PATCH /cart': async ({ userId, lines }) => ({
    addressId: (await fillCart({ userId, lines })).address.id,
  }),
  'POST /orders': async ({ client, userId, lines }) => {
    await fillCart({ userId, lines });
    return buildOrderRequest(client);
  },
  'POST /orders/:orderId/payments': async ({ userId, lines }) => ({
    orderId: (await placeOrder({ userId, lines })).id,
  }),
  'POST /orders/:orderId/cancellations': async ({ userId, lines }) => {
    const order = await createOrder({ userId, lines });
    return { orderId: order.id, subOrderId: order.subOrders[0].id };
  },
  'POST /payment-callbacks': async ({ lines }) => {
    const order = await placeOrder({ lines });
    return {
      paymentId: await openOrderPayment(order.id),
      status: 'paid',
      amountCentavos: order.total,
    };
  },
  'POST /staff/sub-orders/:subOrderId/ready': async ({ lines }) => ({
    subOrderId: (await createOrder({ lines, status: 'accepted' })).subOrders[0].id,
  }),
  'POST /staff/sub-orders/:subOrderId/reject': () => ({ reason: 'storeBusy' }),
  'POST /staff/sub-orders/:subOrderId/out-of-stock': async ({ lines }) => {
    const [subOrder] = (await createOrder({ lines })).subOrders;
    return { subOrderId: subOrder.id, lineIds: [subOrder.lines[0].id] };
  },
  'POST /staff/pickup-previews': createPickupInput,
  'POST /staff/pickups': createPickupInput,
  'POST /staff/coupon-previews': createCounterCouponInput,
  'POST /staff/coupon-redemptions': createCounterCouponInput,
  'PATCH /staff/store': () => ({ paused: true }),
  'PATCH /staff/variants/:variantId': () => ({ stock: 5, expectedStock: 100 }),
  'POST /me/vouchers': async () => ({ code: (await createVoucher()).code }),
  'POST /addresses': () => ADDRESS,
  'PUT /addresses/:addressId': () => ADDRESS,
  'POST /loyalty/link': async () => ({ cardNumber: (await createLoyaltyCard()).cardNumber }),
  'POST /loyalty/link/verify': async ({ client }) => {
    const { cardNumber } = await createLoyaltyCard({ holderEmail: RECIPIENT });
    await client.post('/loyalty/link').send({ cardNumber });
    return { cardNumber, code: getLatestCode() };
  },
  'GET /loyalty/entries': linkLoyaltyCard,
  'GET /loyalty/offers': linkLoyaltyCard,
  'GET /malls/:mallId/parking/tickets/:ticketNo': createTicketInput,
  'POST /parking/sessions': async fixture => ({
    ...(await createTicketInput(fixture)),
    method: 'wallet',
    expectedAmountCentavos: 7_000,
  }),
  'POST /parking-gate/entries': () => ({
    ticketNo: 'PK100001',
    entryAt: '2027-01-08T10:00:00+08:00',
  }),
  'POST /parking-gate/exits': createTicketInput,
  'PUT /events/:eventId/registration': () => ({ name: 'Ana', headcount: 2 }),
  'DELETE /events/:eventId/registration': async ({ userId }) => {
    const { eventId } = await createRegistration({ eventId: (await createEvent()).id, userId });
    return { eventId };
  },
  'POST /communities/:communityId/read': async ({ userId }) => {
    const { id: communityId } = await createCommunity();
    await createMembership({ userId, communityId });
    return { communityId };
  },
  'PUT /notifications/preferences': () => ({ mutedTopics: ['events'] }),
  'GET /data-exports/:userId': ({ userId }) => {
    const context = getTestContext();
    const url = new URL(createDataExportLink(context, userId).url, context.publicUrl);
    return { userId, signature: url.searchParams.get('signature') };
  },
};
