import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../actions';
import { useAppServer } from '../appServer';
import { renderSignedInApp, restartApp } from '../renderApp';
import { addCartItem, createShopper, orderCart, waitUntilCached } from '../shopping';

useAppServer();

/** Opens Home, and no other screen, with a past order and a filled cart. */
async function openHomeOnline() {
  const shopper = await createShopper();
  await addCartItem(shopper);
  const order = await orderCart(shopper, { status: 'completed' });
  await addCartItem(shopper);
  const services = await renderSignedInApp({ user: shopper });
  await screen.findByRole('button', { name: 'Cart, 1 item' });
  await waitUntilCached(services, order.id);
  await waitUntilCached(services, 'getCart');
  return services;
}

describe.each([
  { scenario: 'in airplane mode', isRestarted: false },
  { scenario: 'after a restart in airplane mode', isRestarted: true },
])('$scenario', ({ isRestarted }) => {
  beforeEach(async () => {
    const services = await openHomeOnline();
    services.network.setConnected(false);
    if (isRestarted) restartApp({ services });
    await screen.findByText('Offline');
  });

  it('shows past orders', async () => {
    await pressControl('tab', 'Orders');

    expect(await screen.findByRole('button', { name: /Delivered/ })).toHaveTextContent(/₱179\.00/);
  });

  it('disables Place order', async () => {
    await pressButton('Cart, 1 item');
    await pressButton('Checkout');

    expect(await screen.findByRole('button', { name: /^Place order/ })).toBeDisabled();
    expect(screen.getByText('You’re offline. Reconnect to continue.')).toBeOnTheScreen();
  });
});
