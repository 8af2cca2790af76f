import { expect } from '@playwright/test';
import { NARROW_SIZE } from '../support/Phone';
import { test } from '../support/test';

test.describe('the banner carousel', () => {
  test.beforeEach(async ({ page, phone, server }) => {
    // Turns off autoplay, so that only the test changes the banner.
    await page.emulateMedia({ reducedMotion: 'reduce' });
    const mall = await server.createMall();
    await server.createPromo({ kind: 'banner', title: 'Weekend Sale' });
    await server.createPromo({ kind: 'banner', title: 'Payday Sale' });
    await phone.openApp({ user: await server.createUser({ preferredMallId: mall.id }) });
    await phone.waitForText('See the promo');
  });

  test('shows the next banner after a swipe', async ({ page }) => {
    const banners = page.getByLabel(/ Sale, Until/);
    await banners.first().hover({ position: { x: 320, y: 80 } });
    const { y } = await banners.first().boundingBox();

    await page.mouse.down();
    await page.mouse.move(40, y + 80, { steps: 12 });
    await page.mouse.up();

    await expect(banners.nth(1)).toBeInViewport({ ratio: 1 });
  });

  test('fits its banner to a narrower window', async ({ page }) => {
    await page.setViewportSize(NARROW_SIZE);

    await expect(page.getByLabel(/ Sale, Until/).first()).toBeInViewport({ ratio: 1 });
  });
});

test('a store keeps its sections on screen while its products scroll', async ({
  page,
  phone,
  server,
}) => {
  const store = await server.createStore();
  await server.createProduct(store, { name: 'Sinigang', section: 'Soups', popularity: 1 });
  await Promise.all(
    Array.from({ length: 12 }, () => server.createProduct(store, { section: 'Drinks' })),
  );
  const user = await server.createUser({ preferredMallId: store.mallId });
  await phone.openApp({ user, link: `stores/${store.id}` });
  const firstProduct = phone.getByRole('button', /^Sinigang/);
  await firstProduct.hover();

  await page.mouse.wheel(0, 800);

  await expect(firstProduct).not.toBeInViewport();
  await expect(phone.getByRole('radio', 'Soups').first()).toBeInViewport();
});
