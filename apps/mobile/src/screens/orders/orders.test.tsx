import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressButton, pressControl } from '../../../test/actions';
import { server, useAppServer } from '../../../test/appServer';
import { createTestServices, renderSignedInApp } from '../../../test/renderApp';
import {
  addCartItem,
  createShopper,
  openOrder,
  orderCart,
  waitUntilCached,
} from '../../../test/shopping';

useAppServer();

async function createTwoStoreOrder(options = {}) {
  const shopper = await createShopper();
  await addCartItem(shopper, { brandName: 'Kusina Luntian', name: 'Sisig', qty: 2 });
  const milkTea = await addCartItem(shopper, { brandName: 'Tsaa Tambayan', name: 'Milk tea' });
  return { shopper, milkTea, order: await orderCart(shopper, options) };
}

it('filters the list by status', async () => {
  const { shopper } = await createTwoStoreOrder({ status: 'completed' });
  await addCartItem(shopper);
  await orderCart(shopper, { status: 'accepted' });
  await renderSignedInApp({ user: shopper, link: 'orders' });

  await pressControl('radio', 'Active 1');

  await screen.findByText('Preparing');
  expect(screen.queryByText('Delivered')).toBeNull();
});

it('filters the list by status offline', async () => {
  const { shopper } = await createTwoStoreOrder({ status: 'completed' });
  await addCartItem(shopper);
  await orderCart(shopper, { status: 'accepted' });
  const services = await renderSignedInApp({ user: shopper, link: 'orders' });
  await screen.findByText('Delivered');
  services.network.setConnected(false);

  await pressControl('radio', 'Active 1');

  await screen.findByText('Preparing');
  expect(screen.queryByText('Delivered')).toBeNull();
});

it('shows the pickup code of a never-opened order offline', async () => {
  const shopper = await createShopper();
  await addCartItem(shopper);
  const { subOrders } = await orderCart(shopper, { mode: 'pickup', status: 'ready' });
  const { pickupCode } = subOrders[0];
  const services = await renderSignedInApp({ user: shopper, link: 'orders' });
  await screen.findByText('Ready for pickup');
  services.network.setConnected(false);

  await pressButton(/Show pickup code/);

  expect(
    await screen.findByLabelText(`QR code for ${pickupCode.slice(0, 3)} ${pickupCode.slice(3)}`),
  ).toBeOnTheScreen();
});

it('shows only the hours of a pickup store without a location', async () => {
  const shopper = await createShopper();
  const { storeId } = await addCartItem(shopper);
  await server.updateStore(storeId, { location: '', openTime: '10:00', closeTime: '21:00' });

  await openOrder(shopper, await orderCart(shopper, { mode: 'pickup' }));

  expect(screen.getByText('Open until 9:00 PM')).toBeOnTheScreen();
});

it('refunds the whole amount of a cancelled order', async () => {
  const { shopper, order } = await createTwoStoreOrder();
  await openOrder(shopper, order);

  await pressButton('Cancel order');
  await pressButton('Yes, cancel');

  expect(await screen.findByLabelText('You paid: ₱0.00')).toBeOnTheScreen();
});

it('lowers the cash due when one sub-order is cancelled', async () => {
  const { shopper, order } = await createTwoStoreOrder({ paymentMethod: 'cod' });
  await openOrder(shopper, order);

  await pressButton('Cancel these items from Tsaa Tambayan');
  await pressButton('Yes, cancel');

  expect(await screen.findByLabelText('Pay on delivery: ₱279.00')).toBeOnTheScreen();
});

it('says that the stores accepted before the cancellation', async () => {
  const { shopper, order } = await createTwoStoreOrder();
  const services = createTestServices();
  services.pushChannel.isForwarding = false;
  await openOrder(shopper, order, services);
  await waitUntilCached(services, 'getOrder');
  await pressButton('Cancel order');
  await server.advanceOrder(order.id, 'accepted');

  await pressButton('Yes, cancel');

  expect(await screen.findByText('This order is already being prepared.')).toBeOnTheScreen();
});

it('retries a payment with another method', async () => {
  const shopper = await createShopper();
  await addCartItem(shopper);
  const order = await server.placeOrder({ userId: shopper.id, lines: [] });
  await server.payOrder(order.id, 'fail');
  await openOrder(shopper, order);

  await pressButton('Pay with: Card');
  await pressControl('radio', /^Mobile wallet/);
  await pressButton(/^Retry payment/);

  expect(await screen.findByLabelText('Payment: Mobile wallet')).toBeOnTheScreen();
});

it('itemizes the order on its receipt', async () => {
  const { shopper, order } = await createTwoStoreOrder();
  await openOrder(shopper, order);

  await pressButton('Receipt');

  expect(await screen.findByLabelText('2 × Sisig: ₱200.00')).toBeOnTheScreen();
});

it('does not mark the receipt of a cancelled cash order as unpaid', async () => {
  const { shopper, order } = await createTwoStoreOrder({
    paymentMethod: 'cod',
    status: 'cancelled',
  });

  await renderSignedInApp({ user: shopper, link: `orders/${order.id}/receipt` });

  expect(await screen.findByLabelText('Not charged: −₱379.00')).toBeOnTheScreen();
  expect(screen.queryByText('Unpaid')).toBeNull();
});

it('dials the rider of an order that is on the way', async () => {
  const { shopper, order } = await createTwoStoreOrder({ status: 'out_for_delivery' });
  jest.mocked(Linking.openURL).mockResolvedValue();
  await openOrder(shopper, order);

  await pressButton('Call Jun Dela Cruz');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+639175550300');
});

it('fills the cart with Order again', async () => {
  const { shopper, order } = await createTwoStoreOrder({ status: 'completed' });
  await openOrder(shopper, order);

  await pressButton('Order again');

  expect(await screen.findByText('3 items from 2 stores · Pasyal Bay City')).toBeOnTheScreen();
});

it('names a sold-out item on Order again', async () => {
  const { shopper, milkTea, order } = await createTwoStoreOrder({ status: 'completed' });
  await server.updateVariant(milkTea.variant.id, { stock: 0 });
  await openOrder(shopper, order);

  await pressButton('Order again');

  expect(await screen.findByLabelText('Some items have changed')).toHaveTextContent(
    /Milk teaSold out/,
  );
});
