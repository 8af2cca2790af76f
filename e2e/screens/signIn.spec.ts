import { test } from '../support/demoTest';
import { NARROW_SIZE } from '../support/Phone';

test('sign-in', async ({ phone }) => {
  await phone.openApp();
  await phone.waitForText('Send code');
  await phone.captureScreen('welcome-default');
  await phone.captureAtSize('welcome-narrow', NARROW_SIZE);
  await phone.pressButton('Send code');
  await phone.captureScreen('welcome-invalid');
  await phone.fillField('Mobile number', '917 555 0142');
  await phone.setDeviceOption('Network', 'Airplane mode');
  await phone.pressButton('Send code');
  await phone.captureScreen('welcome-offline');
  await phone.setDeviceOption('Network', 'Online');
  await phone.pressButton('Try again');
  await phone.fillField('6-digit code', '482');
  await phone.captureScreen('code-default');
  await phone.captureAtSize('code-narrow', NARROW_SIZE);
  await phone.fillField('6-digit code', '482000');
  await phone.waitForText('Wrong or expired code');
  await phone.captureScreen('code-error');
});

test('mall picker', async ({ phone, server, shopper }) => {
  await phone.captureStates('mall-picker', {
    user: await server.createUser(),
    link: '',
    text: 'Nearest to you',
  });
  await phone.pressControl('radio', 'Map');
  await phone.captureScreen('mall-picker-map');
  await phone.fillField('Search by mall or city', 'Iloilo');
  await phone.captureScreen('mall-picker-empty');

  await phone.openApp({ user: shopper });
  await phone.setDeviceOption('Location', 'Permission denied');
  await phone.pressButton(/switch mall/);
  await phone.waitForText('Location is off');
  await phone.captureScreen('mall-picker-denied');
});

test('expired token', async ({ phone, server, mall }) => {
  await phone.openApp({
    user: await server.createUser({ preferredMallId: mall.id }),
  });
  await phone.waitForText(mall.name);
  await server.setClock('2027-06-01T12:00:00+08:00');
  await phone.page.reload();
  await phone.waitForText('You’ve been signed out');
  await phone.captureScreen('welcome-token-expired');
});
