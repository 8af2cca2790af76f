import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { createDelivery, failRefunds } from '../support/adminOrders';
import { test } from '../support/adminTest';

/** Creates one cause for each alert, and a completed refund that causes none. */
async function createAlerts(server) {
  const { lines } = await createDelivery(server, { status: 'ready' });
  await server.createOrder({ lines });
  await server.createOrder({ lines, status: 'cancelled' });
  await server.runJobs();
  await server.createOrder({ lines, status: 'cancelled' });
  await server.updateVariant(lines[0].variantId, { soldOut: true });
  await server.advanceClock({ minutes: 11 });
  await failRefunds(server);
}

test('links each alert to where it is handled', async ({ admin, server }) => {
  await createAlerts(server);
  await admin.signIn();

  for (const [alertName, expectedText] of [
    [/^1 order waiting/, /Pending/],
    [/^1 delivery ready/, /Hand to rider/],
    [/^1 refund failed/, /Retry/],
    [/^1 product sold out/, /Sold out/],
  ]) {
    await admin.clickLink('Overview');
    await admin.clickLink(alertName);
    await expect(admin.page.locator('tbody tr, article')).toHaveText([expectedText]);
  }
});

test('"View all" drops an earlier filter of the order list', async ({ admin, server }) => {
  await createDelivery(server);
  await admin.signIn({ path: '/orders' });
  await admin.chooseOption('Status', 'Completed');
  await admin.waitForText('No matches');

  await admin.clickLink('Overview');
  await admin.clickLink('View all');

  await expect(admin.page.getByRole('status')).toHaveText('1 result');
});

test('keeps the mall filter when the period changes', async ({ admin, server }) => {
  await createDelivery(server);
  const { variant } = await server.createProduct(await server.createStore());
  await server.createOrder({ lines: [{ variantId: variant.id }] });
  await admin.signIn();

  await admin.chooseOption('Mall', 'Pasyal Bay City');
  await admin.chooseOption('Period', 'Last 7 days');

  await expect(admin.getByRole('combobox', 'Period')).toHaveText('Last 7 days');
  await expect(admin.getByRole('group', 'Net sales')).toHaveText('Net sales₱1,079');
});

test('compares the chosen period with the one before', async ({ admin, server }) => {
  const { lines } = await createDelivery(server, { mode: 'pickup' });
  await server.advanceClock({ minutes: 24 * 60 });
  await server.createOrder({ lines: [lines[0]] });
  await admin.signIn();

  await admin.chooseOption('Period', 'Today');

  await expect(admin.getByRole('group', 'Net sales')).toHaveText('Net sales₱600−40%');
});

test('downloads the store report of the period', async ({ admin, server }) => {
  await createDelivery(server);
  await admin.signIn();
  const downloadEvent = admin.page.waitForEvent('download');

  await admin.clickButton('Export');
  await admin.clickDialogButton('Download CSV');

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('store-sales-2026-12-26-to-2027-01-08.csv');
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Pasyal Bay City,Hurno Pizza,1,600,0,0,0,0,600,600,0,0',
  );
});

test('the overview has no serious axe violation', async ({ admin, server }) => {
  await createAlerts(server);

  await admin.signIn();
  expect(await admin.getAccessibilityViolations(), 'page').toEqual([]);
  await admin.clickButton('Export');
  expect(await admin.getAccessibilityViolations(), 'dialog').toEqual([]);
});
