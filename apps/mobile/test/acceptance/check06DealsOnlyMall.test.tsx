import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from '../actions';
import { server, useAppServer } from '../appServer';
import { renderSignedInApp } from '../renderApp';

let mallId;
let user;

useAppServer();

beforeEach(async () => {
  mallId = (await server.createMall({ name: 'Pasyal Cebu', fullService: false })).id;
  user = await server.createUser({ preferredMallId: mallId });
});

it('disables Add to cart at a deals-only mall', async () => {
  const product = await server.createProduct(await server.createStore({ mallId }));

  await renderSignedInApp({ user, link: `products/${product.id}` });

  expect(await screen.findByRole('button', { name: 'Add to cart' })).toBeDisabled();
  expect(screen.getByText('Delivery and pickup aren’t available at this mall.')).toBeOnTheScreen();
});

it('claims a coupon at a deals-only mall', async () => {
  await server.createCoupon({ mallId, brandName: 'Ginhawa Spa' });
  await renderSignedInApp({ user });

  await pressButton(/Ginhawa Spa/);
  await pressButton('Claim coupon');

  expect(await screen.findByText('Saved to My coupons')).toBeOnTheScreen();
});

it('pays for parking at a deals-only mall', async () => {
  await server.createParkingTicket({ mallId, ticketNo: 'CB204817' });
  await renderSignedInApp({ user });

  await pressControl('tab', 'Mall');
  await pressButton('Parking');
  await fillField('Ticket number', 'CB-204817');
  await pressButton('Check fee');
  await pressButton('Pay ₱70.00');

  expect(await screen.findByText('Parking paid. Exit by 12:15 PM')).toBeOnTheScreen();
});
