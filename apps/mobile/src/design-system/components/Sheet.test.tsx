import { render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { FakeSafeAreaProvider } from '../../../dev/fakes/FakeSafeAreaProvider';
import { pressButton } from '../../../test/actions';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';

function SheetExample() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SheetProvider>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title="Sort by" onClose={() => setIsOpen(false)} />
    </SheetProvider>
  );
}

async function openSheet() {
  render(<SheetExample />, { wrapper: FakeSafeAreaProvider });
  await pressButton('Open');
  await screen.findByText('Sort by');
}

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
