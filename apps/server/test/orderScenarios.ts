import type { Order, SubOrder } from '@pasyal/core/contracts/orders';
import fc from 'fast-check';
import { ApiError } from '../src/errors';
import { cancelOrderAsAdmin } from '../src/modules/fulfillment/adminActions';
import { cancelOrder } from '../src/modules/orders/cancelOrder';
import { orderJobs } from '../src/modules/orders/jobs';
import { startOrderPayment } from '../src/modules/orders/startOrderPayment';
import { paymentCallbackJobs } from '../src/modules/paymentCallbacks/jobs';
import { paymentJobs } from '../src/modules/payments/jobs';
import { createMall, createStore } from './helpers/catalog';
import { advanceClock, setGatewayAvailable } from './helpers/controls';
import {
  acceptSubOrder,
  advanceOrder,
  markLinesOutOfStock,
  payOrder,
  placeOrder,
  readOrder,
  rejectSubOrder,
} from './helpers/orders';
import { createUser } from './helpers/users';
import { createAddedVoucher, createClaimedCoupon, createLine } from './orderFixtures';
import { getTestContext } from './testServer';

interface ActionTarget {
  userId: string;
  order: Order;
  subOrder: SubOrder;
  /** Selects a line or a payment attempt. */
  index: number;
}

async function runOrderJobsAfter(minutes: number) {
  const context = getTestContext();
  advanceClock({ minutes });
  for (const job of [...paymentCallbackJobs, ...orderJobs, ...paymentJobs])
    await job.run(context, context.clock.now());
}

function findGatewayPayment(index: number) {
  const payments = [...getTestContext().paymentGateway.payments.values()];
  return payments[index % payments.length];
}

/** The gateway captures an attempt once; it can report that any number of times, or never. */
async function capturePayment(index: number, { extraCentavos = 0, sendsCallback = true } = {}) {
  const payment = findGatewayPayment(index);
  if (!payment) return;
  if (payment.status !== 'paid') payment.amountCentavos += extraCentavos;
  payment.status = 'paid';
  if (sendsCallback)
    await getTestContext().paymentGateway.submitPayment(payment.paymentId, 'succeed');
}

async function cancelAsAdmin(orderId: string, subOrderId?: string) {
  const admin = await createUser({ role: 'admin' });
  await cancelOrderAsAdmin(getTestContext(), admin, {
    orderId,
    subOrderId,
    reason: 'mallCancelled',
  });
}

const ACTIONS = {
  pay: ({ index }) => capturePayment(index),
  payWrongAmount: ({ index }) => capturePayment(index, { extraCentavos: 1 }),
  payWithoutCallback: ({ index }) => capturePayment(index, { sendsCallback: false }),
  async sendFailedCallback({ index }) {
    const payment = findGatewayPayment(index);
    if (payment)
      await getTestContext().paymentGateway.sendCallback({ ...payment, status: 'failed' });
  },
  retryPayment: ({ userId, order, index }) =>
    startOrderPayment(getTestContext(), userId, {
      orderId: order.id,
      paymentMethod: index % 2 ? 'card' : 'wallet',
    }),
  acceptSubOrder: ({ subOrder }) => acceptSubOrder(subOrder.id),
  rejectSubOrder: ({ subOrder }) => rejectSubOrder(subOrder.id),
  markOutOfStock: ({ subOrder: { id, lines }, index }) =>
    markLinesOutOfStock(id, [lines[index % lines.length]!.id]),
  dispatchOrder: ({ order }) => advanceOrder(order.id, 'out_for_delivery'),
  completeOrder: ({ order }) => advanceOrder(order.id, 'completed'),
  cancelOrder: ({ userId, order }) => cancelOrder(getTestContext(), userId, { orderId: order.id }),
  cancelSubOrder: ({ userId, order, subOrder }) =>
    cancelOrder(getTestContext(), userId, { orderId: order.id, subOrderId: subOrder.id }),
  cancelOrderAsAdmin: ({ order }) => cancelAsAdmin(order.id),
  cancelSubOrderAsAdmin: ({ order, subOrder }) => cancelAsAdmin(order.id, subOrder.id),
  runJobs: () => runOrderJobsAfter(16),
  async runJobsDuringOutage() {
    setGatewayAvailable(false);
    await runOrderJobsAfter(16);
    setGatewayAvailable(true);
  },
} satisfies Record<string, (target: ActionTarget) => Promise<unknown>>;

const lineArbitrary = fc.record({
  storeIndex: fc.nat(2),
  priceCentavos: fc.integer({ min: 1, max: 300_000 }),
  qty: fc.integer({ min: 1, max: 5 }),
});

const actionArbitrary = fc.record({
  name: fc.oneof(
    {
      weight: 4,
      arbitrary: fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])),
    },
    // Most other actions end a sub-order, after which a line can no longer be marked.
    { weight: 1, arbitrary: fc.constant('markOutOfStock' as const) },
  ),
  subOrderIndex: fc.nat(5),
  index: fc.nat(5),
});

export const scenarioArbitrary = fc.record({
  lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 8 }),
  mode: fc.constantFrom('delivery', 'pickup'),
  prefersCash: fc.constantFrom(false, false, false, true),
  couponPct: fc.option(fc.integer({ min: 1, max: 50 })),
  voucherCentavos: fc.option(fc.integer({ min: 1, max: 200_000 })),
  isPaidAtOnce: fc.constantFrom(true, true, false),
  actions: fc.array(actionArbitrary, { minLength: 2, maxLength: 10 }),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function placeScenarioOrder(userId: string, scenario: Scenario) {
  const { mode, couponPct, voucherCentavos } = scenario;
  const mall = await createMall();
  const stores = await Promise.all([0, 1, 2].map(() => createStore({ mallId: mall.id })));
  const lines = [];
  for (const { storeIndex, priceCentavos, qty } of scenario.lines)
    lines.push({ ...(await createLine(stores[storeIndex]!, { priceCentavos })), qty });

  const { brandId } = stores[0]!;
  return placeOrder({
    userId,
    lines,
    mode,
    paymentMethod: mode === 'delivery' && scenario.prefersCash ? 'cod' : 'card',
    userCouponId: couponPct
      ? await createClaimedCoupon(userId, { brandId, discountPct: couponPct })
      : undefined,
    voucherId: voucherCentavos
      ? await createAddedVoucher(userId, { discountCentavos: voucherCentavos })
      : undefined,
  });
}

/** Places one order, attempts each action on it, lets the jobs finish, and returns the order. */
export async function runScenario(scenario: Scenario) {
  const { id: userId } = await createUser();
  const order = await placeScenarioOrder(userId, scenario);
  if (scenario.isPaidAtOnce && order.paymentDueAt) await payOrder(order.id);

  for (const { name, subOrderIndex, index } of scenario.actions) {
    const subOrder = order.subOrders[subOrderIndex % order.subOrders.length]!;
    // Many random actions are invalid in the order's state. Refusing those is correct.
    await ACTIONS[name]({ userId, order, subOrder, index }).catch(error => {
      if (!(error instanceof ApiError)) throw error;
    });
  }
  await runOrderJobsAfter(24 * 60);
  return readOrder(order.id);
}
