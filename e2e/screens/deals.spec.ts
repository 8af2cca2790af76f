import { test } from '../support/demoTest';
import { NARROW_SIZE } from '../support/Phone';

/** Drags the top card horizontally and keeps the pointer down. */
async function dragCard({ mouse }, offsetX) {
  await mouse.move(195, 380);
  await mouse.down();
  await mouse.move(195 + offsetX, 380, { steps: 8 });
}

test('deals', async ({ phone, shopper }) => {
  await phone.captureStates('deals', { user: shopper, link: 'deals', text: 'off your meal' });
  await phone.pressButton('Terms');
  await phone.waitForText('Claim coupon');
  await phone.captureScreen('deals-terms');
});

test('deal swipes', async ({ phone, server }) => {
  const mall = await server.getMallByName('Pasyal Clark');
  await phone.openApp({
    user: await server.createUser({ preferredMallId: mall.id }),
    link: 'deals',
  });
  await phone.waitForText('off a massage');
  await dragCard(phone.page, 80);
  await phone.captureScreen('deals-claiming');
  await phone.page.mouse.move(380, 380);
  await phone.page.mouse.up();
  await phone.waitForText('50% off at Ginhawa Spa is yours');
  await phone.captureScreen('deals-claimed');
  await dragCard(phone.page, -80);
  await phone.captureScreen('deals-skipping');
  await phone.page.mouse.move(10, 380);
  await phone.page.mouse.up();
  await phone.getByRole('group', /a spa day/).waitFor();

  await phone.pressControl('radio', 'Wellness');
  await phone.waitForText('2 new at');
  await phone.pressButton('Skip');
  await phone.getByRole('group', /aromatherapy/).waitFor();
  await phone.pressButton('Skip');
  await phone.waitForText('You’ve seen them all');
  await phone.captureScreen('deals-end');
});

test('a failed claim with long names', async ({ phone, server }) => {
  const mall = await server.getMallByName('Pasyal Baguio');
  const coupon = await server.createCoupon({
    brandName: 'Lola Remedios Heritage Kitchen and Merienda Café of Intramuros',
    subject: 'a celebration feast for the whole extended family',
    maxDiscountCentavos: 123_456_789,
    validTo: new Date('2027-01-09'),
    mallId: mall.id,
  });
  await phone.openApp({
    user: await server.createUser({ preferredMallId: mall.id }),
    link: 'deals',
  });
  await phone.waitForText('Lola Remedios');
  await phone.captureAtSize('deals-long', NARROW_SIZE);
  await server.updateCoupon(coupon.id, { claimedQty: coupon.totalQty });
  await phone.pressButton('Claim');
  await phone.waitForText('Fully claimed');
  await phone.captureScreen('deals-disabled');
});

test('no deals', async ({ phone, server, mall }) => {
  await server.setClock('2027-06-01T12:00:00+08:00');
  await phone.openApp({
    user: await server.createUser({ preferredMallId: mall.id }),
    link: 'deals',
  });
  await phone.waitForText('No new deals right now');
  await phone.captureScreen('deals-empty');
  await phone.pressButton('View my coupons');
  await phone.waitForText('No coupons yet');
  await phone.captureScreen('coupons-empty');
  await phone.fillField('Voucher code', 'HELLO500');
  await phone.pressButton('Add');
  await phone.waitForText('We couldn’t find that voucher');
  await phone.captureScreen('coupons-invalid');
});

test('my coupons', async ({ phone, shopper }) => {
  await phone.captureStates('coupons', {
    user: shopper,
    link: 'coupons',
    text: 'Expires tomorrow',
  });
  await phone.pressButton('Show QR code: Kusina Luntian');
  await phone.captureScreen('coupons-qr');
  await phone.pressButton('Close');
  await phone.pressButton('Details: Welcome voucher');
  await phone.captureScreen('coupons-voucher');
  await phone.pressButton('Close');
  await phone.pressControl('radio', 'Used');
  await phone.captureScreen('coupons-used');
  await phone.pressControl('radio', 'Expired');
  await phone.captureScreen('coupons-expired');
});

test('cart discounts', async ({ phone, server }) => {
  const store = await server.createStore({
    brandName: 'Hapag Pinoy',
    mallId: (await server.getMallByName('Pasyal Marikina')).id,
  });
  const { variant } = await server.createProduct(store, { variant: { priceCentavos: 68_000 } });
  const user = await server.createUser({ preferredMallId: store.mallId });
  await server.fillCart({ userId: user.id, lines: [{ variantId: variant.id }], mode: 'pickup' });
  await phone.openApp({ user, link: 'cart' });
  await phone.pressButton(/voucher/i);
  await phone.waitForText('Nothing to apply yet');
  await phone.captureScreen('cart-discounts-empty');

  for (const overrides of [
    { brandId: store.brandId, discountPct: 30, maxDiscountCentavos: 15_000 },
    { brandId: store.brandId, discountPct: 10 },
    { brandName: 'Hilot House', discountPct: 25 },
  ]) {
    const coupon = await server.createCoupon({ mallId: store.mallId, ...overrides });
    await server.createUserCoupon({ userId: user.id, couponId: coupon.id });
  }
  const voucher = await server.createVoucher({
    title: 'Weekend treat',
    discountCentavos: 10_000,
    minSpend: 80_000,
  });
  await server.createUserVoucher({ userId: user.id, voucherId: voucher.id });
  await phone.fillField('Voucher code', 'hello50');
  await phone.pressButton('Add');
  await phone.pressControl('checkbox', /Saves ₱150/);
  await phone.waitForText('₱200.00');
  await phone.captureScreen('cart-discounts-default');
  await phone.captureAtSize('cart-discounts-full', { height: 1_100 });
  await phone.captureAtSize('cart-discounts-narrow', NARROW_SIZE);
  await phone.setDeviceOption('Network', 'Airplane mode');
  await phone.captureScreen('cart-discounts-offline');
});
