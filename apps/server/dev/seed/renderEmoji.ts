import { createRequire } from 'node:module';
import sharp, { type Sharp } from 'sharp';
import { requireFound } from '../../src/errors';

interface IconSet {
  icons: Record<string, { body: string }>;
}

// The icon set is about 100 MB, so it is loaded on first use and not at import.
const require = createRequire(import.meta.url);

/** Renders the Fluent Emoji named `emoji`, such as `steaming-bowl`, as a square of `size` pixels. */
export function renderEmoji(emoji: string, size: number): Sharp {
  const { icons } = require('@iconify-json/fluent-emoji/icons.json') as IconSet;
  const { body } = requireFound(icons[emoji], `Fluent Emoji "${emoji}"`);
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 32 32">${body}</svg>`,
    ),
  );
}
