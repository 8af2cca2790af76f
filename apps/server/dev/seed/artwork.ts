import { getThumbnailUrl } from '@pasyal/core/contracts/media';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp, { type OverlayOptions } from 'sharp';
import { saveImage } from '../../src/modules/media/saveImage';
import { createDirectoryMediaStorage, type MediaStorage } from '../../src/providers/MediaStorage';
import { hashToken } from '../../src/randomCodes';
import { renderEmoji } from './renderEmoji';

const cache = createDirectoryMediaStorage(
  fileURLToPath(new URL('../../.data/artwork-cache', import.meta.url)),
);

/** By cache key, so that concurrent calls for equal artwork render it once. */
const urlPromises = new Map<string, Promise<string>>();

/** One emoji, centered at `x`, `y`. All values are in pixels except `rotation`, in degrees. */
interface Layer {
  emoji: string;
  x: number;
  y: number;
  size: number;
  rotation?: number;
}

export interface Artwork {
  width: number;
  height: number;
  /** The center and edge colors of a radial gradient. Omit for a transparent image. */
  background?: [center: string, edge: string];
  layers: Layer[];
}

/** A square image with one emoji on a flat `tint`, for products, events and community icons. */
export function createTileArtwork(emoji: string, tint: string, rotation = 0): Artwork {
  return {
    width: 720,
    height: 720,
    background: [tint, tint],
    layers: [{ emoji, x: 360, y: 360, size: 430, rotation }],
  };
}

/** A wide image with a large emoji between two small ones, for covers and posts. */
export function createCoverArtwork(
  [left, center, right]: [string, string, string],
  background: Artwork['background'],
): Artwork {
  return {
    width: 1_170,
    height: 600,
    background,
    layers: [
      { emoji: left, x: 330, y: 380, size: 140, rotation: -12 },
      { emoji: center, x: 585, y: 335, size: 310 },
      { emoji: right, x: 850, y: 385, size: 140, rotation: 12 },
    ],
  };
}

/** A transparent image that the app draws over a color of its own, for coupon cards. */
export function createCutoutArtwork(emoji: string): Artwork {
  return { width: 560, height: 560, layers: [{ emoji, x: 280, y: 275, size: 480 }] };
}

function renderBackground({ width, height, background, layers }: Artwork): Buffer {
  const [center, edge] = background ?? ['transparent', 'transparent'];
  const shadows = layers.map(
    ({ x, y, size }) =>
      `<ellipse cx="${x}" cy="${y + size * 0.42}" rx="${size * 0.42}" ry="${size * 0.12}" fill="url(#shadow)"/>`,
  );
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <radialGradient id="fill" r="0.7"><stop stop-color="${center}"/><stop offset="1" stop-color="${edge}"/></radialGradient>
    <radialGradient id="shadow"><stop stop-opacity="0.14"/><stop offset="1" stop-opacity="0"/></radialGradient>
    <rect width="100%" height="100%" fill="url(#fill)"/>${shadows.join('')}</svg>`);
}

async function renderLayer({ emoji, x, y, size, rotation = 0 }: Layer): Promise<OverlayOptions> {
  const { data, info } = await renderEmoji(emoji, size)
    .rotate(rotation, { background: 'transparent' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return {
    input: data,
    raw: { width, height, channels },
    left: Math.round(x - width / 2),
    top: Math.round(y - height / 2),
  };
}

/** Renders `artwork` through the real media code unless `cacheKey` is cached. Returns its URL. */
async function renderToCache(artwork: Artwork, cacheKey: string): Promise<string> {
  const indexName = `${cacheKey}.txt`;
  const indexPath = join(cache.directory, indexName);
  if (existsSync(indexPath)) return readFile(indexPath, 'utf8');

  const layers = await Promise.all(artwork.layers.map(renderLayer));
  const image = await sharp(renderBackground(artwork))
    .composite(layers)
    .png({ compressionLevel: 1 })
    .toBuffer();
  const { url } = await saveImage(cache, image);
  await cache.saveFile(indexName, Buffer.from(url));
  return url;
}

/** Stores `artwork` in `mediaStorage` and returns its URL. */
export async function saveArtwork(mediaStorage: MediaStorage, artwork: Artwork): Promise<string> {
  const cacheKey = hashToken(JSON.stringify(artwork));
  const urlPromise = urlPromises.get(cacheKey) ?? renderToCache(artwork, cacheKey);
  urlPromises.set(cacheKey, urlPromise);
  const url = await urlPromise;

  await mkdir(mediaStorage.directory, { recursive: true });
  for (const fileName of [basename(url), basename(getThumbnailUrl(url))]) {
    await copyFile(join(cache.directory, fileName), join(mediaStorage.directory, fileName));
  }
  return url;
}
