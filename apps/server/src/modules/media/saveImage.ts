import { getThumbnailUrl } from '@pasyal/core/contracts/media';
import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { ApiError } from '../../errors';
import type { MediaStorage } from '../../providers/MediaStorage';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PIXEL_COUNT = 52_000_000;
const DETAIL_SIZE = 1_200;
const DETAIL_QUALITY = 82;
const THUMBNAIL_SIZE = 400;
const THUMBNAIL_QUALITY = 70;
const MAX_THUMBNAIL_BYTES = 25_000;

function throwUnsupportedImage(cause?: unknown): never {
  throw new ApiError(
    'IMAGE_UNSUPPORTED',
    'file is not a valid JPEG, PNG or WebP image',
    undefined,
    { cause },
  );
}

async function validateImage(content: Buffer): Promise<void> {
  if (content.length === 0) throwUnsupportedImage();
  const { format, width, height } = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(throwUnsupportedImage);
  if (!ACCEPTED_FORMATS.includes(format)) throwUnsupportedImage();
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      'IMAGE_TOO_LARGE',
      `image of ${width}x${height} exceeds ${MAX_PIXEL_COUNT} pixels`,
    );
  }
}

/** The output is upright and has no metadata: sharp copies none unless asked to. */
function encodeWebp(content: Buffer, size: number, quality: number): Promise<Buffer> {
  return sharp(content)
    .autoOrient()
    .resize(size, size, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality })
    .toBuffer()
    .catch(throwUnsupportedImage);
}

/** Reduces `size` until the thumbnail fits in MAX_THUMBNAIL_BYTES. */
async function encodeThumbnail(content: Buffer, size: number): Promise<Buffer> {
  const thumbnail = await encodeWebp(content, size, THUMBNAIL_QUALITY);
  return thumbnail.length <= MAX_THUMBNAIL_BYTES
    ? thumbnail
    : encodeThumbnail(content, Math.floor(size * 0.85));
}

/** Stores the image in detail and list sizes, and returns its content-addressed URL. */
export async function saveImage(
  mediaStorage: MediaStorage,
  content: Buffer,
): Promise<{ url: string }> {
  await validateImage(content);
  const detail = await encodeWebp(content, DETAIL_SIZE, DETAIL_QUALITY);
  const thumbnail = await encodeThumbnail(detail, THUMBNAIL_SIZE);
  const fileName = `${createHash('sha256').update(detail).digest('hex').slice(0, 32)}.webp`;
  await mediaStorage.saveFile(getThumbnailUrl(fileName), thumbnail);
  await mediaStorage.saveFile(fileName, detail);
  return { url: `/media/${fileName}` };
}
