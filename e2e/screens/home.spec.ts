import { NARROW_SIZE } from '../support/Phone';
import { test } from '../support/demoTest';

test('home', async ({ phone, shopper }) => {
  await phone.captureStates('home', { user: shopper, link: '', text: 'Popular in this mall' });
  await phone.captureAtSize('home-full', { height: 3_000 });
});

test('home with an active order', async ({ phone, server, mall }) => {
  const user = await server.createUser({ name: 'Bea Santos', preferredMallId: mall.id });
  const { variantId } = await server.getProductByName(mall.id, 'Chicken inasal');
  await server.createOrder({ userId: user.id, lines: [{ variantId }], status: 'accepted' });
  await phone.openApp({ user });
  await phone.waitForText('Popular in this mall');
  await phone.captureScreen('home-order');
});

test('home at a deals-only mall', async ({ phone, server }) => {
  const mall = await server.getMallByName('Pasyal Cebu');
  await phone.openApp({ user: await server.createUser({ name: null, preferredMallId: mall.id }) });
  await phone.waitForText('Skip the line at parking');
  await phone.captureScreen('home-deals-only');
  await phone.captureAtSize('home-deals-only-full', { height: 3_000 });
  await phone.pressButton('See all: Popular in this mall');
  await phone.waitForText('On sale');
  await phone.captureAtSize('popular-deals-only', NARROW_SIZE);
});

test('a mall without promos', async ({ phone, server }) => {
  const mall = await server.getMallByName('Pasyal Dasmariñas');
  await phone.openApp({ user: await server.createUser({ name: null, preferredMallId: mall.id }) });
  await phone.waitForText('No promos at this mall yet');
  await phone.captureScreen('home-empty');
  await phone.pressButton(/^No promos at this mall yet/);
  await phone.pressControl('radio', 'Sales');
  await phone.waitForText('No sale events');
  await phone.captureScreen('promos-empty');
});

test('home with long names', async ({ phone, server }) => {
  const mall = await server.createMall({
    name: 'Pasyal San Jose del Monte Lifestyle and Transport Center',
  });
  await server.createPromo({
    mallId: mall.id,
    kind: 'banner',
    title: 'Grand anniversary and homecoming weekend sale on every level',
    imageUrl: await server.createPhoto(600, 1_000, ['#3B2A20', '#050505']),
  });
  await phone.openApp({ user: await server.createUser({ preferredMallId: mall.id }) });
  await phone.waitForText('Grand anniversary');
  await phone.captureAtSize('home-long', NARROW_SIZE);
  await phone.pressButton('Fashion');
  await phone.waitForText('Nothing here yet');
  await phone.captureScreen('category-empty');
  await server.updateMall(mall.id, { archivedAt: new Date() });
});

test('promos', async ({ phone, page, shopper }) => {
  await phone.captureStates('promos', { user: shopper, link: 'promos', text: /^Promo · / });
  await phone.pressControl('radio', 'News');
  await phone.pressButton(/Pay for parking from your phone/);
  await phone.waitForText('More promos and news');
  await phone.captureScreen('promo-news');
  await phone.pressButton('More promos and news');
  await phone.pressControl('radio', 'Promos');
  await phone.pressButton(/3-Day Sale/);
  await phone.waitForText('Terms and conditions');
  const link = new URL(page.url()).pathname.slice(1);
  await phone.captureStates('promo', { user: shopper, link, text: 'Terms and conditions' });
  await phone.captureAtSize('promo-full', { height: 1_400 });
});

test.describe('a malformed response', () => {
  test.use({ expectedLog: /error boundary you provided, CrashBoundary/ });

  test('crash screen', async ({ phone, page, shopper }) => {
    const isHomeRequest = url => url.origin === phone.apiUrl && url.pathname === '/home';
    await page.route(isHomeRequest, route =>
      route.fulfill({ json: {}, headers: { 'Access-Control-Allow-Origin': '*' } }),
    );
    await phone.openApp({ user: shopper });
    await phone.waitForText('Your cart and your orders are safe.');
    await phone.captureScreen('crash-default');
    await phone.captureAtSize('crash-narrow', NARROW_SIZE);
    await page.unroute(isHomeRequest);
    await phone.pressButton('Start again');
    await phone.waitForText('Popular in this mall');
  });
});
