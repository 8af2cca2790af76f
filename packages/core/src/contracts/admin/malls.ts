import { z } from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  createTextSchema,
  enteredCentavosSchema,
  idSchema,
  imageUrlSchema,
  latitudeSchema,
  localTimeSchema,
  longitudeSchema,
  queryBooleanSchema,
} from '../fields';
import { listRequestFields } from './lists';
import { defineRecordEndpoints, recordIdSchema } from './records';

const newMallSchema = z.object({
  name: createTextSchema(80).min(1),
  city: createTextSchema(60).min(1),
  region: createTextSchema(60).min(1),
  lat: latitudeSchema,
  lng: longitudeSchema,
  openTime: localTimeSchema,
  closeTime: localTimeSchema,
  deskPhone: z
    .string()
    .trim()
    .regex(/^\+?[\d ()-]{7,24}$/, 'Enter a number like (02) 8555 0100')
    .nullable()
    .default(null),
  imageUrl: imageUrlSchema.nullable().default(null),
  fullService: z.boolean(),
  roadDistanceFactor: z.number().min(1).max(3),
  maxDeliveryKm: z.int().min(1).max(100),
  parkingEnabled: z.boolean(),
  parkingBaseFeeCentavos: enteredCentavosSchema,
  parkingBaseHours: z.int().min(1).max(24),
  parkingHourlyFeeCentavos: enteredCentavosSchema,
});

const adminMallSchema = newMallSchema.extend({
  id: idSchema,
  hasGateKey: z.boolean(),
  storeCount: z.int(),
});
export type AdminMall = z.infer<typeof adminMallSchema>;

export const adminMallEndpoints = {
  ...defineRecordEndpoints('/admin/malls', 'mall', {
    listRequest: z.object({
      ...listRequestFields,
      sort: z.enum(['name', 'city']).default('name'),
      fullService: queryBooleanSchema.optional(),
    }),
    listItem: adminMallSchema,
    record: adminMallSchema,
    createRequest: newMallSchema,
    updateRequest: newMallSchema.extend({ id: idSchema }),
  }),
  issueGateKey: defineEndpoint({
    method: 'post',
    path: '/admin/malls/:id/gate-key',
    access: 'admin',
    summary: 'Replace the API key of the parking gate system. Only this response contains it',
    request: recordIdSchema,
    response: z.object({ gateKey: z.string() }),
  }),
};
