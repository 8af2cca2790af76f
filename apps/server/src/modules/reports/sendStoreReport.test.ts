import { sumCentavos } from '@pasyal/core/rules/money';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { createAdminClient } from '../../../test/clients';
import { createStore, updateBrand, updateMall } from '../../../test/helpers/catalog';
import { setClock } from '../../../test/helpers/controls';
import {
  advanceOrder,
  createOrder,
  markLinesOutOfStock,
  placeOrder,
  rejectSubOrder,
} from '../../../test/helpers/orders';
import {
  createAddedVoucher,
  createClaimedCoupon,
  createLine,
  createOrderingFixture,
  getGatewayBalance,
} from '../../../test/orderFixtures';
import { runScenario, scenarioArbitrary } from '../../../test/orderScenarios';
import { resetTestServer } from '../../../test/testServer';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

const PROPERTY_TIMEOUT_MS = 300_000;

async function requestReport(query = {}) {
  const admin = await createAdminClient();
  return admin
    .get('/admin/store-report')
    .query({ startDate: '2027-01-08', endDate: '2027-01-08', ...query });
}

/** Returns the lines after the header. */
async function getReportLines(query = {}) {
  return (await requestReport(query)).text.trim().split('\r\n').slice(1);
}

/** Store A sells a ₱600 line and store B a ₱400 line at the mall Bay. Delivery costs ₱79. */
async function createNamedFixture() {
  const fixture = await createOrderingFixture();
  await updateMall(fixture.mall.id, { name: 'Bay' });
  await updateBrand(fixture.storeA.brandId, { name: 'A' });
  await updateBrand(fixture.storeB.brandId, { name: 'B' });
  return fixture;
}

it('has only the header for a period without orders', async () => {
  expect((await requestReport()).text.trim()).toBe(
    'Mall,Store,Orders,Gross sales,Coupon discounts,Voucher discounts,Refunds,' +
      'Cancelled cash on delivery,Net sales,Paid online,Cash collected,Cash to collect',
  );
});

it("refunds a rejected store's lines less their discounts", async () => {
  const { userId, lines, storeA } = await createNamedFixture();
  const order = await createOrder({
    userId,
    lines,
    mode: 'delivery',
    userCouponId: await createClaimedCoupon(userId, { brandId: storeA.brandId, discountPct: 20 }),
    voucherId: await createAddedVoucher(userId, { discountCentavos: 10_000 }),
  });
  await rejectSubOrder(order.subOrders[1].id);

  expect(await getReportLines()).toEqual([
    'Bay,A,1,600,120,54.55,0,0,425.45,425.45,0,0',
    'Bay,B,1,400,0,45.45,354.55,0,0,0,0,0',
    'Bay,(Delivery fees),1,79,0,0,0,0,79,79,0,0',
  ]);
});

it('collects cash for the delivered stores and the fee', async () => {
  const { lines } = await createNamedFixture();
  const order = await createOrder({ lines, mode: 'delivery', paymentMethod: 'cod' });
  await rejectSubOrder(order.subOrders[1].id);
  await advanceOrder(order.id, 'completed');

  expect(await getReportLines()).toEqual([
    'Bay,A,1,600,0,0,0,0,600,0,600,0',
    'Bay,B,1,400,0,0,0,400,0,0,0,0',
    'Bay,(Delivery fees),1,79,0,0,0,0,79,0,79,0',
  ]);
});

it('lists the cash of an undelivered order as still to collect', async () => {
  const { lineA } = await createNamedFixture();
  await createOrder({ lines: [lineA], mode: 'delivery', paymentMethod: 'cod' });

  expect(await getReportLines()).toEqual([
    'Bay,A,1,600,0,0,0,0,600,0,0,600',
    'Bay,(Delivery fees),1,79,0,0,0,0,79,0,0,79',
  ]);
});

it('refunds the fee of a wholly rejected order', async () => {
  const { lineA } = await createNamedFixture();
  await createOrder({ lines: [lineA], mode: 'delivery', status: 'rejected' });

  expect(await getReportLines()).toContain('Bay,(Delivery fees),1,79,0,0,79,0,0,0,0,0');
});

it('refunds an out-of-stock line of a store that sold another', async () => {
  const { lineA, storeA } = await createNamedFixture();
  const { subOrders } = await createOrder({ lines: [lineA, await createLine(storeA)] });
  await markLinesOutOfStock(subOrders[0].id, [subOrders[0].lines[1].id]);

  expect(await getReportLines()).toEqual(['Bay,A,1,700,0,0,100,0,600,600,0,0']);
});

it('omits an unpaid order', async () => {
  await placeOrder({ lines: (await createNamedFixture()).lines });

  expect(await getReportLines()).toEqual([]);
});

it('covers whole Manila dates', async () => {
  const { lineB } = await createNamedFixture();
  for (const time of ['07T23:59:59', '08T00:00:00', '08T23:59:59', '09T00:00:00']) {
    setClock(`2027-01-${time}+08:00`);
    await createOrder({ lines: [lineB] });
  }

  expect(await getReportLines()).toEqual(['Bay,B,2,800,0,0,0,0,800,800,0,0']);
});

it('filters by mallId', async () => {
  const { lineB, mall } = await createNamedFixture();
  await createOrder({ lines: [lineB] });
  await createOrder({ lines: [await createLine(await createStore())], mode: 'delivery' });

  expect(await getReportLines({ mallId: mall.id })).toEqual(['Bay,B,1,400,0,0,0,0,400,400,0,0']);
});

it("has no fees or other stores in one store's report", async () => {
  const { lines, storeB } = await createNamedFixture();
  await createOrder({ lines, mode: 'delivery' });

  expect(await getReportLines({ storeId: storeB.id })).toEqual(['Bay,B,1,400,0,0,0,0,400,400,0,0']);
});

it('keeps a brand name from becoming a formula', async () => {
  await createOrder({ lines: [await createLine(await createStore({ brandName: '=1+1' }))] });

  expect((await requestReport()).text).toContain(`,"'=1+1",`);
});

it.each([
  ['2027-01-07', 'Choose the start date or a later one'],
  ['2027-04-10', 'Choose a period of up to 92 days'],
])('refuses the endDate %s', async (endDate, expectedMessage) => {
  const response = await requestReport({ endDate });

  expect(response.body.details.fields).toEqual({ endDate: expectedMessage });
});

it('accepts a period of 92 days', async () => {
  expect((await requestReport({ endDate: '2027-04-09' })).status).toBe(200);
});

it('refuses a malformed startDate', async () => {
  expect((await requestReport({ startDate: '1' })).body.code).toBe('VALIDATION_FAILED');
});

it(
  'adds up to the order after any sequence of actions',
  { timeout: PROPERTY_TIMEOUT_MS },
  async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
      const order = await runScenario({ ...scenario, isPaidAtOnce: true });
      const { data: rows } = Papa.parse((await requestReport()).text.trim(), { header: true });
      const sumColumn = (header: string) =>
        sumCentavos(rows.map(row => Math.round(row[header] * 100)));

      expect({
        grossSales: sumColumn('Gross sales'),
        discounts: sumColumn('Coupon discounts') + sumColumn('Voucher discounts'),
        cancelled: sumColumn('Refunds') + sumColumn('Cancelled cash on delivery'),
        netSales: sumColumn('Net sales'),
        paidOnline: sumColumn('Paid online'),
        cash: sumColumn('Cash collected') + sumColumn('Cash to collect'),
      }).toEqual({
        grossSales: order.subtotal + order.deliveryFee,
        discounts: order.discount,
        cancelled: order.cancelledAmount,
        netSales: order.netTotal,
        paidOnline: getGatewayBalance(),
        cash: order.paymentMethod === 'cod' ? order.netTotal : 0,
      });
    });

    await fc.assert(property.beforeEach(resetTestServer), { seed: 3, numRuns: 30, unbiased: true });
  },
);
