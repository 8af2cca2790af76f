import { expect } from '@playwright/test';
import { test } from '../support/adminTest';

async function signInWithCode(admin, server, recipient) {
  await admin.openPath('/malls');
  await admin.fillFields({ 'Email or mobile number': recipient });
  await admin.clickButton('Send code');
  await admin.waitForText('Enter your code');
  await admin.fillFields({ '6-digit code': await server.getLatestCode(recipient) });
  await admin.clickButton('Sign in');
}

test('opens the requested page after an admin signs in', async ({ admin, server }) => {
  await server.createUser({ authId: 'ana@example.com', role: 'admin' });

  await signInWithCode(admin, server, 'ana@example.com');

  await expect(admin.page.locator('h1')).toHaveText('Malls');
});

test('refuses to sign in a shopper', async ({ admin, server }) => {
  await signInWithCode(admin, server, 'shopper@example.com');

  await expect(admin.page.getByText('This account isn’t an admin')).toBeVisible();
});

test('asks for a new sign-in after signing out', async ({ admin }) => {
  await admin.signIn({ path: '/malls' });
  await admin.clickButton('Sign out');
  await admin.waitForText('Send code');

  await admin.openPath('/brands');

  await expect(admin.page.locator('h1')).toHaveText('Sign in');
});

test('asks for a new sign-in when the token has expired', async ({ admin, server }) => {
  await admin.signIn({ path: '/malls' });
  await server.setClock('2027-02-01T12:00:00+08:00');

  await admin.clickLink('Brands');

  await expect(admin.page.locator('h1')).toHaveText('Sign in');
});

test('pages through a list', async ({ admin, server }) => {
  for (let number = 10; number < 36; number++)
    await server.createBrand({ name: `Brand ${number}` });
  await admin.signIn({ path: '/brands' });

  await admin.clickButton('Next');

  await expect(admin.page.locator('tbody tr')).toHaveText([/Brand 35/]);
});

test('searches a list', async ({ admin, server }) => {
  await server.createBrand({ name: 'Hurno Pizza' });
  await server.createBrand({ name: 'Tsaa Tambayan' });
  await admin.signIn({ path: '/brands' });

  await admin.page.getByRole('searchbox').pressSequentially('tsaa tam');

  await expect(admin.page.locator('tbody tr')).toHaveText([/Tsaa Tambayan/]);
});

test('empties the search field when filters are cleared', async ({ admin }) => {
  await admin.signIn({ path: '/brands' });
  await admin.page.getByRole('searchbox').fill('tsaa');

  await admin.clickButton('Clear filters');

  await expect(admin.page.getByRole('searchbox')).toHaveValue('');
});

test('deletes a record after confirmation', async ({ admin, server }) => {
  const brand = await server.createBrand();
  await admin.signIn({ path: `/brands/${brand.id}` });

  await admin.clickButton('Delete');
  await admin.clickDialogButton('Delete');

  await expect(admin.page.getByText('No brands yet')).toBeVisible();
});

test('explains why a record cannot be deleted', async ({ admin, server }) => {
  const { mallId } = await server.createStore();
  await admin.signIn({ path: `/malls/${mallId}` });

  await admin.clickButton('Delete');
  await admin.clickDialogButton('Delete');

  await expect(admin.page.getByRole('alert')).toHaveText(
    'It still has stores. Delete those first.',
  );
});

test('shows a new gate key', async ({ admin, server }) => {
  await admin.signIn({ path: `/malls/${(await server.createMall()).id}` });

  await admin.clickButton('Create key');
  await admin.clickDialogButton('Create key');

  await expect(admin.page.locator('code')).toHaveText(/^[\w-]{43}$/);
});

test('checks in tickets that a handheld scanner types one after another', async ({
  admin,
  server,
}) => {
  const { id: eventId } = await server.createEvent();
  const ticketCodes = ['H7RM42KD9XQ2', 'B3TW85NC6YP4'];
  for (const ticketCode of ticketCodes)
    await server.createRegistration({
      eventId,
      ticketCode,
      name: ticketCode,
      userId: (await server.createUser()).id,
    });
  await admin.signIn({ path: `/events/${eventId}/show` });

  for (const ticketCode of ticketCodes) {
    await expect(admin.getByRole('textbox', 'Ticket code')).toHaveValue('');
    await admin.page.keyboard.type(`${ticketCode}\n`);
    await admin.waitForText(`${ticketCode} is checked in`);
  }

  await expect(admin.getByRole('group', 'Checked in')).toHaveText('Checked in2');
});

test('adjusts the points of a loyalty card', async ({ admin, server }) => {
  await admin.signIn({ path: `/loyalty-cards/${(await server.createLoyaltyCard()).id}` });

  await admin.clickButton('Adjust points');
  await admin.fillFields({ Points: '1,250', Reason: 'Birthday bonus' });
  await admin.clickDialogButton('Save adjustment');

  await expect(admin.getRow('Birthday bonus')).toContainText('+1,250');
});
