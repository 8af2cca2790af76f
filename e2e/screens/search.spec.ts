import { test } from '../support/demoTest';

const FIELD_LABEL = 'Search products and stores';

test('search', async ({ phone, page, shopper }) => {
  await phone.openApp({ user: shopper });
  await phone.pressButton('Filters');
  await phone.pressControl('radio', 'Gadgets');
  await phone.captureScreen('search-filters');
  await phone.pressButton('Reset');
  await phone.pressButton('Done');

  await phone.fillField(FIELD_LABEL, 'chiken');
  await phone.waitForText('Showing results for');
  await phone.captureScreen('search-corrected');
  await phone.fillField(FIELD_LABEL, 'milk tea');
  await page.keyboard.press('Enter');
  await phone.waitForText('Brown sugar milk tea');
  await phone.captureScreen('search-stores');
  await phone.fillField(FIELD_LABEL, 'xylophone');
  await page.keyboard.press('Enter');
  await phone.waitForText('No results');
  await phone.captureScreen('search-empty');
  await phone.pressButton('Start over');
  await phone.waitForText('Recent searches');
  await phone.captureScreen('search-suggestions');

  await phone.setDeviceOption('Network', 'Airplane mode');
  await phone.fillField(FIELD_LABEL, 'mango');
  await phone.waitForText('Search needs a connection');
  await phone.captureScreen('search-unsaved');
});

test('search states', async ({ phone, shopper }) => {
  await phone.captureStates('search', {
    user: shopper,
    link: 'search?category=fashion',
    text: 'Products',
  });
});
