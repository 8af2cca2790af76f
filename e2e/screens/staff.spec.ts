import { TEST_STAFF } from '../../apps/server/dev/testLogins';
import { test as demoTest } from '../support/demoTest';
import { NARROW_SIZE } from '../support/Phone';

const CODE_FIELD = 'Pickup or coupon code';

/** Returns a new store that sells the test staff's menu, so that no other capture shares its queue. */
async function createStaffedStore(server, mall, brandName) {
  const brand = await server.createBrand({ name: brandName, color: '#B91C1C' });
  const store = await server.createStore({
    mallId: mall.id,
    brandId: brand.id,
    location: 'Level 2, North Wing',
  });
  const testStaff = await server.getUserByAuthId(TEST_STAFF.authId);
  const variantIds = [];
  for (const item of (await server.readInventoryItems(testStaff.storeId)).slice(0, 8)) {
    const { variant } = await server.createProduct(store, {
      name: item.productName,
      imageUrls: [item.imageUrl],
      variant: { name: item.variantName, sku: item.sku, priceCentavos: item.priceCentavos },
    });
    variantIds.push(variant.id);
  }
  const user = await server.createUser({ role: 'staff', storeId: store.id, name: 'Marco Reyes' });
  return { store, user, variantIds };
}

const test = demoTest.extend({
  /** Hides each store afterwards, to keep it out of the shopper's screenshots. */
  createCounter: async ({ server, mall }, use) => {
    const storeIds = [];
    await use(async brandName => {
      const counter = await createStaffedStore(server, mall, brandName);
      storeIds.push(counter.store.id);
      return counter;
    });
    for (const storeId of storeIds) await server.updateStore(storeId, { active: false });
  },
});

test('staff orders', async ({ phone, server, createCounter }) => {
  const { store, user, variantIds } = await createCounter('Lutong Bahay');
  const lines = [
    { variantId: variantIds[0], qty: 2, note: 'Extra bagoong, please' },
    { variantId: variantIds[3] },
  ];
  const shopper = await server.createUser({ name: 'Bea Santos' });
  const tray = await server.createProduct(store, { name: 'Party tray', sameDayEligible: false });
  await server.createOrder({ lines, status: 'ready', userId: shopper.id });
  await server.createOrder({ lines, status: 'ready', mode: 'delivery', paymentMethod: 'cod' });
  const [preparing] = (await server.createOrder({ lines, status: 'accepted' })).subOrders;
  await server.advanceClock({ minutes: 16 });
  await server.createOrder({ lines, mode: 'delivery' });
  await server.markLinesOutOfStock(preparing.id, [preparing.lines[1].id]);
  await server.advanceClock({ minutes: 6.25 });
  await server.createOrder({ lines: [{ variantId: variantIds[5], note: 'No chili' }] });
  await server.createOrder({ lines: [{ variantId: tray.variant.id }], mode: 'delivery' });

  await phone.captureStates('staff-orders', { user, link: '', text: 'No chili' });
  await phone.captureAtSize('staff-orders-next-day', { height: 1100 });
  await phone.pressButton(/^Out of stock/);
  await phone.pressControl('checkbox', /^.*2 ×/);
  await phone.captureScreen('staff-orders-out-of-stock');
  await phone.pressButton('Close');
  await phone.pressButton(/^Reject, order/);
  await phone.pressControl('radio', 'We’re too busy');
  await phone.captureScreen('staff-orders-reject');
  await phone.pressButton('Close');
  await phone.pressControl('radio', /^Preparing/);
  await phone.captureScreen('staff-orders-preparing');
  await phone.pressControl('radio', /^Ready/);
  await phone.captureScreen('staff-orders-ready');
});

test('staff store', async ({ phone, createCounter }) => {
  const { user } = await createCounter('Ihawan sa Kanto');
  await phone.captureStates('staff-account', { user, link: 'staff/account', text: 'Marco Reyes' });
  await phone.pressButton('Back');
  await phone.captureScreen('staff-orders-empty');
  await phone.pressButton(/store status/);
  await phone.pressControl('switch', /Pause new orders/);
  await phone.captureScreen('staff-orders-status');
  await phone.pressButton('Close');
  await phone.captureScreen('staff-orders-paused');
});

test('staff at a deals-only mall', async ({ phone, server }) => {
  const mall = await server.getMallByName('Pasyal Cebu');
  const store = await server.createStore({
    mallId: mall.id,
    brandName: 'Sugbo Grill',
    active: false,
  });
  await phone.openApp({ user: await server.createUser({ role: 'staff', storeId: store.id }) });
  await phone.waitForText('Redeem coupons here');
  await phone.captureScreen('staff-orders-coupons-only');
});

test('staff scanner', async ({ phone, server, createCounter }) => {
  const { store, user, variantIds } = await createCounter('Silog Express');
  const shopper = await server.createUser({ name: 'Bea Santos' });
  const order = await server.createOrder({
    userId: shopper.id,
    lines: [{ variantId: variantIds[0], qty: 2, note: 'No chili' }, { variantId: variantIds[3] }],
    status: 'accepted',
  });
  const coupon = await server.createCoupon({
    brandId: store.brandId,
    discountPct: 30,
    maxDiscountCentavos: 15_000,
    terms: 'Dine-in and takeout. Not valid with other promos.',
  });
  await server.createUserCoupon({ userId: shopper.id, couponId: coupon.id, code: 'K7MP2Q9X' });

  async function lookUpCode(code, expectedText) {
    await phone.fillField(CODE_FIELD, code);
    await phone.pressButton('Look up code');
    await phone.waitForText(expectedText);
  }

  await phone.openApp({ user, link: 'staff/scan' });
  await phone.waitForText('Point at the shopper’s QR code');
  await phone.captureScreen('staff-scanner-default');
  await phone.setDeviceOption('Network', 'Airplane mode');
  await phone.captureScreen('staff-scanner-offline');
  await phone.setDeviceOption('Network', 'Online');
  await lookUpCode('AAA 000', 'No order at this store');
  await phone.captureScreen('staff-scanner-error');
  await phone.captureAtSize('staff-scanner-narrow', NARROW_SIZE);

  await lookUpCode(order.subOrders[0].pickupCode, 'Not ready yet');
  await phone.captureScreen('staff-scanner-not-ready');
  await phone.pressButton('Mark ready');
  await phone.waitForText('Confirm pickup');
  await phone.captureScreen('staff-scanner-pickup');
  await phone.pressButton('Confirm pickup');
  await phone.waitForText('Pickup confirmed');
  await phone.captureScreen('staff-scanner-picked-up');
  await phone.pressButton('Scan the next code');

  await lookUpCode('K7MP2Q9X', 'Redeem coupon');
  await phone.captureScreen('staff-scanner-coupon');
  await phone.pressButton('Redeem coupon');
  await phone.waitForText('Coupon redeemed');
  await phone.captureScreen('staff-scanner-redeemed');
  await server.updateCoupon(coupon.id, { archivedAt: new Date() });

  for (const [state, option] of [
    ['denied', 'Permission denied'],
    ['no-camera', 'Missing'],
  ]) {
    await phone.openApp({ user });
    await phone.setDeviceOption('Camera', option);
    await phone.pressButton('Scan a pickup code or coupon');
    await phone.captureScreen(`staff-scanner-${state}`);
  }
});

test('staff inventory', async ({ phone, server, createCounter }) => {
  const { user, variantIds } = await createCounter('Kalan Kitchen');
  await server.updateVariant(variantIds[1], { soldOut: true });
  await server.updateVariant(variantIds[2], { stock: 3 });
  await server.updateVariant(variantIds[3], { stock: 0 });

  await phone.captureStates('staff-inventory', {
    user,
    link: 'staff/inventory',
    text: 'None left',
  });
  await phone.pressButton(/^Set stock/);
  await phone.waitForText('Units left to sell');
  await phone.captureScreen('staff-stock-default');
  await phone.fillField('Units left to sell', '');
  await phone.pressButton('Save');
  await phone.captureAtSize('staff-stock-invalid', NARROW_SIZE);
  await phone.pressButton('Close');
  await phone.pressButton('Discard');
  await phone.fillField('Search by name or SKU', 'paella');
  await phone.waitForText('No matching items');
  await phone.captureScreen('staff-inventory-empty');
});

test('staff screens with long text', async ({ phone, server, createCounter }) => {
  const { store, user } = await createCounter(
    'Aling Nena’s Original Kapampangan Kitchen and Catering House',
  );
  const { variant } = await server.createProduct(store, {
    name: 'A whole Cebu lechon with truffle rice stuffing and six sauces',
    variant: { name: 'Fiesta size', priceCentavos: 123_456_789, stock: 1_000_000 },
  });
  const note =
    'Please chop it into small pieces, pack the skin separately and add two more tubs of liver sauce.';
  await server.createOrder({ lines: [{ variantId: variant.id, note }], mode: 'delivery' });
  await server.advanceClock({ minutes: 21 });

  await phone.openApp({ user });
  await phone.waitForText(note);
  await phone.captureAtSize('staff-orders-long', NARROW_SIZE);
  await phone.pressButton('Inventory');
  await phone.waitForText('999,999 in stock');
  await phone.captureAtSize('staff-inventory-long', NARROW_SIZE);
});
