import { expect } from '@playwright/test';
import { NARROW_SIZE } from '../support/Phone';
import { test } from '../support/test';

const BANNER_LABEL = / Sale, Until/;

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

  async function dragFirstBanner(page) {
    const banner = page.getByLabel(BANNER_LABEL).first();
    await banner.hover({ position: { x: 320, y: 80 } });
    const { y } = await banner.boundingBox();
    await page.mouse.down();
    await page.mouse.move(40, y + 80, { steps: 12 });
  }

  test('moves the next banner in during a swipe', async ({ page }) => {
    await dragFirstBanner(page);

    await expect(page.getByLabel(BANNER_LABEL).nth(1)).toBeInViewport({ ratio: 0.5 });
  });

  test('stays on Home after a swipe', async ({ page, phone }) => {
    await dragFirstBanner(page);

    await page.mouse.up();

    await phone.pressButton('Food');
    await expect(phone.getByRole('heading', 'On the menu')).toBeVisible();
  });

  test('opens the promo of a pressed banner', async ({ page }) => {
    await page.getByLabel(BANNER_LABEL).first().click();

    await expect(page).toHaveURL(/\/promos\//);
  });

  test('fits its banner to a narrower window', async ({ page }) => {
    await page.setViewportSize(NARROW_SIZE);

    await expect(page.getByLabel(BANNER_LABEL).first()).toBeInViewport({ ratio: 1 });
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
