import { screen } from '@testing-library/react-native';
import { server, useAppServer } from '../appServer';
import { addCartItem, createShopper, openCart } from '../shopping';

useAppServer();

it('names the distance as the only reason for next-day delivery at 12 km', async () => {
  await server.setClock('2027-01-08T18:30:00+08:00');
  const shopper = await createShopper({ distanceKm: 12 });
  await addCartItem(shopper, { category: 'essentials' });

  await openCart(shopper);

  expect(screen.getByText('Arrives tomorrow')).toBeOnTheScreen();
  expect(
    screen.getByText('Your address is 12.0 km away. Same-day covers up to 10 km.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/7:00 PM/)).toBeNull();
});
