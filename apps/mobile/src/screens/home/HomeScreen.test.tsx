import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../test/actions';
import { server, useAppServer } from '../../../test/appServer';
import { deferResponses, recordRequestPaths } from '../../../test/interceptRequests';
import { renderSignedInApp, restartApp } from '../../../test/renderApp';
import { PageCarousel } from '../../components/PageCarousel';

useAppServer();

async function createShopper(mallOverrides = {}) {
  const mall = await server.createMall(mallOverrides);
  await server.createProduct(await server.createStore({ mallId: mall.id }), { name: 'Sisig' });
  return server.createUser({ preferredMallId: mall.id });
}

async function openHome(user) {
  const services = await renderSignedInApp({ user });
  await screen.findByText('Sisig');
  return services;
}

async function openHomeUntilCached() {
  const services = await openHome(await createShopper());
  await waitFor(() => expect(services.storedItems.get('persist:api')).toContain('Sisig'));
  return services;
}

async function openHomeWithBanners() {
  await server.createPromo({ kind: 'banner' });
  await server.createPromo({ kind: 'banner' });
  await openHome(await createShopper());
}

it('needs only one content request besides the cart', async () => {
  const user = await createShopper();
  await server.createPromo({ kind: 'banner' });
  await server.createCoupon({ brandName: 'Ginhawa Spa' });
  await server.createEvent({ mallId: user.preferredMallId });
  const paths = recordRequestPaths();

  const services = await openHome(user);
  await waitFor(() => expect(services.storedItems.get('persist:api')).toContain('Sisig'));

  expect(paths.filter(path => path !== '/me').sort()).toEqual(['/cart', '/home']);
});

it('shows the cached content before any response after a restart', async () => {
  const services = await openHomeUntilCached();
  deferResponses(() => true);

  restartApp({ services });

  expect(await screen.findByText('Sisig')).toBeOnTheScreen();
});

it('says that a page never visited is not saved while offline', async () => {
  const services = await openHomeUntilCached();
  services.network.setConnected(false);
  restartApp({ services });

  await pressButton(/^Sisig/);

  expect(await screen.findByText('This page isn’t saved yet')).toBeOnTheScreen();
});

it('loads an unsaved page when the connection returns', async () => {
  const services = await openHome(await createShopper());
  services.network.setConnected(false);
  await pressButton(/^Sisig/);
  await screen.findByText('This page isn’t saved yet');

  services.network.setConnected(true);

  expect(await screen.findByRole('heading', { name: 'Sisig' })).toBeOnTheScreen();
});

it('shows the empty state at a mall without promos', async () => {
  await openHome(await createShopper());

  expect(screen.getByText('No promos at this mall yet')).toBeOnTheScreen();
});

it('counts unread notifications on the bell', async () => {
  const user = await createShopper();
  await server.createNotification(user.id);

  await openHome(user);

  expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

it('offers parking at a deals-only mall', async () => {
  await openHome(await createShopper({ fullService: false }));

  await pressButton(/Skip the line at parking/);

  expect(await screen.findByRole('heading', { name: 'Pay parking' })).toBeOnTheScreen();
});

it('plays the banners while Home is focused', async () => {
  await openHomeWithBanners();

  expect(screen.UNSAFE_getByType(PageCarousel).props.autoplay).toBe(true);
});

it('stops the banners while another tab is focused', async () => {
  await openHomeWithBanners();

  await pressControl('tab', 'Profile');

  await waitFor(() => expect(screen.UNSAFE_getByType(PageCarousel).props.autoplay).toBe(false));
});
