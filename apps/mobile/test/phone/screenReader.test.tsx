import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { fillField, pressButton } from '../actions';
import { useAppServer } from '../appServer';
import { renderSignedInApp } from '../renderApp';
import { createShopper } from '../shopping';

useAppServer();

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

let services;

beforeEach(async () => {
  announce.mockClear();
  services = await renderSignedInApp({ user: await createShopper(), link: 'profile' });
  await screen.findByRole('heading', { name: 'Profile' });
});

it('cannot reach the screen behind an open sheet', async () => {
  await pressButton('Sign out');

  await screen.findByRole('heading', { name: 'Sign out?' });
  expect(screen.queryByRole('heading', { name: 'Profile' })).toBeNull();
});

it('reaches the screen again after its sheet closes', async () => {
  await pressButton('Sign out');

  await pressButton('Stay signed in');

  expect(await screen.findByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
});

it('finds none of the default labels of the sheet library', async () => {
  await pressButton('Sign out');

  await screen.findByRole('heading', { name: 'Sign out?' });
  expect(screen.queryAllByLabelText(/bottom sheet/i)).toHaveLength(0);
});

it('announces the error of a field', async () => {
  await pressButton(/Edit profile/);
  await fillField('Mobile number', '0917');

  await pressButton('Save');

  await waitFor(() =>
    expect(announce).toHaveBeenCalledWith('Enter a mobile number like 0917 123 4567'),
  );
});

it('announces a lost connection once for all open screens', async () => {
  await pressButton('Help');

  services.network.setConnected(false);

  await waitFor(() => expect(announce.mock.calls).toEqual([['You’re offline']]));
});

it('reads the position of a tab from its value only on iOS', () => {
  const tab = screen.getByRole('tab', { name: 'Deals' });

  expect(tab.props.accessibilityValue.text).toBe(
    Platform.select({ ios: 'tab, 2 of 5', android: undefined }),
  );
});
