import { beforeEach, expect, it } from 'vitest';
import { createStore } from '../test/helpers/catalog';
import { createOrder, placeOrder } from '../test/helpers/orders';
import { createUser } from '../test/helpers/users';
import { createLine } from '../test/orderFixtures';
import { getTestContext } from '../test/testServer';
import { useTestServer } from '../test/useTestServer';
import { advanceLatestOrder } from './advanceLatestOrder';

useTestServer();

let lines: { variantId: string }[];

beforeEach(async () => {
  await createUser({ role: 'admin' });
  lines = [await createLine(await createStore({ brandName: 'Kusina' }))];
});

async function advanceSteps(stepCount: number) {
  const messages = [];
  for (let index = 0; index < stepCount; index++)
    messages.push((await advanceLatestOrder(getTestContext())).message.replace(/^Order \S+ /, ''));
  return messages;
}

it('advances a delivery by one step per call', async () => {
  await createOrder({ lines, mode: 'delivery' });

  expect(await advanceSteps(5)).toEqual([
    'Kusina accepted it',
    'Kusina marked it ready',
    'on the way with Jun Dela Cruz',
    'delivered',
    'No order to advance',
  ]);
});

it('completes a pickup at its store', async () => {
  await createOrder({ lines, mode: 'pickup', status: 'ready' });

  expect(await advanceSteps(1)).toEqual(['picked up at Kusina']);
});

it('leaves an unpaid order as it is', async () => {
  await placeOrder({ lines });

  expect(await advanceSteps(1)).toEqual(['not paid yet, so its stores do not see it']);
});
