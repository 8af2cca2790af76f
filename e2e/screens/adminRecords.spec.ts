import { TEST_ADMIN } from '../../apps/server/dev/testLogins';
import { demoTest as test } from '../support/adminTest';

const RESOURCES = [
  'malls',
  'brands',
  'stores',
  'products',
  'installment-plans',
  'promos',
  'coupons',
  'vouchers',
  'loyalty-cards',
  'member-offers',
  'events',
  'communities',
  'posts',
  'parking-tickets',
  'staff',
];

async function openRow(admin, text = '') {
  await admin.getRow(text).getByRole('link').first().click();
  await admin.waitForText('Save changes');
  await admin.waitUntilLoaded();
}

test('admin sign-in', async ({ admin }) => {
  await admin.openPath('/login');
  await admin.captureScreen('sign-in-default');
  await admin.fillFields({ 'Email or mobile number': TEST_ADMIN.authId });
  await admin.clickButton('Send code');
  await admin.fillFields({ '6-digit code': '482000' });
  await admin.clickButton('Sign in');
  await admin.waitForText('Wrong or expired code');
  await admin.captureScreen('sign-in-error');
});

test('admin record pages', async ({ admin }) => {
  test.slow();
  await admin.signIn({ path: '/malls' });
  for (const resource of RESOURCES) {
    await admin.openPath(`/${resource}`);
    await admin.captureScreen(`${resource}-default`);
    await openRow(admin);
    await admin.captureScreen(`${resource}-edit`);
  }
});

test('admin list states', async ({ admin }) => {
  await admin.signIn({ path: '/audit-entries' });
  await admin.captureScreen('audit-empty');
  await admin.openPath('/unknown');
  await admin.captureScreen('not-found-default');
  await admin.captureStates('products', '/products');
  await admin.page.getByRole('searchbox').fill('xylophone');
  await admin.waitForText('No matches');
  await admin.captureScreen('products-empty');
  await admin.page.setViewportSize({ width: 420, height: 900 });
  await admin.openPath('/vouchers');
  await admin.captureScreen('vouchers-narrow');
  await openRow(admin);
  await admin.captureScreen('vouchers-edit-narrow');
});

test('admin form states', async ({ admin, mall }) => {
  await admin.signIn({ path: '/products/create' });
  await admin.fillFields({ Price: '12,50' });
  await admin.clickButton('Add product');
  await admin.waitForText('Not saved');
  await admin.getByRole('combobox', 'Store').fill('kusina bay');
  await admin.waitForText('Kusina Luntian, Pasyal Bay City');
  await admin.captureScreen('products-invalid');
  await admin.clickLink('Products');
  await admin.waitForText('Discard your changes?');
  await admin.captureScreen('products-discard');
  await admin.clickDialogButton('Discard changes');

  await admin.page.getByRole('searchbox').fill('tala air');
  await openRow(admin, 'Tala Air');
  await admin.getByRole('textbox', 'Stock').last().fill('250');
  await admin.captureScreen('products-variants');
  await admin.clickButton('Save changes');
  await admin.waitForText('Changes saved');

  await admin.openPath(`/malls/${mall.id}`);
  await admin.clickButton(/ key$/);
  await admin.clickDialogButton(/ key$/);
  await admin.waitForText('Copy this key now');
  await admin.captureScreen('malls-gate-key');
  await admin.clickButton('Delete');
  await admin.clickDialogButton('Delete');
  await admin.waitForText('It still has stores');
  await admin.captureScreen('malls-delete-refused');

  await admin.openPath('/audit-entries');
  await admin.captureScreen('audit-default');
  await admin.getRow('Tala Air').getByRole('button').first().click();
  await admin.captureScreen('audit-details');
});

test('admin guest list', async ({ admin, server, mall }) => {
  const { id: eventId } = await server.createEvent({
    mallId: mall.id,
    title: 'Latte Art Workshop',
  });
  const registrations = [];
  for (const [name, headcount] of [
    ['Maria Santos', 3],
    ['Paolo Lim', 1],
    ['Bea Villanueva', 2],
  ])
    registrations.push(
      await server.createRegistration({
        eventId,
        name,
        headcount,
        userId: (await server.createUser()).id,
      }),
    );
  await admin.signIn({ path: `/events/${eventId}/show` });
  await admin.fillFields({ 'Ticket code': registrations[0].ticketCode });
  await admin.clickButton('Check in');
  await admin.waitForText('In at 12:00 PM');
  await admin.captureScreen('guest-list-default');
});
