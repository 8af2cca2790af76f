import { mediaEndpoints } from '@pasyal/core/contracts/media';
import { defineRoute, type Route } from '../../http/defineRoute';
import { getUploadedFile } from '../../http/requestBody';
import { saveImage } from './saveImage';

export const mediaRoutes: Route[] = [
  defineRoute(mediaEndpoints.uploadImage, ({ context, request }) =>
    saveImage(context.mediaStorage, getUploadedFile(request).buffer),
  ),
];
