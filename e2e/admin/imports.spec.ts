import { expect } from '@playwright/test';
import {
  chooseFile,
  confirmImport,
  downloadText,
  finishCheck,
  previewFile,
} from '../support/adminImports';
import { test } from '../support/adminTest';

const buildPriceFile = price => `Mall,Brand,SKU,Price\nBay City,Hurno,A,${price}`;

let store;
let product;

test.beforeEach(async ({ admin, server }) => {
  const mall = await server.createMall({ name: 'Bay City' });
  store = await server.createStore({ mallId: mall.id, brandName: 'Hurno' });
  product = await server.createProduct(store, { name: 'Pizza', variant: { sku: 'A' } });
  await admin.signIn({ path: '/imports' });
});

async function openCopyDialog(admin, server) {
  const mall = await server.createMall({ name: 'North' });
  await server.createStore({ mallId: mall.id, brandId: store.brandId });
  await admin.openPath(`/stores/${store.id}`);
  await admin.clickButton('Copy to other malls');
  await admin.getByRole('checkbox', 'North').check();
}

test('adds a store from a filled-in template', async ({ admin, server }) => {
  await admin.clickButton('Stores');
  await admin.waitForText('Import stores');
  const template = await downloadText(admin, 'Download template');

  await chooseFile(admin, 'stores.csv', `${template}Bay City,Takbo,Fashion,10:00 AM,9:00 PM,,`);
  await admin.waitForText('Checking every row');
  await server.runJobs();
  await confirmImport(admin, server);

  await admin.clickLink('View stores');
  await expect(admin.getRow('Takbo')).toContainText('Fashion');
});

test('finds nothing to change in an export', async ({ admin, server }) => {
  const content = await downloadText(admin, 'Export CSV');

  await previewFile(admin, server, 'products.csv', content);

  await expect(admin.page.getByText('Nothing to change')).toBeVisible();
});

test('previews the old and the new price', async ({ admin, server }) => {
  await previewFile(admin, server, 'prices.csv', buildPriceFile('120'));

  await expect(admin.getRow('Pizza')).toContainText('Price: ₱100.00 → ₱120.00');
});

test('shows an error with its row and column', async ({ admin, server }) => {
  await previewFile(admin, server, 'prices.csv', buildPriceFile('free'));

  await expect(admin.getRow('free').getByRole('cell')).toContainText([
    '2',
    'Price',
    'free',
    'Enter pesos',
  ]);
});

test('imports a corrected file from the error page', async ({ admin, server }) => {
  await previewFile(admin, server, 'prices.csv', buildPriceFile('free'));

  await previewFile(admin, server, 'prices.csv', buildPriceFile('120'));
  await confirmImport(admin, server);

  expect((await server.getVariant(product.variant.id)).priceCentavos).toBe(12_000);
});

test('uploads a dropped file', async ({ admin }) => {
  const dataTransfer = await admin.page.evaluateHandle(content => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([content], 'presyo ni Niño.csv'));
    return transfer;
  }, buildPriceFile('120'));

  await admin.page.getByText('Drop your file here').dispatchEvent('drop', { dataTransfer });

  await expect(admin.getByRole('heading', 'presyo ni Niño.csv')).toBeVisible();
});

test('explains a file that is not UTF-8', async ({ admin }) => {
  await chooseFile(admin, 'prices.csv', Buffer.from('Niño', 'latin1'));

  await expect(admin.page.getByRole('alert')).toContainText('isn’t saved as UTF-8');
});

test('discards a preview', async ({ admin, server }) => {
  await previewFile(admin, server, 'prices.csv', buildPriceFile('120'));

  await admin.clickButton('Discard');

  await expect(admin.getByRole('region', 'Recent imports')).toContainText('None yet');
});

test('copies a catalog to another mall', async ({ admin, server }) => {
  await openCopyDialog(admin, server);

  await admin.clickDialogButton('Preview copy');
  await finishCheck(admin, server);
  await confirmImport(admin, server);

  await admin.clickLink('View products');
  await expect(admin.getRow('North')).toContainText('Pizza');
});

test('has no serious accessibility violations', async ({ admin, server }) => {
  const violations = await admin.getAccessibilityViolations();
  for (const price of ['free', '120']) {
    await previewFile(admin, server, 'prices.csv', buildPriceFile(price));
    violations.push(...(await admin.getAccessibilityViolations()));
  }
  await admin.clickButton('Import 1 row');
  await admin.waitForText('Saving your changes');
  violations.push(...(await admin.getAccessibilityViolations()));
  await openCopyDialog(admin, server);
  violations.push(...(await admin.getAccessibilityViolations()));

  expect(violations).toEqual([]);
});
