import { screen } from '@testing-library/react-native';
import { useAppServer } from '../appServer';
import { addCartItem, createShopper, openCheckout } from '../shopping';

useAppServer();

it('shows one ₱79 delivery fee at Checkout for two restaurants at 5 km', async () => {
  const shopper = await createShopper({ distanceKm: 5 });
  await addCartItem(shopper, { category: 'food', variant: { priceCentavos: 21_900 } });
  await addCartItem(shopper, { category: 'food', variant: { priceCentavos: 14_500 } });

  await openCheckout(shopper);

  expect(screen.getByLabelText('One delivery fee, 2 stores: ₱79.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total: ₱443.00')).toBeOnTheScreen();
});
