import { screen } from '@testing-library/react-native';
import { server, useAppServer } from '../appServer';
import { addCartItem, createShopper, openCart } from '../shopping';

useAppServer();

it('names the 7 PM cutoff as the reason for next-day delivery at 19:05', async () => {
  await server.setClock('2027-01-08T19:05:00+08:00');
  const shopper = await createShopper({ distanceKm: 8 });
  await addCartItem(shopper, { category: 'essentials' });

  await openCart(shopper);

  expect(screen.getByText('Arrives tomorrow')).toBeOnTheScreen();
  expect(screen.getByText('It’s past the 7:00 PM cutoff for same-day delivery.')).toBeOnTheScreen();
});
