import { screen } from '@testing-library/react-native';
import { pressButton } from '../actions';
import { server, useAppServer } from '../appServer';
import { addCartItem, createShopper, openCart, openCheckout } from '../shopping';

useAppServer();

async function createShopperWithEssentials() {
  await server.setClock('2027-01-08T18:30:00+08:00');
  const shopper = await createShopper({ distanceKm: 8 });
  await addCartItem(shopper, { category: 'essentials' });
  return shopper;
}

it('shows the same-day banner for essentials at 18:30 at 8 km', async () => {
  await openCart(await createShopperWithEssentials());

  expect(screen.getByText('Arrives today')).toBeOnTheScreen();
  expect(screen.getByText(/in the next 30 min, before 7:00 PM/)).toBeOnTheScreen();
});

it('places that order with sameDay true', async () => {
  const shopper = await createShopperWithEssentials();
  await openCheckout(shopper);

  await pressButton(/^Place order/);
  await screen.findByRole('heading', { name: 'Order placed' });

  expect(await server.readUserOrders(shopper.id)).toMatchObject([{ sameDay: true }]);
});
