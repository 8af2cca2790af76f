import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { fillField, pressButton, pressControl } from '../../../test/actions';
import { server, useAppServer } from '../../../test/appServer';
import { deferResponses } from '../../../test/interceptRequests';
import { renderSignedInApp, restartApp } from '../../../test/renderApp';

useAppServer();

async function createTote({ store = {}, variant = {} } = {}) {
  return server.createProduct(await server.createStore(store), { name: 'Banig tote', variant });
}

async function openProduct(product, preferredMallId = product.mallId) {
  const user = await server.createUser({ preferredMallId });
  const services = await renderSignedInApp({ user, link: `products/${product.id}` });
  await screen.findByRole('heading', { name: product.name });
  return services;
}

describe('adding to the cart', () => {
  it('saves the chosen quantity', async () => {
    await openProduct(await createTote());
    await pressButton('Increase quantity');

    await pressButton('Add to cart · ₱200');

    expect(await screen.findByText('2 in your cart')).toBeOnTheScreen();
  });

  it('saves the note', async () => {
    await openProduct(await createTote());
    await fillField('Note for the store', 'Gift wrap, please');

    await pressButton('Add to cart · ₱100');
    await pressButton('View cart');

    expect(await screen.findByText(/Gift wrap, please/)).toBeOnTheScreen();
  });

  it('prices the selected variant', async () => {
    const product = await createTote({ variant: { name: 'Small' } });
    await server.createVariant(product, { name: 'Large', priceCentavos: 25_000, sortIndex: 1 });
    await openProduct(product);

    await pressControl('radio', /Large/);

    expect(screen.getByRole('button', { name: 'Add to cart · ₱250' })).toBeEnabled();
  });

  it('preselects the first variant in stock', async () => {
    const product = await createTote({ variant: { name: 'Small', stock: 0 } });
    await server.createVariant(product, { name: 'Large', sortIndex: 1 });

    await openProduct(product);

    expect(screen.getByRole('radio', { name: /Large/ })).toBeChecked();
  });

  it('limits the quantity to the stock', async () => {
    await openProduct(await createTote({ variant: { stock: 2 } }));

    await pressButton('Increase quantity');

    expect(screen.getByRole('button', { name: 'Increase quantity' })).toBeDisabled();
  });

  it.each([
    ['This item is sold out.', { variant: { stock: 0 } }],
    ['This store is closed right now.', { store: { openTime: '17:00', closeTime: '23:00' } }],
    ['This store has paused new orders.', { store: { paused: true } }],
  ])('is disabled with the reason "%s"', async (reason, overrides) => {
    await openProduct(await createTote(overrides));

    expect(screen.getByRole('button', { name: 'Add to cart' })).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it('is enabled after switching to the mall of the product', async () => {
    const productMall = await server.createMall({ name: 'Pasyal Makati' });
    const chosenMall = await server.createMall();
    await openProduct(await createTote({ store: { mallId: productMall.id } }), chosenMall.id);

    await pressButton('Shop at Pasyal Makati');

    expect(await screen.findByRole('button', { name: 'Add to cart · ₱100' })).toBeEnabled();
  });
});

describe('the favorite button', () => {
  it('changes before the server responds', async () => {
    await openProduct(await createTote());
    deferResponses(request => request.method === 'put');

    await pressButton('Favorite Banig tote');

    expect(await screen.findByRole('button', { name: 'Unfavorite Banig tote' })).toBeOnTheScreen();
  });

  it('reverts when the request fails', async () => {
    const services = await openProduct(await createTote());
    services.network.setConnected(false);

    await pressButton('Favorite Banig tote');
    await screen.findByText('We can’t reach Pasyal. Check your connection.');

    expect(screen.getByRole('button', { name: 'Favorite Banig tote' })).toBeOnTheScreen();
  });

  it('adds the product to Favorites', async () => {
    const services = await openProduct(await createTote());
    const { firstResponse } = deferResponses(request => request.method === 'put');
    await pressButton('Favorite Banig tote');
    await firstResponse;

    restartApp({ services, link: 'favorites' });

    await screen.findByRole('heading', { name: 'Favorites' });
    expect(await screen.findByText('Banig tote')).toBeOnTheScreen();
  });
});

it('shares the deep link of the product', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const product = await createTote();
  await openProduct(product);

  await pressButton('Share');

  expect(share.mock.lastCall[0].message).toContain(`pasyal://products/${product.id}`);
});
