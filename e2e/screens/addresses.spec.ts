import { NARROW_SIZE } from '../support/Phone';
import { test } from '../support/orderingTest';

test('address list', async ({ phone, shopper }) => {
  await phone.captureStates('addresses', { user: shopper, link: 'addresses', text: 'Default' });
  await phone.pressButton('Delete Work');
  await phone.captureScreen('addresses-delete');
  await phone.pressButton('Keep it');
  await phone.pressButton('Edit Work');
  await phone.captureScreen('address-form-default');
});

test('new address', async ({ phone, server, mall }) => {
  const user = await server.createUser({ preferredMallId: mall.id });
  await phone.openApp({ user, link: 'addresses' });
  await phone.waitForText('No addresses yet');
  await phone.captureScreen('addresses-empty');
  await phone.pressButton('Add an address');
  await phone.captureAtSize('address-form-narrow', NARROW_SIZE);
  await phone.setDeviceOption('Location', 'Permission denied');
  await phone.pressButton('Use my location');
  await phone.captureScreen('address-form-denied');
  await phone.pressButton('Save address');
  await phone.captureScreen('address-form-invalid');
});
