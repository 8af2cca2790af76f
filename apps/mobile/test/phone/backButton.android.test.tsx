import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { fillField, pressButton, pressControl } from '../actions';
import { useAppServer } from '../appServer';
import { emitDeviceEvent, openLink } from '../nativeEvents';
import { renderSignedInApp } from '../renderApp';
import { addCartItem, createShopper } from '../shopping';

useAppServer();

const exitApp = jest.spyOn(BackHandler, 'exitApp');

function pressBackButton() {
  emitDeviceEvent('hardwareBackPress');
}

let user;

beforeEach(async () => {
  exitApp.mockClear();
  user = await createShopper();
  await renderSignedInApp({ user, link: 'profile' });
  await screen.findByRole('heading', { name: 'Profile' });
});

it('closes a sheet before its screen', async () => {
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await screen.findByText('Delete your account?');

  pressBackButton();

  expect(await screen.findByRole('heading', { name: 'Delete account' })).toBeOnTheScreen();
  expect(screen.queryByText('Delete your account?')).toBeNull();
});

it('closes the top screen', async () => {
  await pressButton('Help');

  pressBackButton();

  expect(await screen.findByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
});

it('asks before it discards typed text', async () => {
  await pressButton(/Edit profile/);
  await fillField('Full name', 'Renamed Shopper');

  pressBackButton();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('skips Checkout and the cart after an order is placed', async () => {
  await addCartItem(user);
  openLink('cart');
  await pressButton('Checkout');
  await pressButton(/^Place order/);
  await screen.findByRole('button', { name: 'View order' });

  pressBackButton();

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('returns from another tab to Home', () => {
  pressBackButton();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('leaves the app from Home', async () => {
  await pressControl('tab', 'Home');

  pressBackButton();

  expect(exitApp).toHaveBeenCalledTimes(1);
});
