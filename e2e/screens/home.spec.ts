import { expect } from '@playwright/test';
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
});

test('a mall without promos', async ({ phone, server }) => {
  const mall = await server.getMallByName('Pasyal Dasmariñas');
  await phone.openApp({ user: await server.createUser({ name: null, preferredMallId: mall.id }) });
  await phone.waitForText('No promos at this mall yet');
  await phone.captureScreen('home-empty');
});

test('a swipe changes the banner without opening it', async ({ phone, page, shopper }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.openApp({ user: shopper });
  const firstBanner = phone.getByRole('button', /^3-Day Sale/);
  await firstBanner.hover({ position: { x: 320, y: 80 } });
  const { y } = await firstBanner.boundingBox();

  await page.mouse.down();
  await page.mouse.move(40, y + 80, { steps: 12 });
  await page.mouse.up();

  await expect(phone.getByRole('button', /^Many cravings/)).toBeInViewport({ ratio: 1 });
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
