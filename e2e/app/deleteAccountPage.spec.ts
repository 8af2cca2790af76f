import { expect } from '@playwright/test';
import { test } from '../support/test';

test('requests deletion from the public page with a sign-in code', async ({
  page,
  server,
  serverProcess,
}) => {
  await server.createUser({ authId: '+639171234567' });
  await page.goto(`${serverProcess.url}/delete-account`);

  await page.getByLabel('mobile number or email').fill('0917 123 4567');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await server.getLatestCode());
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('status')).toContainText('Your account will be deleted');
  expect((await server.getUserByAuthId('+639171234567')).deletionRequestedAt).not.toBeNull();
});
