import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { Text } from '../../src/design-system/components/Text';

beforeEach(() => jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2));

it('limits the scaled line height to maxFontSizeMultiplier, which iOS does itself', () => {
  render(<Text maxFontSizeMultiplier={1.5}>Pasyal</Text>);

  expect(screen.getByText('Pasyal')).toHaveStyle({
    lineHeight: Platform.select({ ios: 22, android: 16.5 }),
  });
});

it('keeps the line height of text that follows the font scale', () => {
  render(<Text>Pasyal</Text>);

  expect(screen.getByText('Pasyal')).toHaveStyle({ lineHeight: 22 });
});

it('keeps the line height of text that does not scale', () => {
  render(
    <Text variant="title" allowFontScaling={false}>
      Pasyal
    </Text>,
  );

  expect(screen.getByText('Pasyal')).toHaveStyle({ lineHeight: 30 });
});
