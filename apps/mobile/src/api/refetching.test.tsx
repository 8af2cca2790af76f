import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { pressButton } from '../../test/actions';
import { server, useAppServer } from '../../test/appServer';
import { setAppState } from '../../test/nativeEvents';
import { createTestServices, renderSignedInApp } from '../../test/renderApp';
import { createShopper } from '../../test/shopping';

useAppServer();

let services;
let unregister;

// Each test starts with a notification that the open list lacks, because push delivers nothing.
beforeEach(async () => {
  const user = await createShopper();
  services = createTestServices();
  unregister = jest.fn();
  jest.spyOn(services.pushChannel, 'register').mockReturnValue(unregister);
  await renderSignedInApp({ user, services, link: 'notifications' });
  await screen.findByText('You’re all caught up');
  await server.createNotification(user.id, { title: 'Order accepted' });
});

it('refetches on pull to refresh', async () => {
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

  expect(await screen.findByText('Order accepted')).toBeOnTheScreen();
});

it('refetches when the app returns to the foreground', async () => {
  setAppState('background');

  setAppState('active');

  expect(await screen.findByText('Order accepted')).toBeOnTheScreen();
});

it('refetches when the network returns', async () => {
  services.network.setConnected(false);

  services.network.setConnected(true);

  expect(await screen.findByText('Order accepted')).toBeOnTheScreen();
});

it('refetches when the push channel reconnects', async () => {
  services.pushChannel.emitEvent({ type: 'connected' });

  expect(await screen.findByText('Order accepted')).toBeOnTheScreen();
});

it('closes the push channel in the background', () => {
  setAppState('background');

  expect(unregister).toHaveBeenCalledTimes(1);
});

it('reopens the push channel in the foreground', () => {
  setAppState('background');

  setAppState('active');

  expect(services.pushChannel.register).toHaveBeenCalledTimes(2);
});

it('keeps a closed screen for offline use after a return to the foreground', async () => {
  await pressButton('Notification settings');
  await screen.findByText('Points you earn');
  await pressButton('Back');
  await waitFor(() =>
    expect(screen.queryAllByText('Points you earn', { hidden: true })).toHaveLength(0),
  );
  setAppState('background');
  services.network.setConnected(false);

  setAppState('active');

  await pressButton('Notification settings');
  expect(await screen.findByText('Points you earn')).toBeOnTheScreen();
});
