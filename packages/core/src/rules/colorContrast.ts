const MIN_TEXT_CONTRAST = 4.5;

function getLinearChannel(hexColor: string, startIndex: number): number {
  const value = parseInt(hexColor.slice(startIndex, startIndex + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** Returns whether white text on `hexColor` (`#RRGGBB`) meets WCAG AA. */
export function supportsWhiteText(hexColor: string): boolean {
  const luminance =
    0.2126 * getLinearChannel(hexColor, 1) +
    0.7152 * getLinearChannel(hexColor, 3) +
    0.0722 * getLinearChannel(hexColor, 5);
  return 1.05 / (luminance + 0.05) >= MIN_TEXT_CONTRAST;
}
