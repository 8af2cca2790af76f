import { PortalProvider } from '@gorhom/portal';
import { render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { FakeSafeAreaProvider } from '../../../dev/fakes/FakeSafeAreaProvider';
import { pressButton } from '../../../test/actions';
import { Button } from './Button';
import { Sheet } from './Sheet';

function SheetExample() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PortalProvider>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title="Sort by" onClose={() => setIsOpen(false)} />
    </PortalProvider>
  );
}

async function openSheet() {
  render(<SheetExample />, { wrapper: FakeSafeAreaProvider });
  await pressButton('Open');
  await screen.findByText('Sort by');
}

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

it('closes from its close button', async () => {
  await openSheet();

  await pressButton('Close');

  await waitFor(() => expect(screen.queryByText('Sort by')).toBeNull());
});

it('opens again after it was closed', async () => {
  await openSheet();
  await pressButton('Close');

  await pressButton('Open');

  expect(await screen.findByText('Sort by')).toBeOnTheScreen();
});

it('consumes the Android back button', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSheet();

  const isConsumed = addListener.mock.lastCall[1]();

  expect(isConsumed).toBe(true);
  await waitFor(() => expect(screen.queryByText('Sort by')).toBeNull());
});
