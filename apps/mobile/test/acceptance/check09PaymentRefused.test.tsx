import { screen } from '@testing-library/react-native';
import { pressButton } from '../actions';
import { server, useAppServer } from '../appServer';
import { addCartItem, createShopper, openCheckout } from '../shopping';

useAppServer();

async function placeOrderWithRefusedPayment() {
  const shopper = await createShopper();
  const { variant } = await addCartItem(shopper, { qty: 2, variant: { stock: 5 } });
  await server.setPaymentOutcome('fail');
  await openCheckout(shopper);
  await pressButton(/^Place order/);
  await screen.findByRole('heading', { name: 'Your payment didn’t go through' });
  return { shopper, variant };
}

it('keeps the order pending', async () => {
  const { shopper } = await placeOrderWithRefusedPayment();

  expect(await server.readUserOrders(shopper.id)).toMatchObject([
    { status: 'pending', paymentStatus: 'failed' },
  ]);
});

it('pays the order with Retry payment', async () => {
  await placeOrderWithRefusedPayment();
  await server.setPaymentOutcome('succeed');

  await pressButton('Retry payment · ₱279.00');

  expect(await screen.findByRole('heading', { name: 'Order placed' })).toBeOnTheScreen();
});

it('restores the stock when the order is cancelled after 30 minutes', async () => {
  const { variant } = await placeOrderWithRefusedPayment();
  expect((await server.getVariant(variant.id)).stock).toBe(3);

  await server.advanceClock({ minutes: 30 });
  await server.runJobs();

  expect(await screen.findByRole('heading', { name: 'Cancelled' })).toBeOnTheScreen();
  expect((await server.getVariant(variant.id)).stock).toBe(5);
});
