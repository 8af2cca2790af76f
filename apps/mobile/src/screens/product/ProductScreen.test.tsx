import { screen } from '@testing-library/react-native';
import { Dimensions, Share } from 'react-native';
import { fillField, pressButton, pressControl } from '../../../test/actions';
import { server, useAppServer } from '../../../test/appServer';
import { deferResponses } from '../../../test/interceptRequests';
import { openLink } from '../../../test/nativeEvents';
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

describe('a typed note', () => {
  beforeEach(async () => {
    await openProduct(await createTote());
    await pressButton('Add to cart · ₱100');
    await screen.findByRole('button', { name: 'View cart', disabled: false });
    await fillField('Note for the store', 'Gift wrap, please');
  });

  it('is not discarded by Back without confirmation', async () => {
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('does not block Back after it is saved', async () => {
    await pressButton('Update cart · ₱100');
    await screen.findByRole('button', { name: 'View cart', disabled: false });

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('does not block an order that is placed from a screen above', async () => {
    openLink('cart');
    await pressControl('radio', 'Pickup');
    await pressButton('Checkout');

    await pressButton(/^Place order/);

    expect(await screen.findByRole('heading', { name: 'Order placed' })).toBeOnTheScreen();
  });

  it('is replaced by a later edit in the cart', async () => {
    await pressButton('Update cart · ₱100');
    await pressButton('View cart');
    await pressButton(/Gift wrap, please/);
    await fillField('Your note', 'No ribbon');
    await pressButton('Save note');

    await pressButton('Back');

    expect(await screen.findByLabelText('Note for the store')).toHaveDisplayValue('No ribbon');
  });
});

describe('in a 320 pt window', () => {
  const defaultWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, width: 320, fontScale: 1 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  it('omits the total from Add to cart', async () => {
    await openProduct(await createTote());

    expect(screen.getByRole('button', { name: 'Add to cart' })).toBeEnabled();
  });
});

describe('the favorite button', () => {
  it('changes before the server responds', async () => {
    await openProduct(await createTote());
    deferResponses(request => request.method === 'put');

    await pressButton('Favorite Banig tote');

    expect(await screen.findByRole('button', { name: 'Unfavorite Banig tote' })).toBeOnTheScreen();
  });

  it('changes before the favorite IDs have loaded', async () => {
    deferResponses(({ url }) => url === '/home' || url === '/favorites/ids');
    await openProduct(await createTote());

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
