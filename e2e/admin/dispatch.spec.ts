import { expect } from '@playwright/test';
import { createDelivery, submitRiderForm } from '../support/adminOrders';
import { test } from '../support/adminTest';

test('lowers the cash to collect when a store rejects its part', async ({ admin, server }) => {
  const order = await createDelivery(server, { paymentMethod: 'cod' });
  await admin.signIn({ path: '/dispatch' });

  await server.rejectSubOrder(order.subOrders[1].id);

  await expect(admin.page.getByRole('article')).toContainText('Cash to collect ₱679.00');
});

test('refuses a wrong delivery code', async ({ admin, server }) => {
  const { deliveryCode } = await createDelivery(server, { status: 'out_for_delivery' });
  await admin.signIn({ path: '/dispatch' });

  await admin.clickButton('Complete delivery');
  await admin.fillFields({ 'Delivery code': deliveryCode === '1111' ? '2222' : '1111' });
  await admin.clickDialogButton('Complete delivery');

  await expect(admin.page.getByRole('alert')).toContainText('That isn’t this order’s code.');
});

test('completes a delivery with a reason in place of the code', async ({ admin, server }) => {
  const order = await createDelivery(server, { status: 'out_for_delivery' });
  await admin.signIn({ path: `/orders/${order.id}/show` });

  await admin.clickButton('Complete delivery');
  await admin.fillFields({ 'Delivery code': '12' });
  await admin.clickDialogButton('Complete without the code');
  await admin.fillFields({ 'Why is there no code?': 'Left with the guard' });
  await admin.clickDialogButton('Complete delivery');

  await expect(admin.page.getByRole('listitem').filter({ hasText: /^Delivered/ })).toHaveText(
    'Delivered“Left with the guard”Jan 8, 12:00 PM · Ana Reyes',
  );
});

test('says that another admin dispatched the order first', async ({ admin, server }) => {
  const order = await createDelivery(server, { status: 'ready' });
  await admin.signIn({ path: '/dispatch' });
  await admin.clickButton('Hand to rider');
  await server.advanceOrder(order.id, 'out_for_delivery');

  await submitRiderForm(admin);

  await expect(admin.page.getByRole('alert')).toHaveText(
    'This order changed in the meantime. It is now out for delivery.',
  );
});

test('warns when the board can no longer update', async ({ admin, context }) => {
  await admin.signIn({ path: '/dispatch' });

  await context.setOffline(true);

  await expect(admin.page.getByRole('alert')).toContainText('This page last updated at');
});

test('the dispatch page has no serious axe violation', async ({ admin, server }) => {
  const { lines } = await createDelivery(server, { status: 'ready', paymentMethod: 'cod' });
  await server.createOrder({ lines, mode: 'delivery', status: 'out_for_delivery' });

  await admin.signIn({ path: '/dispatch' });
  expect(await admin.getAccessibilityViolations(), 'board').toEqual([]);
  await admin.clickButton('Hand to rider');
  expect(await admin.getAccessibilityViolations(), 'dialog').toEqual([]);
});
