import { beforeEach, expect, it } from 'vitest';
import { createShopperClient, type TestClient } from '../../../test/clients';
import { createProduct, createStore } from '../../../test/helpers/catalog';
import { createLoyaltyCard } from '../../../test/helpers/loyalty';
import { placeOrder } from '../../../test/helpers/orders';
import { getTestContext } from '../../../test/testServer';
import { useTestServer } from '../../../test/useTestServer';
import { runTransaction } from '../../db/database';
import { loyaltyEntries } from '../../db/schema/loyalty';
import { awardPoints } from './awardPoints';

useTestServer();

let client: TestClient;
let subOrderId: string;

beforeEach(async () => {
  client = await createShopperClient();
  const { variant } = await createProduct(await createStore());
  const order = await placeOrder({ userId: client.user.id, lines: [{ variantId: variant.id }] });
  subOrderId = order.subOrders[0].id;
});

function awardSubOrderPoints(amountCentavos: number) {
  const { db, clock } = getTestContext();
  return runTransaction(db, tx =>
    awardPoints(tx, {
      userId: client.user.id,
      subOrderId,
      amountCentavos,
      description: 'Order',
      now: clock.now(),
    }),
  );
}

function listEntries() {
  return getTestContext().db.select().from(loyaltyEntries);
}

it('credits a sub-order once', async () => {
  const card = await createLoyaltyCard({ userId: client.user.id });

  await awardSubOrderPoints(65_000);
  await awardSubOrderPoints(65_000);

  expect(await listEntries()).toMatchObject([{ cardId: card.id, points: 3 }]);
});

it('notifies the user once', async () => {
  await createLoyaltyCard({ userId: client.user.id });

  await awardSubOrderPoints(65_000);
  await awardSubOrderPoints(65_000);

  const response = await client.get('/notifications');
  expect(response.body.items).toMatchObject([{ title: 'You earned 3 points' }]);
});

it('records nothing below ₱200', async () => {
  await createLoyaltyCard({ userId: client.user.id });

  await awardSubOrderPoints(19_999);

  expect(await listEntries()).toEqual([]);
});

it('records nothing without a linked card', async () => {
  await awardSubOrderPoints(65_000);

  expect(await listEntries()).toEqual([]);
});
