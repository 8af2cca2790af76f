import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createAdminClient } from '../../../test/clients';
import { createMall, createStore } from '../../../test/helpers/catalog';
import { advanceClock, setClock } from '../../../test/helpers/controls';
import { createOrder, placeOrder } from '../../../test/helpers/orders';
import { createUser } from '../../../test/helpers/users';
import { createLine, createOrderingFixture } from '../../../test/orderFixtures';
import { getTestContext } from '../../../test/testServer';
import { useTestServer } from '../../../test/useTestServer';
import { orders } from '../../db/schema/orders';

useTestServer();

async function listOrders(query = {}) {
  const admin = await createAdminClient();
  return (await admin.get('/admin/orders').query(query).expect(200)).body.items;
}

async function listOrderIds(query: object) {
  return (await listOrders(query)).map(order => order.id);
}

it("names an order's mall and stores", async () => {
  const { id: mallId } = await createMall({ name: 'Pasyal Bay City' });
  const lines = [
    await createLine(await createStore({ mallId, brandName: 'Hurno Pizza' })),
    await createLine(await createStore({ mallId, brandName: 'Tsaa Tambayan' })),
  ];
  await createOrder({ lines });

  expect(await listOrders()).toMatchObject([
    { mallName: 'Pasyal Bay City', brandNames: ['Hurno Pizza', 'Tsaa Tambayan'], total: 20_000 },
  ]);
});

describe('q', () => {
  async function createSearchedOrder() {
    const { lines } = await createOrderingFixture();
    const shopper = await createUser({ authId: '+639981112222', phone: '+639171234567' });
    const order = await createOrder({ userId: shopper.id, lines });
    await createOrder({ lines });
    await getTestContext()
      .db.update(orders)
      .set({ number: '7K4M29' })
      .where(eq(orders.id, order.id));
    return order;
  }

  it.each([
    ['the order number', ['7K4M29', '7k4-m29', ' 7K4 – M29 ', '#7K4-M29', 'Order 7K4-M29']],
    ['the start of the order number', ['7k4-m2']],
    ['the contact number', ['0917 123 4567', '9171234567', '639171234567', '+63 (917) 123-4567']],
    ['the sign-in number', ['0998 111 2222']],
  ])('matches %s', async (_name, spellings) => {
    const order = await createSearchedOrder();

    for (const q of spellings) expect(await listOrderIds({ q }), q).toEqual([order.id]);
  });

  it('has no wildcards', async () => {
    await createSearchedOrder();

    expect(await listOrderIds({ q: '7_4%' })).toEqual([]);
  });
});

describe('filters', () => {
  it('by mallId', async () => {
    const { mall, lines } = await createOrderingFixture();
    const order = await createOrder({ lines });
    await createOrder({ lines: [await createLine(await createStore())] });

    expect(await listOrderIds({ mallId: mall.id })).toEqual([order.id]);
  });

  it('by storeId', async () => {
    const { storeB, lineA, lines } = await createOrderingFixture();
    const order = await createOrder({ lines });
    await createOrder({ lines: [lineA] });

    expect(await listOrderIds({ storeId: storeB.id })).toEqual([order.id]);
  });

  it.each([{ status: 'ready' }, { mode: 'delivery' }, { paymentMethod: 'wallet' }] as const)(
    'by %j',
    async filter => {
      const { lines } = await createOrderingFixture();
      const order = await createOrder({ lines, ...filter });
      await createOrder({ lines });

      expect(await listOrderIds(filter)).toEqual([order.id]);
    },
  );

  it('by Manila dates', async () => {
    const { lines } = await createOrderingFixture();
    const orderIds = [];
    for (const time of ['04T23:59:59', '05T00:00:00', '05T23:59:59', '06T00:00:00']) {
      setClock(`2027-01-${time}+08:00`);
      orderIds.push((await createOrder({ lines })).id);
    }

    expect(await listOrderIds({ startDate: '2027-01-05', endDate: '2027-01-05' })).toEqual([
      orderIds[1],
      orderIds[2],
    ]);
  });

  it('by status unpaid, which excludes cash on delivery', async () => {
    const { lines } = await createOrderingFixture();
    const order = await placeOrder({ lines });
    await placeOrder({ lines, mode: 'delivery', paymentMethod: 'cod' });
    await createOrder({ lines });

    expect(await listOrderIds({ status: 'unpaid' })).toEqual([order.id]);
  });

  it('by status overdue, which starts after 10 minutes', async () => {
    const { lines } = await createOrderingFixture();
    const order = await createOrder({ lines });
    advanceClock({ minutes: 1 });
    await createOrder({ lines });
    advanceClock({ minutes: 10 });

    expect(await listOrderIds({ status: 'overdue' })).toEqual([order.id]);
  });
});
