import { screen } from '@testing-library/react-native';
import axios from 'axios';
import { pressButton } from '../actions';
import { getServerUrl, server, useAppServer } from '../appServer';
import { renderSignedInApp } from '../renderApp';

useAppServer();

let coupon;
let firstUser;
let secondUser;

beforeEach(async () => {
  const mall = await server.createMall();
  coupon = await server.createCoupon({
    brandName: 'Hurno Pizza',
    discountPct: 50,
    totalQty: 10,
    claimedQty: 9,
  });
  firstUser = await server.createUser({ preferredMallId: mall.id });
  secondUser = await server.createUser({ preferredMallId: mall.id });
});

it('shows "Fully claimed" to a user who opens Deals after the last coupon is claimed', async () => {
  await renderSignedInApp({ user: firstUser, link: 'deals' });
  await pressButton('Claim');
  await screen.findByText('50% off at Hurno Pizza is yours');
  screen.unmount();

  await renderSignedInApp({ user: secondUser, link: 'deals' });

  expect(await screen.findByText('Fully claimed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Claim' })).toBeDisabled();
});

it('shows "Fully claimed" to the second of two users who claim the last coupon', async () => {
  await renderSignedInApp({ user: secondUser, link: 'deals' });
  await screen.findByText('1 of 10 left');
  const headers = { Authorization: `Bearer ${await server.createToken(firstUser)}` };
  await axios.post(`${getServerUrl()}/coupons/${coupon.id}/claims`, {}, { headers });

  await pressButton('Claim');

  expect(await screen.findByText('Fully claimed')).toBeOnTheScreen();
  expect(await server.listCouponClaims(coupon.id)).toMatchObject([{ userId: firstUser.id }]);
});
