import { NARROW_SIZE } from '../support/Phone';
import { test } from '../support/orderingTest';

test('cart', async ({ phone, server, mall, user, mealLines }) => {
  const userId = user.id;
  await server.setClock('2027-01-08T18:30:00+08:00');
  await server.createAddress({ userId, mall, distanceKm: 12, label: 'Family', isDefault: false });
  const { id: voucherId } = await server.createVoucher({ code: 'SALAMAT50' });
  await server.createUserVoucher({ userId, voucherId });
  await server.fillCart({ userId, lines: mealLines, voucherId });
  await phone.captureStates('cart', { user, link: 'cart', text: 'Arrives today' });

  await phone.pressButton(/Extra bagoong/);
  await phone.captureScreen('cart-note');
  await phone.pressButton('Save note');
  await phone.pressButton('Change address');
  await phone.waitForText('Family');
  await phone.captureScreen('cart-address');
  await server.setClock('2027-01-08T19:05:00+08:00');
  await phone.pressControl('radio', /Family/);
  await phone.waitForText('Arrives tomorrow');
  await phone.captureScreen('cart-next-day');
  await phone.pressButton('Clear cart');
  await phone.captureScreen('cart-clear');
  await phone.pressButton('Remove everything');
  await phone.waitForText('Your cart is empty');
  await phone.captureScreen('cart-empty');
});

test('cart that cannot be delivered', async ({ phone, server, mall, mealLines }) => {
  const user = await server.createUser({ preferredMallId: mall.id });
  await server.fillCart({ userId: user.id, lines: mealLines });
  await phone.openApp({ user, link: 'cart' });
  await phone.waitForText('Add a delivery address');
  await phone.captureScreen('cart-no-address');
  await phone.captureAtSize('cart-full', { height: 1_200 });

  await server.createAddress({ userId: user.id, mall, distanceKm: 34 });
  await phone.openApp({ user, link: 'cart' });
  await phone.waitForText('Too far to deliver');
  await phone.captureScreen('cart-out-of-range');

  const dealsOnlyMall = await server.getMallByName('Pasyal Cebu');
  await server.updateUser(user.id, { preferredMallId: dealsOnlyMall.id });
  await phone.openApp({ user, link: 'cart' });
  await phone.waitForText('No delivery or pickup here yet');
  await phone.captureScreen('cart-deals-only');
});

test('cart with changed items', async ({ phone, server, mall, user, mealLines }) => {
  const variantId = await server.getDemoVariantId(mall.id, 'Chicken inasal');
  const { groups } = await server.fillCart({
    userId: user.id,
    lines: [{ variantId }, ...mealLines],
  });
  const { priceCentavos } = await server.getVariant(variantId);
  const setCatalogChanged = async isChanged => {
    await server.updateVariant(variantId, {
      priceCentavos: priceCentavos + (isChanged ? 1_000 : 0),
    });
    await server.updateVariant(mealLines[0].variantId, { soldOut: isChanged });
    await server.updateStore(groups[1].store.id, { paused: isChanged });
  };
  await phone.openApp({ user, link: 'cart' });
  await phone.pressButton('Checkout');
  await phone.captureScreen('checkout-default');

  await setCatalogChanged(true);
  await phone.pressButton(/^Place order/);
  await phone.waitForText('Review cart');
  await phone.captureScreen('checkout-changed');
  await phone.pressButton('Review cart');
  await phone.captureAtSize('cart-disabled', { height: 1000 });
  await setCatalogChanged(false);
});

test('checkout with an installment plan', async ({ phone, server, user, gadgetLines }) => {
  await server.fillCart({ userId: user.id, lines: gadgetLines, mode: 'pickup' });
  await phone.openApp({ user, link: 'cart' });
  await phone.waitForText('/month');
  await phone.captureScreen('cart-installment');
  await phone.pressButton('Checkout');
  await phone.pressControl('radio', /^Installment/);
  await phone.captureScreen('checkout-installment');
  await phone.captureAtSize('checkout-narrow', NARROW_SIZE);
  await phone.setDeviceOption('Network', 'Airplane mode');
  await phone.captureScreen('checkout-offline');
});

test('first checkout with a lost response', async ({ phone, server, user, mealLines }) => {
  await server.updateUser(user.id, { name: null });
  await server.fillCart({ userId: user.id, lines: mealLines });
  await phone.openApp({ user, link: 'cart' });
  await phone.pressButton('Checkout');
  await phone.pressButton(/^Place order/);
  await phone.captureScreen('checkout-contact');

  await phone.page.route(`${phone.apiUrl}/orders`, async route => {
    await route.fetch();
    await route.abort();
  });
  await phone.fillField('Full name', 'Bea Santos');
  await phone.pressButton(/^Place order/);
  await phone.waitForText('Find my order');
  await phone.captureScreen('checkout-unconfirmed');
});

test('cart with long names', async ({ phone, server, user, longNameLines }) => {
  await server.fillCart({ userId: user.id, lines: longNameLines });
  await phone.openApp({ user, link: 'cart' });
  await phone.waitForText('Subtotal');
  await phone.captureAtSize('cart-long', { width: 320 });
  await phone.pressButton('Checkout');
  await phone.captureAtSize('checkout-long', { width: 320 });
  await phone.openApp({ user, link: 'malls' });
  await phone.pressControl('radio', /Pasyal Makati/);
  await phone.pressButton('Shop at Pasyal Makati');
  await phone.waitForText('Clear cart and switch');
  await phone.captureScreen('cart-switch-mall');
});
