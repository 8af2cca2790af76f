import { expect } from '@playwright/test';
import { test } from '../support/adminTest';

let product;

test.beforeEach(async ({ admin, server }) => {
  product = await server.createProduct(await server.createStore(), {
    name: 'Adobo',
    variant: { stock: 10 },
  });
  await admin.signIn({ path: `/products/${product.id}` });
});

async function saveChanges(admin) {
  await admin.clickButton('Save changes');
  await admin.waitForText('Changes saved');
}

test('saves typed pesos as centavos', async ({ admin, server }) => {
  await admin.getByRole('textbox', 'Price').clear();
  await admin.page.keyboard.type('₱1,299.05');

  await saveChanges(admin);

  expect((await server.getVariant(product.variant.id)).priceCentavos).toBe(129_905);
});

test('refuses an amount with a decimal comma', async ({ admin }) => {
  await admin.fillFields({ Price: '12,50' });

  await admin.clickButton('Save changes');

  await expect(admin.getByRole('textbox', 'Price')).toHaveAccessibleDescription(
    'Enter a valid number',
  );
});

test('shows a server error at its field', async ({ admin, server }) => {
  await server.createProduct(
    { id: product.storeId, mallId: product.mallId },
    { name: 'Sinigang', variant: { sku: 'SOUP' } },
  );
  await admin.fillFields({ SKU: 'SOUP' });

  await admin.clickButton('Save changes');

  await expect(admin.getByRole('textbox', 'SKU')).toHaveAccessibleDescription(
    'Sinigang has this SKU',
  );
});

test('keeps what was typed when saving fails', async ({ admin, context }) => {
  await admin.fillFields({ Name: 'Chicken adobo' });
  await context.setOffline(true);
  await admin.clickButton('Save changes');
  await admin.waitForText('Not saved. We can’t reach the server.');
  await context.setOffline(false);

  await saveChanges(admin);

  await expect(admin.getRow('Chicken adobo')).toBeVisible();
});

test('keeps stock that was sold while the form was open', async ({ admin, server }) => {
  await server.updateVariant(product.variant.id, { stock: 7 });
  await admin.fillFields({ Name: 'Chicken adobo' });

  await saveChanges(admin);

  expect((await server.getVariant(product.variant.id)).stock).toBe(7);
});

test('replaces stock that changed meanwhile only on a second save', async ({ admin, server }) => {
  await server.updateVariant(product.variant.id, { stock: 7 });
  await admin.fillFields({ Stock: '50' });
  await admin.clickButton('Save changes');
  await admin.waitForText('Changed to 7 meanwhile');

  await saveChanges(admin);

  expect((await server.getVariant(product.variant.id)).stock).toBe(50);
});

test('adds a variant', async ({ admin }) => {
  await admin.fillFields({ 'Variant name': 'Solo' });
  await admin.clickButton('Add variant');
  for (const text of ['Family', 'FAMILY', '450', '', '5']) {
    await admin.page.keyboard.type(text);
    await admin.page.keyboard.press('Tab');
  }

  await saveChanges(admin);

  await expect(admin.getRow('Adobo')).toContainText('2 variants');
});

test('saves a plan that was found by searching', async ({ admin, server }) => {
  await server.createInstallmentPlan({ months: 3 });
  await server.createInstallmentPlan({ months: 6 });
  await admin.getByRole('combobox', 'Installment plans (optional)').pressSequentially('6 mon');
  await expect(admin.page.getByRole('option')).toHaveText(['6 months at 0%']);
  await admin.page.getByRole('option').click();
  await saveChanges(admin);

  await admin.getRow('Adobo').click();

  await expect(admin.getByRole('button', '6 months at 0%')).toBeVisible();
});

test('names the accepted formats for a file that is not an image', async ({ admin }) => {
  await admin.page.locator('input[type="file"]').setInputFiles({
    name: 'menu.png',
    mimeType: 'image/png',
    buffer: Buffer.from('not an image'),
  });

  await expect(admin.page.getByText('Use a JPEG, PNG or WebP image.')).toBeVisible();
});

test('asks before leaving with unsaved changes', async ({ admin }) => {
  await admin.fillFields({ Name: 'Chicken adobo' });

  await admin.clickLink('Malls');
  await admin.clickDialogButton('Keep editing');

  await expect(admin.getByRole('textbox', 'Name')).toHaveValue('Chicken adobo');
});

test('leaves an unchanged form without asking', async ({ admin }) => {
  await admin.clickLink('Malls');

  await expect(admin.page.locator('h1')).toHaveText('Malls');
});
