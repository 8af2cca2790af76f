import { render, screen } from '@testing-library/react-native';
import { Text } from './Text';

it.each([
  ['body', 2],
  ['display', 1.375],
])('limits the font scale of the %s variant to %d', (variant, expectedMultiplier) => {
  render(<Text variant={variant}>Pasyal</Text>);

  expect(screen.getByText('Pasyal')).toHaveProp('maxFontSizeMultiplier', expectedMultiplier);
});

it('sets the peso sign in the font that has its glyph', () => {
  render(<Text>Save ₱50</Text>);

  expect(screen.getByText('₱')).toHaveStyle({ fontFamily: 'PlusJakartaSans-Medium' });
});
