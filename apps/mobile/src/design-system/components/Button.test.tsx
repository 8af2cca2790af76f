import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

it('ignores the second tap of a double tap while onPress is pending', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button label="Place order" onPress={onPress} />);
  const button = screen.getByRole('button', { name: 'Place order' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('is busy while onPress is pending', () => {
  render(<Button label="Place order" onPress={() => new Promise(() => {})} />);

  fireEvent.press(screen.getByRole('button'));

  expect(screen.getByRole('button')).toBeBusy();
});
