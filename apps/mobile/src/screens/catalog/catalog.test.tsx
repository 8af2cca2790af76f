import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { fillField, pressButton, pressControl } from '../../../test/actions';
import { getServerUrl, server, useAppServer } from '../../../test/appServer';
import { openLink } from '../../../test/nativeEvents';
import { renderSignedInApp } from '../../../test/renderApp';
import * as addToCartControlModule from '../../components/AddToCartControl';

useAppServer();

async function renderAppAtLink(link, mallId) {
  await renderSignedInApp({ user: await server.createUser({ preferredMallId: mallId }), link });
}

describe('Store', () => {
  it('re-renders only the row whose quantity changes', async () => {
    const store = await server.createStore();
    await server.createProduct(store, { name: 'Sisig', popularity: 1 });
    await Promise.all(Array.from({ length: 40 }, () => server.createProduct(store)));
    // The control is not memoized, so it renders whenever its row does.
    const renderControl = jest.spyOn(addToCartControlModule, 'AddToCartControl');
    await renderAppAtLink(`stores/${store.id}`, store.mallId);
    await pressButton('Add Sisig to cart');
    await screen.findByLabelText('View cart, 1 item, ₱100');
    renderControl.mockClear();

    await pressButton('Increase Sisig');
    await screen.findByLabelText('View cart, 2 items, ₱200');

    const renderedNames = renderControl.mock.calls.map(([props]) => props.product.name);
    expect(new Set(renderedNames)).toEqual(new Set(['Sisig']));
  });

  it('loads the thumbnail of a product photo', async () => {
    const store = await server.createStore();
    await server.createProduct(store, { name: 'Sisig', imageUrls: ['/media/sisig.webp'] });

    await renderAppAtLink(`stores/${store.id}`, store.mallId);
    await screen.findByText('Sisig');

    const uris = screen.UNSAFE_getAllByType(Image).map(image => image.props.source.uri);
    expect(new Set(uris.filter(Boolean))).toEqual(
      new Set([`${getServerUrl()}/media/sisig-thumbnail.webp`]),
    );
  });

  it('says when a closed store opens', async () => {
    const store = await server.createStore({ openTime: '17:00', closeTime: '23:00' });

    await renderAppAtLink(`stores/${store.id}`, store.mallId);

    expect(await screen.findByText('Closed until 5:00 PM')).toBeOnTheScreen();
  });

  it('disables the add button at a deals-only mall', async () => {
    const mall = await server.createMall({ fullService: false });
    const store = await server.createStore({ mallId: mall.id });
    await server.createProduct(store, { name: 'Sisig' });

    await renderAppAtLink(`stores/${store.id}`, mall.id);
    await screen.findByText('In store only');

    expect(screen.getByRole('button', { name: 'Add Sisig to cart' })).toBeDisabled();
  });

  it('disables the add button of a closed store', async () => {
    const store = await server.createStore({ openTime: '17:00', closeTime: '23:00' });
    await server.createProduct(store, { name: 'Sisig' });

    await renderAppAtLink(`stores/${store.id}`, store.mallId);
    await screen.findByText('Store closed');

    expect(screen.getByRole('button', { name: 'Add Sisig to cart' })).toBeDisabled();
  });

  it('clears the section filter when a link opens another store', async () => {
    const store = await server.createStore();
    await server.createProduct(store, { section: 'Meals' });
    await server.createProduct(store, { section: 'Drinks' });
    const otherStore = await server.createStore({ mallId: store.mallId });
    await server.createProduct(otherStore, { name: 'Pandesal', section: 'Bakery' });
    await renderAppAtLink(`stores/${store.id}`, store.mallId);
    await pressControl('radio', 'Drinks');

    openLink(`stores/${otherStore.id}`);

    expect(await screen.findByText('Pandesal')).toBeOnTheScreen();
  });

  it('searches only its own products', async () => {
    const store = await server.createStore();
    await server.createProduct(store, { name: 'Ube cake' });
    await server.createProduct(await server.createStore({ mallId: store.mallId }), {
      name: 'Ube latte',
    });
    await renderAppAtLink(`stores/${store.id}`, store.mallId);
    await pressButton('Search this store');

    await fillField('Search this store', 'latte');

    expect(await screen.findByText('No results for “latte”')).toBeOnTheScreen();
  });
});

it('narrows Grocery to the selected aisle', async () => {
  const store = await server.createStore({ category: 'grocery' });
  await server.createProduct(store, { name: 'Mangoes', section: 'Fruits' });
  await server.createProduct(store, { name: 'Pandesal', section: 'Bakery' });
  await renderAppAtLink('categories/grocery', store.mallId);
  await screen.findByText('Mangoes');

  await pressControl('radio', 'Bakery');

  await waitFor(() => expect(screen.queryByText('Mangoes')).toBeNull());
  expect(await screen.findByText('Pandesal')).toBeOnTheScreen();
});

it('shows the monthly amount of a product in the Gadget Zone', async () => {
  const store = await server.createStore({ category: 'gadgets' });
  const plan = await server.createInstallmentPlan({ months: 12, interestPct: 0 });
  await server.createProduct(store, {
    installmentPlanIds: [plan.id],
    variant: { priceCentavos: 3_000_000 },
  });

  await renderAppAtLink('categories/gadgets', store.mallId);

  expect(await screen.findByText('₱2,500/month × 12')).toBeOnTheScreen();
});

it('narrows the store list to services', async () => {
  const { mallId } = await server.createStore({ brandName: 'Kusina Luntian' });
  await server.createStore({ mallId, brandName: 'Ginhawa Spa', category: 'services' });
  await renderAppAtLink('stores', mallId);
  await screen.findByText('Kusina Luntian');

  await pressControl('radio', 'Services');

  await waitFor(() => expect(screen.queryByText('Kusina Luntian')).toBeNull());
  expect(await screen.findByText('Ginhawa Spa')).toBeOnTheScreen();
});
