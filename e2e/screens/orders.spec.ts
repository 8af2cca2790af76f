import { NARROW_SIZE } from '../support/Phone';
import { test } from '../support/orderingTest';

test('order list', async ({ phone, server, user, mealLines, gadgetLines }) => {
  const userId = user.id;
  await server.setClock('2027-01-05T12:10:00+08:00');
  await server.createOrder({ userId, lines: mealLines, mode: 'delivery', status: 'completed' });
  await server.setClock('2027-01-08T17:42:00+08:00');
  await server.createOrder({ userId, lines: gadgetLines, status: 'ready' });
  await phone.captureStates('orders', { user, link: 'orders', text: 'Ready for pickup' });

  await phone.pressButton(/Show pickup code/);
  await phone.captureScreen('order-pickup');
  await phone.pressButton('Back');
  await phone.pressButton(/View order/);
  await phone.captureScreen('order-completed');
  await server.updateVariant(mealLines[1].variantId, { soldOut: true });
  await phone.pressButton('Order again');
  await phone.waitForText('Some items have changed');
  await server.updateVariant(mealLines[1].variantId, { soldOut: false });
  await phone.captureScreen('order-reorder');
  await phone.pressButton('Close');
  await phone.pressButton('Back');
  await phone.pressControl('radio', 'Cancelled');
  await phone.waitForText('No cancelled orders');
  await phone.captureScreen('orders-empty');
});

test('order with a partial refund', async ({ phone, server, user, mealLines }) => {
  const { id, subOrders } = await server.createOrder({
    userId: user.id,
    lines: mealLines,
    mode: 'delivery',
    paymentMethod: 'wallet',
  });
  await server.markLinesOutOfStock(subOrders[1].id, [subOrders[1].lines[0].id]);
  await server.updateVariant(mealLines[1].variantId, { soldOut: false });
  for (const status of ['accepted', 'ready', 'out_for_delivery']) {
    await server.advanceClock({ minutes: 9 });
    await server.advanceOrder(id, status);
  }
  await server.runJobs();
  await phone.captureStates('order', { user, link: `orders/${id}`, text: 'Delivery code' });
  await phone.captureAtSize('order-refund', { height: 1350 });
  await phone.captureStates('receipt', { user, link: `orders/${id}/receipt`, text: 'Ordered by' });
});

test('payment', async ({ phone, server, user, mealLines }) => {
  const { id } = await server.placeOrder({ userId: user.id, lines: mealLines, mode: 'delivery' });
  await phone.openApp({ user, link: `orders/${id}` });
  await phone.waitForText('Waiting for your payment');
  await phone.captureScreen('payment-pending');
  await phone.pressButton(/^Pay now/);
  await phone.submitPaymentPage('Decline payment');
  await phone.waitForText('Retry payment');
  await phone.captureScreen('payment-failed');
  await phone.captureAtSize('payment-narrow', NARROW_SIZE);
  await phone.pressButton('Pay with: Card');
  await phone.captureScreen('payment-method');
  await phone.pressControl('radio', /^Mobile wallet/);
  await phone.pressButton(/^Retry payment/);
  await phone.submitPaymentPage('Approve payment');
  await phone.waitForText('View order');
  await phone.captureScreen('order-placed');
  await phone.captureAtSize('order-placed-narrow', NARROW_SIZE);
  await phone.pressButton('View order');
  await phone.captureScreen('order-pending');
  await phone.pressButton('Cancel order');
  await phone.captureScreen('order-cancel');
  await phone.pressButton('Yes, cancel');
  await phone.waitForText('Order again');
  await phone.captureScreen('order-cancelled');
});

test('order that was not paid in time', async ({ phone, server, user, mealLines }) => {
  const { id } = await server.placeOrder({ userId: user.id, lines: mealLines, mode: 'delivery' });
  await server.advanceClock({ minutes: 30 });
  await server.runJobs();
  await phone.openApp({ user, link: `orders/${id}` });
  await phone.waitForText('Not paid within 30 minutes');
  await phone.captureScreen('order-expired');
});

test('order with long names', async ({ phone, server, user, longNameLines }) => {
  await server.createOrder({
    userId: user.id,
    lines: longNameLines,
    mode: 'delivery',
    status: 'accepted',
  });
  await phone.openApp({ user, link: 'orders' });
  await phone.waitForText('Track order');
  await phone.captureAtSize('orders-long', { width: 320 });
  await phone.pressButton(/Track order/);
  await phone.captureAtSize('order-long', { width: 320 });
  await phone.pressButton('Receipt');
  await phone.captureAtSize('receipt-long', { width: 320 });
});
