import { failRefunds } from '../support/adminOrders';
import { demoTest, test } from '../support/adminTest';

const NARROW_SIZE = { width: 420, height: 900 };
const PAGE_PATHS = { overview: '/', orders: '/orders', dispatch: '/dispatch', refunds: '/refunds' };

/** Adds orders in every active state to the demo seed, and returns a partly refunded one. */
async function createActiveOrders(server, mall) {
  const lines = [
    {
      variantId: await server.getDemoVariantId(mall.id, 'Kare-kare rice bowl'),
      qty: 2,
      note: 'Extra bagoong, please',
    },
    { variantId: await server.getDemoVariantId(mall.id, 'Brown sugar milk tea') },
    { variantId: await server.getDemoVariantId(mall.id, 'Longganisa pizza') },
  ];
  async function createOrder(name, options) {
    await server.advanceClock({ minutes: 3 });
    const { id: userId } = await server.createUser({ name });
    return server.createOrder({ userId, lines, mode: 'delivery', ...options });
  }

  await createOrder('Paolo Lim', {
    lines: lines.slice(2),
    status: 'out_for_delivery',
    paymentMethod: 'cod',
  });
  await createOrder('Camille Ocampo', {
    lines: lines.slice(0, 2),
    status: 'ready',
    paymentMethod: 'cod',
  });
  await createOrder('Enzo Tan', { lines: lines.slice(1, 2), status: 'accepted', mode: 'pickup' });
  const overdueOrder = await createOrder('Liza Mendoza', { paymentMethod: 'banking' });
  await server.acceptSubOrder(overdueOrder.subOrders[0].id);
  await server.markSubOrderReady(overdueOrder.subOrders[0].id);
  await server.acceptSubOrder(overdueOrder.subOrders[1].id);
  const order = await createOrder('Bea Santos', { paymentMethod: 'wallet' });
  await server.advanceClock({ minutes: 2 });
  await server.rejectSubOrder(order.subOrders[2].id);
  await server.advanceOrder(order.id, 'accepted');
  await server.advanceClock({ minutes: 12 });
  await server.advanceOrder(order.id, 'ready');
  await failRefunds(server);
  return order;
}

test('admin operations without orders', async ({ admin, server }) => {
  await admin.signIn();
  for (const [pageName, path] of Object.entries(PAGE_PATHS)) {
    await admin.openPath(path);
    await admin.captureScreen(`${pageName}-empty`);
  }
  // The demo seed loads only into a database without users.
  await server.resetTestServer();
});

demoTest('admin operations', async ({ admin, server, mall, context }) => {
  demoTest.slow();
  const order = await createActiveOrders(server, mall);
  const orderPath = `/orders/${order.id}/show`;
  await admin.signIn();

  await demoTest.step('overview', async () => {
    const { variantId } = order.subOrders[2].lines[0];
    await server.updateVariant(variantId, { soldOut: true });
    await admin.captureStates('overview', '/');
    await server.updateVariant(variantId, { soldOut: false });
    await admin.chooseOption('Mall', mall.name);
    await admin.chooseOption('Period', 'Last 30 days');
    await admin.waitUntilLoaded();
    await admin.captureScreen('overview-mall');
    await admin.clickButton('Export');
    await admin.captureScreen('overview-export');
  });

  await demoTest.step('orders', async () => {
    await admin.captureStates('orders', '/orders');
    await admin.captureStates('order', orderPath);
    await admin.clickButton('Cancel items');
    await admin.chooseOption('Reason', 'Cancelled on request');
    await admin.captureScreen('order-cancel');
  });

  await demoTest.step('refunds', async () => {
    await admin.captureStates('refunds', '/refunds');
    await admin.clickButton('Retry');
    await admin.clickDialogButton('Retry now');
    await admin.waitForText('The payment gateway isn’t answering');
    await admin.captureScreen('refunds-retry');
  });

  await demoTest.step('dispatch', async () => {
    await admin.captureStates('dispatch', '/dispatch');
    await admin.clickButton('Hand to rider');
    await admin.captureScreen('dispatch-rider');
    await admin.clickDialogButton('Cancel');
    await admin.clickButton('Complete delivery');
    await admin.captureScreen('dispatch-code');
    await admin.clickDialogButton('Complete without the code');
    await admin.captureScreen('dispatch-reason');
    await admin.clickDialogButton('Cancel');
    await context.setOffline(true);
    await admin.waitForText('This page last updated');
    await admin.captureScreen('dispatch-offline');
    await context.setOffline(false);
  });

  await admin.page.setViewportSize(NARROW_SIZE);
  for (const [pageName, path] of Object.entries({ ...PAGE_PATHS, order: orderPath })) {
    await admin.openPath(path);
    await admin.captureScreen(`${pageName}-narrow`);
  }
});
