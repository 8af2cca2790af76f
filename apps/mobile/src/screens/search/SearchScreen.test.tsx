import { act, fireEvent, screen } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';
import { fillField, pressButton, pressControl } from '../../../test/actions';
import { server, useAppServer } from '../../../test/appServer';
import { deferResponses, recordRequestPaths } from '../../../test/interceptRequests';
import { renderSignedInApp } from '../../../test/renderApp';

useAppServer();

const FIELD_LABEL = 'Search products and stores';

async function openSearch(link = 'search') {
  const store = await server.createStore({ brandName: 'Kusina Luntian' });
  await server.createProduct(store, { name: 'Chicken inasal' });
  await server.createProduct(store, { name: 'Ube cake', variant: { salePriceCentavos: 8_000 } });
  const user = await server.createUser({ preferredMallId: store.mallId });
  const services = await renderSignedInApp({ user, link });
  await screen.findByText('Browse by category');
  return services;
}

it('sends one request for a word typed without a pause', async () => {
  await openSearch();
  const paths = recordRequestPaths();
  const field = screen.getByLabelText(FIELD_LABEL);

  for (const text of ['u', 'ub', 'ube']) fireEvent.changeText(field, text);
  await screen.findByText('Ube cake');

  expect(paths.filter(path => path === '/search')).toHaveLength(1);
});

it('ignores a slow response to an earlier query', async () => {
  await openSearch();
  const slowSearch = deferResponses(request => request.params?.query === 'chicken');
  await fillField(FIELD_LABEL, 'chicken');
  await slowSearch.firstResponse;
  await fillField(FIELD_LABEL, 'ube');
  await screen.findByText('Ube cake');

  await act(async () => {
    slowSearch.releaseResponses();
    // The store notifies its subscribers of a response in the next animation frame.
    await setImmediate();
    await new Promise(resolve => requestAnimationFrame(resolve));
  });

  expect(screen.queryByText('Chicken inasal')).toBeNull();
  expect(screen.getByText('Ube cake')).toBeOnTheScreen();
});

it('keeps the previous results while the next ones load', async () => {
  await openSearch();
  await fillField(FIELD_LABEL, 'ube');
  await screen.findByText('Ube cake');
  deferResponses(request => request.url === '/search');

  await fillField(FIELD_LABEL, 'chicken');
  await screen.findByLabelText('Searching');

  expect(screen.getByText('Ube cake')).toBeOnTheScreen();
});

it('names the corrected spelling of a query', async () => {
  await openSearch();

  await fillField(FIELD_LABEL, 'chiken');

  expect(await screen.findByText('Showing results for chicken')).toBeOnTheScreen();
});

it('opens a matching store', async () => {
  await openSearch();
  await fillField(FIELD_LABEL, 'luntian');

  // Product cards name the brand too, and only the store's card has its hours.
  await pressButton('24 hours');

  expect(await screen.findByRole('heading', { name: 'Kusina Luntian' })).toBeOnTheScreen();
});

it('shows the empty state for a query without matches', async () => {
  await openSearch();

  await fillField(FIELD_LABEL, 'xylophone');

  expect(await screen.findByText('No results for “xylophone”')).toBeOnTheScreen();
});

it('lists only sale products with the On sale filter', async () => {
  await openSearch();

  await pressControl('checkbox', 'On sale');
  await screen.findByText('Ube cake');

  expect(screen.queryByText('Chicken inasal')).toBeNull();
});

it('applies a category from the filter sheet', async () => {
  await openSearch();
  await fillField(FIELD_LABEL, 'ube');
  await pressButton('Filters');

  await pressControl('radio', 'Gadgets');
  await pressButton('Show results');

  expect(await screen.findByText('Your filters may be hiding it.')).toBeOnTheScreen();
});

it('ignores an unknown category in a deep link', async () => {
  await openSearch('search?category=toys');

  await fillField(FIELD_LABEL, 'ube');

  expect(await screen.findByText('Ube cake')).toBeOnTheScreen();
});

it('searches the mall chosen in the mall filter', async () => {
  const otherMall = await server.createMall({ name: 'Pasyal Makati' });
  await server.createProduct(await server.createStore({ mallId: otherMall.id }), {
    name: 'Ube latte',
  });
  await openSearch();
  await fillField(FIELD_LABEL, 'ube');

  await pressButton(/^Mall \d+$/);
  await pressControl('radio', /Pasyal Makati/);

  expect(await screen.findByText('Ube latte')).toBeOnTheScreen();
});

it('offers the query of an opened result as a recent search', async () => {
  await openSearch();
  await fillField(FIELD_LABEL, 'ube');
  await pressButton(/^Ube cake/);
  await screen.findByRole('heading', { name: 'Ube cake' });
  await pressButton('Back');

  await pressButton('Clear search');

  expect(await screen.findByRole('button', { name: 'ube' })).toBeOnTheScreen();
});

it('runs a query typed offline when the connection returns', async () => {
  const services = await openSearch();
  services.network.setConnected(false);
  await fillField(FIELD_LABEL, 'ube');
  await screen.findByText('Search needs a connection');

  services.network.setConnected(true);

  expect(await screen.findByText('Ube cake')).toBeOnTheScreen();
});
