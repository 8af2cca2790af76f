import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from '../../../test/actions';
import { server, useAppServer } from '../../../test/appServer';
import { setAppState } from '../../../test/nativeEvents';
import { createTestServices, renderSignedInApp, restartApp } from '../../../test/renderApp';
import { waitUntilCached } from '../../../test/shopping';

useAppServer();

async function openMallPicker(services = createTestServices()) {
  await server.createMall({ name: 'Pasyal Las Piñas', city: 'Las Piñas', lat: 14.44 });
  await server.createMall({
    name: 'Pasyal Clark',
    city: 'Angeles',
    lat: 15.17,
    fullService: false,
  });
  await renderSignedInApp({ user: await server.createUser(), services });
  await screen.findByText('Pasyal Clark');
  return services;
}

function expectListedMalls(expectedNames) {
  const cards = screen.getAllByRole('radio', { name: /^Pasyal/ });
  expect(cards).toHaveLength(expectedNames.length);
  expectedNames.forEach((name, index) =>
    expect(cards[index]).toHaveTextContent(name, { exact: false }),
  );
}

it('lists malls by distance when location is granted', async () => {
  await openMallPicker();
  await screen.findByText('Nearest to you');

  expectListedMalls(['Pasyal Las Piñas', 'Pasyal Clark']);
});

it('lists malls by name when location is denied', async () => {
  const services = createTestServices();
  services.location.result = { status: 'denied' };

  await openMallPicker(services);
  await screen.findByText('Location is off');

  expectListedMalls(['Pasyal Clark', 'Pasyal Las Piñas']);
});

it('lists malls by distance after location is allowed in Settings', async () => {
  const services = createTestServices();
  const grantedResult = services.location.result;
  services.location.result = { status: 'denied' };
  await openMallPicker(services);

  await pressButton('Open Settings');
  setAppState('background');
  services.location.result = grantedResult;
  setAppState('active');

  expect(await screen.findByText('Nearest to you')).toBeOnTheScreen();
});

it('labels a mall without delivery "Deals & services"', async () => {
  await openMallPicker();

  expect(screen.getByRole('radio', { name: /Pasyal Clark/ })).toHaveTextContent(/Deals & services/);
});

it('finds a city typed without its accent', async () => {
  await openMallPicker();

  await fillField('Search by mall or city', 'las pinas');

  expectListedMalls(['Pasyal Las Piñas']);
});

it('selects a mall from its map marker', async () => {
  await openMallPicker();
  await screen.findByText('Nearest to you');

  await pressControl('radio', 'Map');
  await pressButton('Pasyal Clark marker');

  expect(screen.getByRole('button', { name: 'Explore Pasyal Clark' })).toBeOnTheScreen();
});

it('offers no map in a build without a Maps key', async () => {
  await openMallPicker({ ...createTestServices(), MapView: undefined });

  expect(screen.queryByRole('radio', { name: 'Map' })).toBeNull();
});

it('shows the cached malls after an offline restart', async () => {
  const services = await openMallPicker();
  await waitUntilCached(services, 'Pasyal Clark');
  services.network.setConnected(false);

  restartApp({ services });

  expect(await screen.findByText('Pasyal Clark')).toBeOnTheScreen();
});
