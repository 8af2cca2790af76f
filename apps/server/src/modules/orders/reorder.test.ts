import { expect, it } from 'vitest';
import { createStore, updateStore, updateVariant } from '../../../test/helpers/catalog';
import { createOrder, fillCart } from '../../../test/helpers/orders';
import { createLine, createOrderFixture, createOrderingFixture } from '../../../test/orderFixtures';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

it('adds the lines to the cart as they were ordered', async () => {
  const { client, userId, lineA } = await createOrderingFixture();
  const line = { ...lineA, qty: 2, note: 'Extra bagoong' };
  const order = await createOrder({ userId, lines: [line] });

  const { body } = await client.post(`/orders/${order.id}/reorders`);

  expect(body).toMatchObject({ cart: { groups: [{ lines: [line] }] }, changedItems: [] });
});

it.each([
  ['soldOut', { stock: 0 }],
  ['unavailable', { archivedAt: new Date('2027-01-01') }],
])('leaves out an item that is %s', async (reason, changes) => {
  const { client, order, lineA } = await createOrderFixture();
  await updateVariant(lineA.variantId, changes);

  const { body } = await client.post(`/orders/${order.id}/reorders`);

  expect(body).toMatchObject({ cart: { subtotal: 40_000 }, changedItems: [{ reason }] });
});

it('adds nothing when every store is paused', async () => {
  const { client, userId, lineA, storeA } = await createOrderingFixture();
  const order = await createOrder({ userId, lines: [lineA] });
  await updateStore(storeA.id, { paused: true });

  const { body } = await client.post(`/orders/${order.id}/reorders`);

  expect(body).toMatchObject({ addedLineCount: 0, changedItems: [{ reason: 'storeUnavailable' }] });
});

it('lowers a quantity to the stock', async () => {
  const { client, userId, storeA } = await createOrderingFixture();
  const line = await createLine(storeA, { stock: 5 });
  const order = await createOrder({ userId, lines: [{ ...line, qty: 3 }] });

  const { body } = await client.post(`/orders/${order.id}/reorders`);

  expect(body).toMatchObject({ cart: { itemCount: 2 }, changedItems: [{ reason: 'qtyReduced' }] });
});

it("returns CART_MALL_MISMATCH while the cart holds another mall's items", async () => {
  const { client, userId, order } = await createOrderFixture();
  await fillCart({ userId, lines: [await createLine(await createStore())] });

  expect((await client.post(`/orders/${order.id}/reorders`)).body.code).toBe('CART_MALL_MISMATCH');
});
