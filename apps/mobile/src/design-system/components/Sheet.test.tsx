import BottomSheet from '@gorhom/bottom-sheet';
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

it('does not call onClose when the animation ends after its owner closed it', async () => {
  const onClose = jest.fn();
  const renderSheet = isOpen => (
    <SheetProvider>
      <Sheet isOpen={isOpen} title="Sort by" onClose={onClose} />
    </SheetProvider>
  );
  render(renderSheet(true), { wrapper: FakeSafeAreaProvider });
  await screen.findByText('Sort by');
  const endAnimation = screen.UNSAFE_getByType(BottomSheet.type).props.onClose;
  screen.rerender(renderSheet(false));

  endAnimation();

  expect(onClose).not.toHaveBeenCalled();
});
