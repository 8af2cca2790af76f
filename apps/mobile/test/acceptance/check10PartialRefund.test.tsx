import { screen, within } from '@testing-library/react-native';
import { server, useAppServer } from '../appServer';
import { addCartItem, createShopper, openOrder, orderCart } from '../shopping';

useAppServer();

async function openOrderWithRejection() {
  const shopper = await createShopper();
  await addCartItem(shopper, { brandName: 'Kusina Luntian', variant: { priceCentavos: 43_800 } });
  await addCartItem(shopper, { brandName: 'Tsaa Tambayan', variant: { priceCentavos: 14_500 } });
  const order = await orderCart(shopper, { paymentMethod: 'wallet' });
  await openOrder(shopper, order);
  const subOrder = order.subOrders.find(({ store }) => store.brand.name === 'Tsaa Tambayan');
  return server.rejectSubOrder(subOrder.id);
}

it('shows the refund of the rejected sub-order', async () => {
  await openOrderWithRejection();
  await screen.findByText('Refunding ₱145.00 to your wallet');

  await server.runJobs();

  expect(await screen.findByText('₱145.00 refunded to your wallet')).toBeOnTheScreen();
  expect(screen.getByLabelText('You paid: ₱517.00')).toBeOnTheScreen();
});

it('continues the other sub-order', async () => {
  const order = await openOrderWithRejection();

  await server.advanceOrder(order.id, 'out_for_delivery');

  const card = within(screen.getByLabelText('Kusina Luntian'));
  expect(await card.findByLabelText('On the way: 12:00 PM')).toBeOnTheScreen();
});
