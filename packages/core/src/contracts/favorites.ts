import { z } from 'zod';
import { productSummarySchema } from './catalog';
import { defineEndpoint } from './endpoint';
import { createPageSchema, emptySchema, idSchema, pageRequestFields } from './fields';

/** Home returns the ID of each favorite, and has to compress to 15 kB. */
export const MAX_FAVORITE_COUNT = 300;

export const favoriteEndpoints = {
  listFavorites: defineEndpoint({
    method: 'get',
    path: '/favorites',
    access: 'signedIn',
    summary: "List the caller's favorite products of every mall, newest first",
    request: z.object(pageRequestFields),
    response: createPageSchema(productSummarySchema),
  }),
  listFavoriteIds: defineEndpoint({
    method: 'get',
    path: '/favorites/ids',
    access: 'signedIn',
    summary: "List the IDs of all the caller's favorite products",
    request: emptySchema,
    response: z.array(idSchema),
  }),
  addFavorite: defineEndpoint({
    method: 'put',
    path: '/favorites/:productId',
    access: 'signedIn',
    summary: 'Add a product to the favorites',
    request: z.object({ productId: idSchema }),
    response: z.void(),
  }),
  removeFavorite: defineEndpoint({
    method: 'delete',
    path: '/favorites/:productId',
    access: 'signedIn',
    summary: 'Remove a product from the favorites',
    request: z.object({ productId: idSchema }),
    response: z.void(),
  }),
};
