import { beforeEach, expect, it } from 'vitest';
import { createAdminClient, createShopperClient, type TestClient } from '../../../test/clients';
import {
  createInstallmentPlan,
  createProduct,
  createStore,
  createVariant,
  getVariant,
  updateVariant,
} from '../../../test/helpers/catalog';
import { getTestContext } from '../../../test/testServer';
import { useTestServer } from '../../../test/useTestServer';
import { runTransaction } from '../../db/database';
import { products } from '../../db/schema/catalog';

useTestServer();

let admin: TestClient;
let store;
let product;

beforeEach(async () => {
  admin = await createAdminClient();
  store = await createStore();
  product = await createProduct(store, { variant: { sku: 'SMALL', name: 'Small', stock: 10 } });
});

async function loadForm() {
  return (await admin.get(`/admin/products/${product.id}`)).body;
}

function saveForm(form) {
  return admin.put(`/admin/products/${product.id}`).send(form);
}

function saveVariant(form, changes) {
  return saveForm({ ...form, variants: [{ ...form.variants[0], ...changes }] });
}

it('keeps stock that changed while the form was open', async () => {
  const form = await loadForm();
  await updateVariant(product.variant.id, { stock: 7 });

  await saveVariant(form, { priceCentavos: 12_000 });

  expect(await getVariant(product.variant.id)).toMatchObject({ priceCentavos: 12_000, stock: 7 });
});

it('keeps a soldOut flag that was set while the form was open', async () => {
  const form = await loadForm();
  await updateVariant(product.variant.id, { soldOut: true });

  await saveForm(form).expect(200);

  expect((await getVariant(product.variant.id)).soldOut).toBe(true);
});

it('clears a soldOut flag that the form turned off', async () => {
  await updateVariant(product.variant.id, { soldOut: true });

  await saveVariant(await loadForm(), { soldOut: false });

  expect((await getVariant(product.variant.id)).soldOut).toBe(false);
});

it('saves edited stock', async () => {
  await saveVariant(await loadForm(), { stock: 50 });

  expect((await getVariant(product.variant.id)).stock).toBe(50);
});

it('returns RECORD_CHANGED for edited stock that also changed meanwhile', async () => {
  const form = await loadForm();
  await updateVariant(product.variant.id, { stock: 7 });

  const response = await saveVariant(form, { stock: 50 });

  expect(response.body).toMatchObject({
    code: 'RECORD_CHANGED',
    details: { currentValues: { 'variants.0.loaded.stock': 7 } },
  });
});

it('returns RECORD_CHANGED if a variant was added while the form was open', async () => {
  const form = await loadForm();
  await createVariant(product, { name: 'Large' });

  expect((await saveForm(form)).body.code).toBe('RECORD_CHANGED');
});

it('returns RECORD_CHANGED if a price changed while the form was open', async () => {
  const form = await loadForm();
  await updateVariant(product.variant.id, { priceCentavos: 12_000 });

  expect((await saveForm(form)).body.code).toBe('RECORD_CHANGED');
});

it('returns RECORD_LOCKED while another transaction locks the product', async () => {
  const form = await loadForm();

  const response = await runTransaction(getTestContext().db, async tx => {
    await tx.select().from(products).for('no key update');
    return saveForm(form);
  });

  expect(response.body.code).toBe('RECORD_LOCKED');
});

it('refuses the variant of another product', async () => {
  const { variant } = await createProduct(store);

  const response = await saveVariant(await loadForm(), { loaded: variant });

  expect(response.body.code).toBe('RECORD_CHANGED');
});

it('lets two variants swap their SKUs', async () => {
  await createVariant(product, { sku: 'LARGE', name: 'Large', sortIndex: 1 });
  const form = await loadForm();
  const [small, large] = form.variants;

  await saveForm({
    ...form,
    variants: [
      { ...small, sku: 'LARGE' },
      { ...large, sku: 'SMALL' },
    ],
  });

  expect((await getVariant(product.variant.id)).sku).toBe('LARGE');
});

it('archives a variant that the form removed', async () => {
  const large = await createVariant(product, { name: 'Large', sortIndex: 1 });

  await saveVariant(await loadForm(), {});

  expect((await getVariant(large.id)).archivedAt).toEqual(new Date('2027-01-08T04:00:00Z'));
});

it('names the product that already has a SKU', async () => {
  await createProduct(store, { name: 'Sinigang', variant: { sku: 'SOUP' } });

  const response = await saveVariant(await loadForm(), { sku: 'SOUP' });

  expect(response.body.details.fields).toEqual({ 'variants.0.sku': 'Sinigang has this SKU' });
});

it('refuses a sale price that equals the price', async () => {
  const response = await saveVariant(await loadForm(), {
    priceCentavos: 500,
    salePriceCentavos: 500,
  });

  expect(response.body.details.fields).toEqual({
    'variants.0.salePriceCentavos': 'Enter less than the price',
  });
});

it('shows a new price to shoppers', async () => {
  await saveVariant(await loadForm(), { priceCentavos: 12_000 });

  const response = await (await createShopperClient()).get(`/products/${product.id}`);

  expect(response.body.priceCentavos).toBe(12_000);
});

it('omits a deleted installment plan', async () => {
  const plan = await createInstallmentPlan();
  await saveForm({ ...(await loadForm()), installmentPlanIds: [plan.id] }).expect(200);

  await admin.delete(`/admin/installment-plans/${plan.id}`);

  expect((await loadForm()).installmentPlanIds).toEqual([]);
});

it('refuses a new product for a deleted store', async () => {
  await admin.delete(`/admin/stores/${store.id}`);

  const response = await admin.post('/admin/products').send({
    storeId: store.id,
    name: 'Adobo',
    variants: [{ sku: 'ADOBO', priceCentavos: 100, stock: 1 }],
  });

  expect(response.body.details.fields).toEqual({ storeId: 'This was deleted. Choose another' });
});
