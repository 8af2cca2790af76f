import { formatOrderNumber } from '@pasyal/core/rules/orderLabels';
import { expect } from '@playwright/test';
import { createDelivery, failRefunds } from '../support/adminOrders';
import { test } from '../support/adminTest';

test('opens an order that was found by its typed number', async ({ admin, server }) => {
  const order = await createDelivery(server);
  await server.createOrder({ lines: order.lines });
  const orderNumber = formatOrderNumber(order.number);
  await admin.signIn({ path: '/orders' });

  await admin.page.getByRole('searchbox').fill(orderNumber.toLowerCase());
  await admin.waitForText('1 result');
  await admin.getRow('Hurno Pizza').click();

  await expect(admin.page.locator('h1')).toHaveText(`Order ${orderNumber}`);
});

test('filters by a date that is typed digit by digit', async ({ admin, server }) => {
  await createDelivery(server);
  await admin.signIn({ path: '/orders' });

  await admin.getByRole('textbox', 'From').pressSequentially('01092027');

  await expect(admin.page.getByText('No matches')).toBeVisible();
});

test("cancels one store's items with a reason", async ({ admin, server }) => {
  await admin.signIn({ path: `/orders/${(await createDelivery(server)).id}/show` });

  await admin.getByRole('region', 'Tsaa Tambayan').getByRole('button').click();
  await admin.waitForText('The shopper gets ₱400.00 back.');
  await admin.chooseOption('Reason', 'Cancelled on request');
  await admin.fillFields({ 'Note (optional)': 'Called the desk' });
  await admin.clickDialogButton('Cancel items');

  await expect(admin.getByRole('region', 'Timeline').getByRole('listitem')).toHaveText([
    /^Order placed/,
    /^Paid ₱1,079.00/,
    'Cancelled: Tsaa TambayanCancelled on request“Called the desk”Jan 8, 12:00 PM · Ana Reyes',
  ]);
});

test('retries a failed refund', async ({ admin, server }) => {
  await createDelivery(server, { status: 'cancelled' });
  await failRefunds(server);
  await server.setGatewayAvailable(true);
  await admin.signIn({ path: '/refunds' });

  await admin.clickButton('Retry');
  await admin.clickDialogButton('Retry now');

  await expect(admin.getRow('₱1,079.00')).toContainText('Refunded');
});

test('the order and refund pages have no serious axe violation', async ({ admin, server }) => {
  const order = await createDelivery(server);
  await server.rejectSubOrder(order.subOrders[1].id);
  await failRefunds(server);

  await admin.signIn({ path: '/orders' });
  expect(await admin.getAccessibilityViolations(), 'order list').toEqual([]);
  await admin.openPath('/refunds');
  expect(await admin.getAccessibilityViolations(), 'refund list').toEqual([]);
  await admin.openPath(`/orders/${order.id}/show`);
  expect(await admin.getAccessibilityViolations(), 'order').toEqual([]);
  await admin.clickButton('Cancel order');
  expect(await admin.getAccessibilityViolations(), 'dialog').toEqual([]);
});
