import { test } from '../support/demoTest';
import { NARROW_SIZE } from '../support/Phone';

test('profile', async ({ phone, shopper }) => {
  await phone.openApp({ user: shopper, link: 'profile' });
  await phone.waitForText('Appearance');
  await phone.captureScreen('profile-default');
  await phone.captureAtSize('profile-full', { height: 1_260 });
  await phone.captureAtSize('profile-narrow', NARROW_SIZE);
  await phone.pressButton('Sign out');
  await phone.captureScreen('profile-sign-out');
  await phone.pressButton('Stay signed in');

  await phone.pressButton(/Edit profile/);
  await phone.captureScreen('edit-profile-default');
  await phone.fillField('Mobile number', '0917');
  await phone.pressButton('Save');
  await phone.captureScreen('edit-profile-invalid');
  await phone.pressButton('Close');
  await phone.captureScreen('edit-profile-discard');
  await phone.pressButton('Keep editing');
  await phone.fillField('Mobile number', '0917 555 0199');
  await phone.setDeviceOption('Network', 'Airplane mode');
  await phone.captureScreen('edit-profile-offline');
  await phone.setDeviceOption('Network', 'Online');
  // The request never reaches the server, so the button stays busy.
  await phone.page.route(`${phone.apiUrl}/me`, () => {});
  await phone.pressButton('Save');
  await phone.captureScreen('edit-profile-submitting');
});

test('help and privacy', async ({ phone, server, shopper }) => {
  const linksByScreen = {
    help: 'help',
    terms: 'legal/terms',
    privacy: 'legal/privacy',
    'data-export': 'account/data',
    'delete-account': 'account/delete',
  };
  for (const [screenName, link] of Object.entries(linksByScreen)) {
    await phone.openApp({ user: shopper, link });
    await phone.getByRole('button', 'Back').waitFor();
    await phone.captureScreen(`${screenName}-default`);
  }
  await phone.pressButton('Delete my account');
  await phone.captureScreen('delete-account-confirm');

  await phone.openApp({
    user: await server.createUser({ deletionRequestedAt: new Date('2027-01-07') }),
  });
  await phone.waitForText('Keep your account?');
  await phone.captureScreen('keep-account-default');
  await phone.page.goto(`${phone.apiUrl}/delete-account`);
  await phone.captureScreen('delete-account-web');
});

test('payment history', async ({ phone, server, shopper, mall }) => {
  await phone.captureStates('payment-history', { user: shopper, link: 'payments', text: 'Paid' });
  await phone.openApp({
    user: await server.createUser({ preferredMallId: mall.id }),
    link: 'payments',
  });
  await phone.waitForText('No payments yet');
  await phone.captureScreen('payment-history-empty');
});

test('notifications', async ({ phone, server, mall }) => {
  const user = await server.createUser({ preferredMallId: mall.id, mutedTopics: ['parking'] });
  await phone.openApp({ user, link: 'notifications' });
  await phone.waitForText('You’re all caught up');
  await phone.captureScreen('notifications-empty');

  await server.advanceClock({ minutes: -1_300 });
  await server.createNotification(user.id, {
    topic: 'rewards',
    title: 'You earned 3 points',
    body: 'From your order at Kusina Luntian.',
  });
  await server.createNotification(user.id, {
    topic: 'events',
    title: 'Paws on Parade is cancelled',
    body: 'Your registration no longer applies.',
  });
  await phone.pressButton('Mark all as read');
  await server.resetControls();
  await server.createNotification(user.id);
  await phone.captureStates('notifications', {
    user,
    link: 'notifications',
    text: 'Order accepted',
  });
  await phone.captureStates('notification-settings', {
    user,
    link: 'notifications/settings',
    text: 'Points you earn',
  });
});
