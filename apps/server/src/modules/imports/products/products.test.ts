import { beforeEach, describe, expect, it } from 'vitest';
import {
  createInstallmentPlan,
  createProduct,
  createStore,
  createVariant,
} from '../../../../test/helpers/catalog';
import { createImportClient, createNamedStore } from '../../../../test/importFixtures';
import { useTestServer } from '../../../../test/useTestServer';

useTestServer();

const HEADER = 'SKU,Product,Variant,Price,Stock';

let client;
let store;

beforeEach(async () => {
  client = await createImportClient('products');
  store = await createNamedStore();
});

function buildFile(header, ...rows) {
  return [`Mall,Brand,${header}`, ...rows.map(row => `Bay City,Hurno,${row}`)];
}

describe('new SKUs', () => {
  it('creates a product', async () => {
    await client.importFile(
      buildFile(`${HEADER},Sale price,Same-day`, 'A,Pizza,,"₱1,299.50",5,999,Yes'),
    );

    expect(await client.listRecords('products')).toMatchObject([
      {
        name: 'Pizza',
        sameDayEligible: true,
        variants: [{ sku: 'A', priceCentavos: 129_950, salePriceCentavos: 99_900, stock: 5 }],
      },
    ]);
  });

  it('lists the product for shoppers', async () => {
    await client.importFile(buildFile(HEADER, 'A,Pizza,,100,5'));

    const response = await client.admin.get('/products').query({ mallId: store.mallId });

    expect(response.body.items).toMatchObject([{ name: 'Pizza', priceCentavos: 10_000 }]);
  });

  it('groups named variants by product name', async () => {
    await client.importFile(
      buildFile(HEADER, 'A,Pizza,Small,100,5', 'B,Soda,,50,5', 'C,Pizza,Large,200,5'),
    );

    expect(await client.listRecords('products')).toMatchObject([
      { name: 'Pizza', variants: [{ name: 'Small' }, { name: 'Large' }] },
      { name: 'Soda' },
    ]);
  });

  it('adds a variant to a current product without emptying its description', async () => {
    await createProduct(store, {
      name: 'Pizza',
      description: 'Thin crust',
      variant: { sku: 'A', name: 'Small' },
    });

    await client.importFile(buildFile(`${HEADER},Description`, 'B,Pizza,Large,200,5,'));

    expect(await client.listRecords('products')).toMatchObject([
      { description: 'Thin crust', variants: [{ sku: 'A' }, { sku: 'B' }] },
    ]);
  });

  it('finds installment plans by their months', async () => {
    const plan = await createInstallmentPlan({ months: 6 });
    await createInstallmentPlan({ months: 12 });

    await client.importFile(buildFile(`${HEADER},Installment months`, 'A,Phone,,9000,5,6'));

    expect(await client.listRecords('products')).toMatchObject([{ installmentPlanIds: [plan.id] }]);
  });

  it('names the choices when two plans have the same months', async () => {
    await createInstallmentPlan({ months: 12, interestPct: 0 });
    await createInstallmentPlan({ months: 12, interestPct: 3, minAmountCentavos: 500_000 });

    const { errors } = await client.previewFile(
      buildFile(`${HEADER},Installment months`, 'A,Phone,,9000,5,12'),
    );

    expect(errors[0].message).toContain('12 at 3% from 5000');
  });

  it.each([
    [['A,,,100,5'], 2, 'Product', 'Required'],
    [['A,Pizza,,,5'], 2, 'Price', 'Required'],
    [['A,Pizza,,-1,5'], 2, 'Price', 'Enter 0 or more'],
    [['A,Pizza,,100,many'], 2, 'Stock', 'Enter a whole number'],
    [['A,Pizza,,100,5', 'A,Soda,,50,5'], 3, 'SKU', 'Already in row 2. Keep one of the two rows'],
    [['A,Pizza,Small,100,5', 'B,Pizza,Small,100,5'], 3, 'Variant', 'Used above'],
  ])('refuses the rows %j', async (rows, rowNumber, column, message) => {
    const { errors } = await client.previewFile(buildFile(HEADER, ...rows));

    expect(errors).toMatchObject([{ rowNumber, column, message }]);
  });

  it('refuses rows of one product that disagree', async () => {
    const { errors } = await client.previewFile(
      buildFile(`${HEADER},Section`, 'A,Pizza,Small,100,5,Mains', 'B,Pizza,Large,200,5,Sides'),
    );

    expect(errors).toMatchObject([{ rowNumber: 3, column: 'Section', value: 'Sides' }]);
  });

  it('refuses a SKU that lost its leading zeros', async () => {
    await createProduct(store, { name: 'Pizza', variant: { sku: '00123' } });

    const { errors } = await client.previewFile(buildFile(HEADER, '123,Pizza,,100,5'));

    expect(errors[0].message).toContain('has the SKU 00123');
  });
});

describe('current SKUs', () => {
  let product;

  beforeEach(async () => {
    product = await createProduct(store, {
      name: 'Pizza',
      section: 'Mains',
      variant: { sku: 'A', salePriceCentavos: 8_000, soldOut: true },
    });
  });

  it('updates only the columns in the file', async () => {
    await client.importFile(buildFile('SKU,Price', 'A,120'));

    expect(await client.listRecords('products')).toMatchObject([
      {
        section: 'Mains',
        variants: [{ priceCentavos: 12_000, salePriceCentavos: 8_000, stock: 100, soldOut: true }],
      },
    ]);
  });

  it('renames the product', async () => {
    await client.importFile(buildFile('SKU,Product', 'A,Calzone'));

    expect(await client.listRecords('products')).toMatchObject([
      { id: product.id, name: 'Calzone' },
    ]);
  });

  it('ends a sale whose cell is empty', async () => {
    await client.importFile(buildFile('SKU,Sale price', 'A,'));

    expect(await client.listRecords('products')).toMatchObject([
      { variants: [{ salePriceCentavos: null }] },
    ]);
  });

  it('does not change the same SKU in another store', async () => {
    const otherStore = await createStore();
    await createProduct(otherStore, { variant: { sku: 'A' } });

    await client.importFile(buildFile('SKU,Price', 'A,120'));

    expect(await client.listRecords('products', { storeId: otherStore.id })).toMatchObject([
      { variants: [{ priceCentavos: 10_000 }] },
    ]);
  });

  it('refuses a price below the current sale price', async () => {
    const { errors } = await client.previewFile(buildFile('SKU,Price', 'A,70'));

    expect(errors).toMatchObject([{ column: 'Sale price', message: 'Enter less than the price' }]);
  });

  it('previews each changed field with both values', async () => {
    const { id } = await client.previewFile(buildFile('SKU,Price,Stock', 'A,120,100'));

    const response = await client.admin.get(`/admin/imports/${id}/changes?action=update`);

    expect(response.body.items).toEqual([
      {
        rowNumber: 2,
        label: 'Pizza',
        detail: 'A · Hurno, Bay City',
        fields: [{ column: 'Price', from: '₱100.00', to: '₱120.00' }],
      },
    ]);
  });
});

describe('exports', () => {
  it.each([
    '=SUM(A1)',
    '+Plus',
    '-10%',
    '@home',
    "'=quoted",
    '00123',
    '1.2E+5',
    '#N/A',
    'a "b", c;\nd',
    'Piña 🍍',
  ])('changes nothing when it imports an export with the text %j', async text => {
    await createProduct(store, {
      name: text,
      description: text,
      perk: text,
      variant: { sku: 'A', name: text },
    });
    await createProduct(store, { variant: { sku: text } });

    const preview = await client.previewFile(await client.exportFile());

    expect(preview).toMatchObject({ errors: [], unchangedCount: 2 });
  });

  it('changes nothing when it imports an export with every column filled', async () => {
    const plans = [
      await createInstallmentPlan(),
      await createInstallmentPlan({ interestPct: 2.5 }),
      await createInstallmentPlan({ months: 3 }),
    ];
    const product = await createProduct(store, {
      imageUrls: ['b', 'a'].map(letter => `/media/${letter.repeat(32)}.webp`),
      installmentPlanIds: [plans[1].id, plans[2].id],
      variant: { name: 'Small', priceCentavos: 129_905, salePriceCentavos: 1_999 },
    });
    await createVariant(product, { name: 'Large' });

    const preview = await client.previewFile(await client.exportFile());

    expect(preview).toMatchObject({ errors: [], notices: [], unchangedCount: 2 });
  });

  it('changes nothing when it imports a description with Windows line breaks', async () => {
    await createProduct(store, { description: 'Thin crust\r\nServes 4' });

    expect((await client.previewFile(await client.exportFile())).unchangedCount).toBe(1);
  });

  it('exports only the chosen mall', async () => {
    await createProduct(store, { name: 'Pizza', variant: { sku: 'A' } });
    await createProduct(await createStore());

    const lines = await client.exportFile({ mallId: store.mallId });

    expect(lines.slice(1)).toEqual(['Bay City,Hurno,A,Pizza,,100,,100,,,Yes,,,,100\r', '']);
  });
});
