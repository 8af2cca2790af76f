import { test } from '../support/demoTest';
import { NARROW_SIZE } from '../support/Phone';

const LONG_NAME = 'Maria Concepcion Evangelista de los Santos-Villanueva y Cruz';
const LONG_MALL_NAME = 'Pasyal Grand Central Riverside and Heritage Park San Fernando';
const LARGE_AMOUNT_CENTAVOS = 123_456_789;

test('mall services with long names and large amounts', async ({ phone, server }) => {
  const { id: mallId } = await server.createMall({
    name: LONG_MALL_NAME,
    // Far from the demo malls, so that it is last in the mall picker of later captures.
    lat: 6.1,
    parkingBaseFeeCentavos: LARGE_AMOUNT_CENTAVOS,
  });
  const user = await server.createUser({
    name: LONG_NAME,
    authId: 'maria.concepcion.evangelista@villanueva-family.example',
    preferredMallId: mallId,
  });
  const userId = user.id;
  const card = await server.createLoyaltyCard({ userId, holderName: LONG_NAME });
  await server.createLoyaltyEntry({ cardId: card.id, points: 1_234_567, description: LONG_NAME });
  await server.createMemberOffer({ title: LONG_NAME });
  const { id: communityId } = await server.createCommunity({ name: LONG_NAME });
  await server.createMembership({ userId, communityId });
  const event = await server.createEvent({ mallId, title: LONG_NAME });
  await server.createPost({ communityId, exclusive: true, eventId: event.id });
  const coupon = await server.createCoupon({
    mallId,
    brandName: LONG_NAME,
    maxDiscountCentavos: LARGE_AMOUNT_CENTAVOS,
  });
  await server.createUserCoupon({ userId, couponId: coupon.id });
  const voucher = await server.createVoucher({ discountCentavos: LARGE_AMOUNT_CENTAVOS });
  await server.createUserVoucher({ userId, voucherId: voucher.id });
  await server.createParkingTicket({ mallId, ticketNo: 'GC204817', parkedMinutes: 60 });
  await server.payParkingTicket(await server.createParkingTicket({ mallId, parkedMinutes: 60 }), {
    userId,
  });

  for (const [screenName, link, text] of [
    ['profile', 'profile', 'Appearance'],
    ['mall', 'mall', 'Show card'],
    ['loyalty-history', 'loyalty/history', '+1,234,567'],
    ['member-offers', 'loyalty/offers', 'Until'],
    ['coupons', 'coupons', 'Claimed 2'],
    ['parking-fee', 'parking?ticketNo=GC204817', 'Amount due'],
    ['parking-receipts', 'parking/receipts', '₱1,234,567.89'],
    ['payment-history', 'payments', '₱1,234,567.89'],
    ['community', `communities/${communityId}`, 'Members only'],
  ]) {
    await phone.openApp({ user, link });
    await phone.waitForText(text);
    await phone.captureAtSize(`${screenName}-long`, NARROW_SIZE);
  }

  await phone.openApp({ user, link: 'malls' });
  await phone.fillField('Search by mall or city', 'Grand Central');
  await phone.waitForText('Nearest to you');
  await phone.captureAtSize('mall-picker-long', NARROW_SIZE);
});
