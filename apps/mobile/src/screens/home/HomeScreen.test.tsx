import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../test/actions';
import { server, useAppServer } from '../../../test/appServer';
import { deferResponses, recordRequestPaths } from '../../../test/interceptRequests';
import { renderSignedInApp, restartApp } from '../../../test/renderApp';
import { waitUntilCached } from '../../../test/shopping';
import { PageCarousel } from '../../components/PageCarousel';

useAppServer();

async function createShopperWithCatalog(mallOverrides = {}) {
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
  const services = await openHome(await createShopperWithCatalog());
  await waitUntilCached(services, 'Sisig');
  return services;
}

async function openHomeWithBanners() {
  await server.createPromo({ kind: 'banner' });
  await server.createPromo({ kind: 'banner' });
  await openHome(await createShopperWithCatalog());
}

it('requests only its content and the cart before the content arrives', async () => {
  const paths = recordRequestPaths();
  const homeRequest = deferResponses(request => request.url === '/home');
  const cartRequest = deferResponses(request => request.url === '/cart');

  await renderSignedInApp({ user: await createShopperWithCatalog() });
  await Promise.all([homeRequest.firstResponse, cartRequest.firstResponse]);

  expect(paths.filter(path => path !== '/me').sort()).toEqual(['/cart', '/home']);
});

it('shows every section from one response', async () => {
  const user = await createShopperWithCatalog();
  await server.createPromo({ kind: 'banner' });
  await server.createPromo({ kind: 'sale' });
  await server.createCoupon({ brandName: 'Ginhawa Spa' });
  await server.createEvent({ mallId: user.preferredMallId });
  deferResponses(request => !['/me', '/home'].includes(request.url));

  await openHome(user);

  for (const name of [
    'Deals for you',
    'Popular in this mall',
    'Sale events',
    'Restaurants open now',
    'Coming up',
  ])
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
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

  expect(await screen.findByText('This page needs a connection')).toBeOnTheScreen();
});

it('loads an unsaved page when the connection returns', async () => {
  const services = await openHome(await createShopperWithCatalog());
  services.network.setConnected(false);
  await pressButton(/^Sisig/);
  await screen.findByText('This page needs a connection');

  services.network.setConnected(true);

  expect(await screen.findByRole('heading', { name: 'Sisig' })).toBeOnTheScreen();
});

it('shows the empty state at a mall without promos', async () => {
  await openHome(await createShopperWithCatalog());

  expect(screen.getByText('No promos at this mall yet')).toBeOnTheScreen();
});

it('counts unread notifications on the bell', async () => {
  const user = await createShopperWithCatalog();
  await server.createNotification(user.id);

  await openHome(user);

  expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

it('offers parking at a deals-only mall', async () => {
  await openHome(await createShopperWithCatalog({ fullService: false }));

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
