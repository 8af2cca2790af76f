import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { fillField, pressButton, pressControl } from '../../../test/actions';
import { server, useAppServer } from '../../../test/appServer';
import { interceptNextRequest } from '../../../test/interceptRequests';
import { restartApp } from '../../../test/renderApp';
import { addCartItem, createShopper, openCheckout, waitUntilCached } from '../../../test/shopping';

useAppServer();

function interceptOrderRequest(handleRequest) {
  interceptNextRequest(({ method, url }) => method === 'post' && url === '/orders', handleRequest);
}

function rejectWithTimeout() {
  return Promise.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT));
}

async function openCheckoutWithItem(userOverrides = {}) {
  const shopper = await createShopper(userOverrides);
  const product = await addCartItem(shopper, { name: 'Sisig' });
  return { shopper, product, services: await openCheckout(shopper) };
}

function findConfirmation() {
  return screen.findByRole('heading', { name: 'Order placed' });
}

it('asks for the contact details at the first checkout', async () => {
  const { shopper } = await openCheckoutWithItem({ name: null, phone: null });

  await fillField('Full name', 'Bea Santos');
  await fillField('Mobile number', '0918 765 4321');
  await pressButton(/^Place order/);
  await findConfirmation();

  expect(await server.readUserOrders(shopper.id)).toMatchObject([
    { contactName: 'Bea Santos', contactPhone: '+639187654321' },
  ]);
});

it('places a cash-on-delivery order without the payment page', async () => {
  const { services } = await openCheckoutWithItem();

  await pressControl('radio', /^Cash on delivery/);
  await pressButton(/^Place order/);
  await findConfirmation();

  expect(services.paymentBrowser.openPaymentPage).not.toHaveBeenCalled();
});

it('does not preselect an installment plan with interest', async () => {
  const shopper = await createShopper();
  const plan = await server.createInstallmentPlan({ interestPct: 5 });
  await addCartItem(shopper, { category: 'gadgets', installmentPlanIds: [plan.id] });

  await openCheckout(shopper);

  expect(screen.getByRole('radio', { name: /^Installment/ })).not.toBeChecked();
});

it('disables cash on delivery for a pickup', async () => {
  const shopper = await createShopper();
  await addCartItem(shopper);
  await server.fillCart({ userId: shopper.id, lines: [], mode: 'pickup' });

  await openCheckout(shopper);

  expect(screen.getByRole('radio', { name: /Not available for pickup/ })).toBeDisabled();
});

it('shows only the brand of a store without a location', async () => {
  const shopper = await createShopper();
  const { storeId } = await addCartItem(shopper, { brandName: 'Kusina Luntian' });
  await server.updateStore(storeId, { location: '' });

  await openCheckout(shopper);

  expect(screen.getByText('Kusina Luntian')).toBeOnTheScreen();
});

it('goes back from a placed order to the tabs', async () => {
  await openCheckoutWithItem();
  await pressButton(/^Place order/);
  await pressButton('View order');

  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('opens the payment page once for a double tap on Place order', async () => {
  const { services } = await openCheckoutWithItem();
  const button = screen.getByRole('button', { name: /^Place order/ });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await findConfirmation();
  expect(services.paymentBrowser.openPaymentPage).toHaveBeenCalledTimes(1);
});

it('names a price that changed before the order arrived', async () => {
  const { product } = await openCheckoutWithItem();
  interceptOrderRequest(send =>
    server.updateVariant(product.variant.id, { priceCentavos: 12_000 }).then(send),
  );

  await pressButton('Place order · ₱179.00');

  expect(await screen.findByText('Sisig: now ₱120.00, was ₱100.00')).toBeOnTheScreen();
});

it('names the new date when the cutoff passed before the order arrived', async () => {
  await openCheckoutWithItem();
  interceptOrderRequest(send => server.setClock('2027-01-08T19:00:00+08:00').then(send));

  await pressButton(/^Place order/);

  expect(await screen.findByText('You’ll now get it on Saturday, Jan 9')).toBeOnTheScreen();
});

it('creates one order when a timed-out request arrives after its retry', async () => {
  const { shopper, product } = await openCheckoutWithItem();
  let sendLateRequest;
  interceptOrderRequest(send => {
    sendLateRequest = send;
    return rejectWithTimeout();
  });
  await pressButton(/^Place order/);
  await screen.findByText('We couldn’t confirm your order');
  await pressButton(/^Place order/);
  await findConfirmation();
  await server.fillCart({ userId: shopper.id, lines: [{ variantId: product.variant.id }] });

  await sendLateRequest();

  expect(await server.readUserOrders(shopper.id)).toHaveLength(1);
});

it('finds the order of a lost response after a restart', async () => {
  const { shopper, services } = await openCheckoutWithItem();
  interceptOrderRequest(send => send().then(rejectWithTimeout));
  await pressButton(/^Place order/);
  await screen.findByText('Your order may have gone through');
  await waitFor(() => expect(services.storedItems.get('persist:cart')).toContain('idempotencyKey'));
  restartApp({ services, link: 'cart' });

  await pressButton('Find my order');
  await findConfirmation();

  expect(await server.readUserOrders(shopper.id)).toMatchObject([{ paymentStatus: 'paid' }]);
});

it('confirms the order when the payment page’s return link starts the app', async () => {
  const { shopper, services } = await openCheckoutWithItem();
  await server.setPaymentOutcome('stayPending');
  await pressButton(/^Place order/);
  await screen.findByText('Waiting for your payment');
  await waitUntilCached(services, 'getOrder');
  services.network.setConnected(false);
  const [order] = await server.readUserOrders(shopper.id);
  await server.payOrder(order.id);

  restartApp({ services, link: `orders/${order.id}` });
  services.network.setConnected(true);

  expect(await findConfirmation()).toBeOnTheScreen();
});
