import { expect } from '@playwright/test';
import { test } from '../support/adminTest';

test.beforeEach(async ({ admin, server }) => {
  const { id: eventId } = await server.createEvent();
  await server.createRegistration({ eventId, userId: (await server.createUser()).id, name: 'Bea' });
  await admin.signIn({ path: `/events/${eventId}/show` });
});

test('undoing a check-in offers it again', async ({ admin: { page } }) => {
  await page.getByRole('button', { name: 'Check in Bea' }).click();

  await page.getByRole('button', { name: 'Undo check-in of Bea' }).click();

  await expect(page.getByRole('button', { name: 'Check in Bea' })).toBeVisible();
});

test('removing the only guest empties the list', async ({ admin: { page } }) => {
  await page.getByRole('button', { name: 'Remove Bea' }).click();

  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();

  await expect(page.getByText('Nobody has registered yet')).toBeVisible();
});
