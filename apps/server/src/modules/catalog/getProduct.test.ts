import { catalogEndpoints } from '@pasyal/core/contracts/catalog';
import { expect, it } from 'vitest';
import { createSignedOutClient } from '../../../test/clients';
import {
  createInstallmentPlan,
  createProduct,
  createStore,
  createVariant,
} from '../../../test/helpers/catalog';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

async function getDetail({ id }) {
  return (await createSignedOutClient().get(`/products/${id}`).expect(200)).body;
}

it('returns exactly the fields of the contract', async () => {
  const detail = await getDetail(await createProduct(await createStore()));

  expect(catalogEndpoints.getProduct.response.parse(detail)).toEqual(detail);
});

it('lists the unarchived variants by sortIndex', async () => {
  const product = await createProduct(await createStore(), {
    variant: { name: 'Large', sortIndex: 1 },
  });
  await createVariant(product, { name: 'Small', sortIndex: 0 });
  await createVariant(product, { name: 'Medium', archivedAt: new Date() });

  expect((await getDetail(product)).variants).toMatchObject([{ name: 'Small' }, { name: 'Large' }]);
});

it('reports stock 0 for a variant that is marked as sold out', async () => {
  const product = await createProduct(await createStore(), {
    variant: { stock: 9, soldOut: true },
  });

  expect((await getDetail(product)).variants[0].stock).toBe(0);
});

it('offers only the current plans whose minimum the sale price reaches', async () => {
  const plans = [
    await createInstallmentPlan({ months: 6, interestPct: 3, minAmountCentavos: 3_000_000 }),
    await createInstallmentPlan({ months: 12, minAmountCentavos: 3_000_001 }),
    await createInstallmentPlan({ months: 3, archivedAt: new Date() }),
  ];
  const product = await createProduct(await createStore({ category: 'gadgets' }), {
    installmentPlanIds: plans.map(plan => plan.id),
    variant: { priceCentavos: 3_750_000, salePriceCentavos: 3_000_000 },
  });

  expect((await getDetail(product)).variants[0].installments).toEqual([
    { months: 6, interestPct: 3, monthlyCentavos: 515_000 },
  ]);
});

it('suggests the other products of the same store', async () => {
  const store = await createStore();
  const product = await createProduct(store);
  await createProduct(store, { name: 'Sisig' });
  await createProduct(await createStore({ mallId: store.mallId }));

  expect((await getDetail(product)).moreFromStore).toMatchObject([{ name: 'Sisig' }]);
});
