import { colorsByScheme } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

/** The relative luminance of `#RRGGBB`, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(digits => {
    const value = parseInt(digits, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < MIN_CONTRAST_RATIO;
}

describe.each(['light', 'dark'])('the %s theme meets WCAG AA contrast', scheme => {
  const { text, tone, backgroundGradient, card, muted, selected, accentGradient } =
    colorsByScheme[scheme];

  it('for text on each surface', () => {
    const pairs = [...backgroundGradient, card, muted, selected].flatMap(surface =>
      [text.primary, text.secondary, text.tertiary, text.accent, text.error, text.success].map(
        color => [color, surface],
      ),
    );

    expect(pairs.filter(hasLowContrast)).toEqual([]);
  });

  it('for status text on its tone', () => {
    const pairs = Object.keys(tone).map(name => [text[name], tone[name]]);

    expect(pairs.filter(hasLowContrast)).toEqual([]);
  });

  it('for the label of a primary button', () => {
    const pairs = accentGradient.map(color => [text.onAccent, color]);

    expect(pairs.filter(hasLowContrast)).toEqual([]);
  });
});
