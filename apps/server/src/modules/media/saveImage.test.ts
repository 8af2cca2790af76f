import { getThumbnailUrl } from '@pasyal/core/contracts/media';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createAdminClient, createSignedOutClient } from '../../../test/clients';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

function createImage(width, height, options = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'red', ...options } });
}

async function uploadImage(content) {
  const client = await createAdminClient();
  return client.post('/media').attach('file', content, 'photo.jpg');
}

async function downloadImage(url) {
  return (await createSignedOutClient().get(url).expect(200)).body;
}

it('serves the upload as WebP within 1,200 pixels', async () => {
  const { body } = await uploadImage(await createImage(2400, 1200).png().toBuffer());

  expect(await sharp(await downloadImage(body.url)).metadata()).toMatchObject({
    format: 'webp',
    width: 1200,
    height: 600,
  });
});

it('rotates a photo upright by its EXIF orientation', async () => {
  const { body } = await uploadImage(
    await createImage(200, 100).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );

  expect(await sharp(await downloadImage(body.url)).metadata()).toMatchObject({
    width: 100,
    height: 200,
  });
});

it('strips metadata', async () => {
  const { body } = await uploadImage(
    await createImage(10, 10)
      .withExif({ IFD0: { Make: 'Camera' } })
      .jpeg()
      .toBuffer(),
  );

  expect((await sharp(await downloadImage(body.url)).metadata()).exif).toBeUndefined();
});

it('keeps the thumbnail of a noisy photo within 25 kB', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 80 };
  const { body } = await uploadImage(await createImage(400, 400, { noise }).png().toBuffer());

  expect((await downloadImage(getThumbnailUrl(body.url))).length).toBeLessThanOrEqual(25_000);
});

it.each([
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['a text file', 'not an image'],
  ['an empty file', ''],
])('refuses %s', async (_description, content) => {
  expect((await uploadImage(Buffer.from(content))).body.code).toBe('IMAGE_UNSUPPORTED');
});

it('refuses an image above the pixel limit', async () => {
  const response = await uploadImage(await createImage(8000, 7000).jpeg().toBuffer());

  expect(response.body.code).toBe('IMAGE_TOO_LARGE');
});

it('refuses a file above 10 MiB', async () => {
  expect((await uploadImage(Buffer.alloc(10 * 1024 * 1024 + 1))).body.code).toBe(
    'PAYLOAD_TOO_LARGE',
  );
});
