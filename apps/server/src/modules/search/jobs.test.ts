import { expect, it } from 'vitest';
import { createProduct, createStore } from '../../../test/helpers/catalog';
import { runJobs, setClock } from '../../../test/helpers/controls';
import { createOrder } from '../../../test/helpers/orders';
import { getTestContext } from '../../../test/testServer';
import { useTestServer } from '../../../test/useTestServer';
import { getOnlyRow } from '../../db/database';
import { stores } from '../../db/schema/catalog';
import { productListings } from '../../db/schema/listings';

useTestServer();

async function getListedPopularity() {
  return getOnlyRow(await getTestContext().db.select().from(productListings)).popularity;
}

it.each([
  ['completed', 3],
  ['cancelled', 0],
] as const)(
  'sets the popularity after a %s order of 3 units to %i',
  async (status, expectedPopularity) => {
    const { variant } = await createProduct(await createStore(), { popularity: 9 });
    await createOrder({ status, lines: [{ variantId: variant.id, qty: 3 }] });

    await runJobs();

    expect(await getListedPopularity()).toBe(expectedPopularity);
  },
);

it("sets a store's popularity to the units sold of all its products", async () => {
  const store = await createStore();
  for (const qty of [2, 3]) {
    const { variant } = await createProduct(store);
    await createOrder({ status: 'completed', lines: [{ variantId: variant.id, qty }] });
  }

  await runJobs();

  expect(await getTestContext().db.select().from(stores)).toMatchObject([{ popularity: 5 }]);
});

it('does not count a sale that is older than 30 days', async () => {
  const { variant } = await createProduct(await createStore(), { popularity: 9 });
  await createOrder({ status: 'completed', lines: [{ variantId: variant.id }] });
  setClock('2027-02-08T12:00:00+08:00');

  await runJobs();

  expect(await getListedPopularity()).toBe(0);
});
