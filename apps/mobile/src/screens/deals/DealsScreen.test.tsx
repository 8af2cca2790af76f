import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pressButton, pressControl } from '../../../test/actions';
import { server, useAppServer } from '../../../test/appServer';
import { renderSignedInApp } from '../../../test/renderApp';

useAppServer();

const FIRST_CARD = '30% off your meal at Kusina Luntian';
const SECOND_CARD = '50% off a massage at Ginhawa Spa';

let firstCoupon;
let services;

function findTopCard(name) {
  return screen.findByRole('group', { name });
}

function dragTopCard(translationX) {
  fireGestureHandler(getByGestureTestId('swipe-card-0'), [
    { state: State.ACTIVE, translationX },
    { state: State.END, translationX, velocityX: 0 },
  ]);
}

beforeEach(async () => {
  const mall = await server.createMall({ fullService: false });
  firstCoupon = await server.createCoupon({
    brandName: 'Kusina Luntian',
    discountPct: 30,
    validTo: new Date('2027-01-20'),
    permitNumber: '204817',
  });
  await server.createCoupon({
    brandName: 'Ginhawa Spa',
    category: 'wellness',
    subject: 'a massage',
    discountPct: 50,
  });
  services = await renderSignedInApp({
    user: await server.createUser({ preferredMallId: mall.id }),
    link: 'deals',
  });
  await findTopCard(FIRST_CARD);
});

it('claims the top card on a swipe to the right', async () => {
  dragTopCard(200);

  expect(await screen.findByText('30% off at Kusina Luntian is yours')).toBeOnTheScreen();
});

it('skips the top card on a swipe to the left', async () => {
  dragTopCard(-200);

  expect(await findTopCard(SECOND_CARD)).toBeOnTheScreen();
  expect(await server.listCouponClaims(firstCoupon.id)).toHaveLength(0);
});

it('still accepts Skip after a drag to the right that ends below the threshold', async () => {
  dragTopCard(40);

  await pressButton('Skip');

  await findTopCard(SECOND_CARD);
  expect(screen.getByRole('button', { name: 'Undo skip' })).toBeEnabled();
});

it('claims the top card with a screen reader action', async () => {
  fireEvent(await findTopCard(FIRST_CARD), 'accessibilityAction', {
    nativeEvent: { actionName: 'claim' },
  });

  expect(await screen.findByText('30% off at Kusina Luntian is yours')).toBeOnTheScreen();
});

it('lists a claimed coupon in My coupons', async () => {
  await pressButton('Claim');
  await findTopCard(SECOND_CARD);

  await pressButton('My coupons');

  expect(
    await screen.findByRole('button', { name: 'Show QR code: Kusina Luntian' }),
  ).toBeOnTheScreen();
});

it('restores the skipped card on undo', async () => {
  await pressButton('Skip');
  await findTopCard(SECOND_CARD);

  await pressButton('Undo skip');

  expect(await findTopCard(FIRST_CARD)).toBeOnTheScreen();
});

it('offers the skipped cards again after the last one', async () => {
  await pressButton('Skip');
  await findTopCard(SECOND_CARD);
  await pressButton('Skip');

  await pressButton('See skipped deals');

  expect(await findTopCard(FIRST_CARD)).toBeOnTheScreen();
});

it('restores the card with the reason when its claim fails', async () => {
  await server.updateCoupon(firstCoupon.id, { validTo: new Date('2027-01-07') });

  await pressButton('Claim');

  expect(await screen.findByText('This coupon has expired.')).toBeOnTheScreen();
  expect(await findTopCard(FIRST_CARD)).toBeOnTheScreen();
});

it('filters by category', async () => {
  await pressControl('radio', 'Wellness');

  expect(await findTopCard(SECOND_CARD)).toBeOnTheScreen();
});

it('disables Claim while offline', async () => {
  services.network.setConnected(false);

  await screen.findByText('You’re offline. Reconnect to claim.');
  expect(screen.getByRole('button', { name: 'Claim' })).toBeDisabled();
});

it('shows the permit number in the terms', async () => {
  await pressButton('Terms');

  expect(await screen.findByText('Promo permit no. 204817')).toBeOnTheScreen();
});

it('shows the QR code after a claim from the terms', async () => {
  await pressButton('Terms');

  await pressButton('Claim coupon');

  expect(await screen.findByRole('img', { name: /^QR code for/ })).toBeOnTheScreen();
});
