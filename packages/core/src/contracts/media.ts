import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { emptySchema, imageUrlSchema } from './fields';

/** Returns the URL of the list-size rendition of the image at `imageUrl`. */
export function getThumbnailUrl(imageUrl: string): string {
  return imageUrl.replace(/\.webp$/, '-thumbnail.webp');
}

export const mediaEndpoints = {
  uploadImage: defineEndpoint({
    method: 'post',
    path: '/media',
    access: 'admin',
    summary: 'Upload a JPEG, PNG or WebP image',
    maxUploadBytes: 10 * 1024 * 1024,
    request: emptySchema,
    response: z.object({ url: imageUrlSchema }),
  }),
};
