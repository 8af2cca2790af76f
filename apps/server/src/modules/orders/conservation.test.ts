import type { Order, SubOrder } from '@pasyal/core/contracts/orders';
import { sumCentavos } from '@pasyal/core/rules/money';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getGatewayBalance, getStock } from '../../../test/orderFixtures';
import { runScenario, scenarioArbitrary } from '../../../test/orderScenarios';
import { resetTestServer } from '../../../test/testServer';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

const INITIAL_STOCK = 100;
const TIMEOUT_MS = 300_000;

// The expected values restate the rules instead of calling the code under test.

function isVoided({ status }: SubOrder) {
  return status === 'cancelled' || status === 'rejected';
}

function calculateAmountOwedOnline({ paymentMethod, subOrders, dispatchedAt, deliveryFee }: Order) {
  if (paymentMethod === 'cod') return 0;
  const lineAmounts = subOrders
    .filter(subOrder => !isVoided(subOrder))
    .flatMap(subOrder => subOrder.lines)
    .filter(line => !line.outOfStock)
    .map(
      line =>
        line.unitPriceCentavos * line.qty -
        line.couponDiscountCentavos -
        line.voucherDiscountCentavos,
    );
  return sumCentavos(lineAmounts) + (lineAmounts.length > 0 || dispatchedAt ? deliveryFee : 0);
}

function checkScenarios(parameters: fc.Parameters<unknown>, checkOrder: (order: Order) => unknown) {
  const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
    await checkOrder(await runScenario(scenario));
  });
  return fc.assert(property.beforeEach(resetTestServer), { ...parameters, unbiased: true });
}

it('keeps paid minus refunded equal to the amount owed', { timeout: TIMEOUT_MS }, async () => {
  await checkScenarios({ seed: 1, numRuns: 100 }, order => {
    expect(getGatewayBalance()).toBe(calculateAmountOwedOnline(order));
  });
});

it('conserves stock', { timeout: TIMEOUT_MS }, async () => {
  await checkScenarios({ seed: 2, numRuns: 50 }, async order => {
    for (const subOrder of order.subOrders) {
      for (const line of subOrder.lines) {
        const isRestored =
          line.outOfStock ||
          (isVoided(subOrder) &&
            !subOrder.events.some(({ status }) => status === 'out_for_delivery'));
        expect(await getStock(line)).toBe(isRestored ? INITIAL_STOCK : INITIAL_STOCK - line.qty);
      }
    }
  });
});
