import { expect, it } from 'vitest';
import { createAdminClient } from '../../../test/clients';
import { runJobs, setGatewayAvailable } from '../../../test/helpers/controls';
import {
  completeParkingPayment,
  createParkingTicket,
  payParkingTicket,
} from '../../../test/helpers/parking';
import { createUser } from '../../../test/helpers/users';
import { createOrderFixture } from '../../../test/orderFixtures';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

async function listRefunds(query = {}) {
  const admin = await createAdminClient();
  return (await admin.get('/admin/refunds').query(query).expect(200)).body.items;
}

async function createCancelledOrder() {
  return (await createOrderFixture({ status: 'cancelled' })).order;
}

it.each(['completed', 'failed', 'pending'] as const)('filters by state %s', async state => {
  const completed = await createCancelledOrder();
  await runJobs();
  const failed = await createCancelledOrder();
  setGatewayAvailable(false);
  await runJobs();
  setGatewayAvailable(true);
  const ordersByState = { completed, failed, pending: await createCancelledOrder() };

  expect(await listRefunds({ state })).toMatchObject([
    { state, order: { id: ordersByState[state].id } },
  ]);
});

it('says when a failed refund is sent again', async () => {
  await createCancelledOrder();
  setGatewayAvailable(false);
  await runJobs();

  expect(await listRefunds()).toMatchObject([
    { failedAttemptCount: 1, nextAttemptAt: '2027-01-08T04:01:00.000Z' },
  ]);
});

it('filters by mallId', async () => {
  const order = await createCancelledOrder();
  await createCancelledOrder();

  expect(await listRefunds({ mallId: order.mall.id })).toMatchObject([{ order: { id: order.id } }]);
});

it('finds a refund by order number', async () => {
  const order = await createCancelledOrder();
  await createCancelledOrder();

  expect(await listRefunds({ q: order.number })).toMatchObject([{ order: { id: order.id } }]);
});

it('finds a parking refund by ticket number', async () => {
  const ticket = await createParkingTicket({ ticketNo: 'PK204817' });
  const latePayment = await payParkingTicket(ticket, {
    userId: (await createUser()).id,
    outcome: 'stayPending',
  });
  await payParkingTicket(ticket, { userId: (await createUser()).id });
  await completeParkingPayment(latePayment);
  await createCancelledOrder();

  expect(await listRefunds({ q: 'pk-204817' })).toMatchObject([
    { order: null, ticketNo: 'PK204817', amountCentavos: 7_000 },
  ]);
});
