import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import {
  idSchema,
  imageUrlSchema,
  latitudeSchema,
  localTimeSchema,
  longitudeSchema,
} from './fields';

export const mallSchema = z.object({
  id: idSchema,
  name: z.string(),
  city: z.string(),
  region: z.string(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  fullService: z.boolean(),
  parkingEnabled: z.boolean(),
  openTime: localTimeSchema,
  closeTime: localTimeSchema,
  deskPhone: z.string().nullable(),
  imageUrl: imageUrlSchema.nullable(),
});
export type Mall = z.infer<typeof mallSchema>;

const listedMallSchema = mallSchema.extend({ distanceKm: z.number().nullable() });
export type ListedMall = z.infer<typeof listedMallSchema>;

export const mallEndpoints = {
  listMalls: defineEndpoint({
    method: 'get',
    path: '/malls',
    access: 'public',
    summary: 'List malls by road distance from lat and lng, or by name without them',
    request: z.object({
      lat: z.coerce.number<number>().pipe(latitudeSchema).optional(),
      lng: z.coerce.number<number>().pipe(longitudeSchema).optional(),
    }),
    response: z.array(listedMallSchema),
  }),
};
