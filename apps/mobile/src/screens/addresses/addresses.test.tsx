import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { fillField, pressButton, pressControl } from '../../../test/actions';
import { server, useAppServer } from '../../../test/appServer';
import { emitDeviceEvent } from '../../../test/nativeEvents';
import { createTestServices, renderSignedInApp } from '../../../test/renderApp';
import { createShopper, fillAddressFields } from '../../../test/shopping';

useAppServer();

async function fillNewAddress(services = createTestServices()) {
  const user = await createShopper({ distanceKm: null });
  await renderSignedInApp({ user, services, link: 'addresses' });
  await pressButton('Add an address');
  await fillAddressFields();
}

it('saves the pin from the phone’s location', async () => {
  await fillNewAddress();

  await pressButton('Use my location');
  await screen.findByText('Your rider will come here');
  await pressButton('Save address');

  expect(await screen.findByText('2.5 km from Pasyal Bay City')).toBeOnTheScreen();
});

it('saves the pin from a map gesture', async () => {
  await fillNewAddress();

  fireGestureHandler(getByGestureTestId('map-pan'), [{ translationX: 0, translationY: 400 }]);
  await screen.findByText('Your rider will come here');
  await pressButton('Save address');

  expect(await screen.findByText('1.3 km from Pasyal Bay City')).toBeOnTheScreen();
});

it('saves typed coordinates in a build without a map', async () => {
  await fillNewAddress({ ...createTestServices(), MapView: undefined });

  await fillField('Coordinates', '(14.544, 120.982)');
  await pressButton('Save address');

  expect(await screen.findByText('1.3 km from Pasyal Bay City')).toBeOnTheScreen();
});

it('unmounts the map while the keyboard is open', async () => {
  await fillNewAddress();

  emitDeviceEvent('keyboardWillShow', { endCoordinates: { screenY: 544, height: 300 } });

  expect(screen.queryByLabelText('Map', { includeHiddenElements: true })).toBeNull();
});

it('keeps a typed name when Other is pressed again', async () => {
  await fillNewAddress();
  await pressControl('radio', 'Other');
  await fillField('Address name', 'Dorm');

  await pressControl('radio', 'Other');

  expect(screen.getByLabelText('Address name')).toHaveDisplayValue('Dorm');
});

it('refuses to save the initial pin', async () => {
  await fillNewAddress();

  await pressButton('Save address');

  expect(await screen.findByText('Set your pin first')).toBeOnTheScreen();
});

it('says that the map still works when location is denied', async () => {
  const services = createTestServices();
  services.location.result = { status: 'denied' };
  await fillNewAddress(services);

  await pressButton('Use my location');

  expect(await screen.findByText('You can still move the map to your door.')).toBeOnTheScreen();
});

it('keeps the pin of an edited address', async () => {
  await renderSignedInApp({ user: await createShopper({ distanceKm: 5 }), link: 'addresses' });

  await pressButton('Edit Home');
  await fillField('City', 'Pasay');
  await pressButton('Save address');

  await screen.findByText('18 Sampaguita St, San Antonio, Pasay');
  expect(screen.getByText('5.0 km from Pasyal Bay City')).toBeOnTheScreen();
});

it('moves the default to another address', async () => {
  const user = await createShopper();
  const { id: userId, mall } = user;
  await server.createAddress({ userId, mall, distanceKm: 8, label: 'Work', isDefault: false });
  await renderSignedInApp({ user, link: 'addresses' });

  await pressButton('Make Work the default');

  expect(await screen.findByRole('button', { name: 'Make Home the default' })).toBeOnTheScreen();
});

it('deletes an address after confirmation', async () => {
  await renderSignedInApp({ user: await createShopper(), link: 'addresses' });

  await pressButton('Delete Home');
  await pressButton('Delete address');

  expect(await screen.findByText('No addresses yet')).toBeOnTheScreen();
});
