import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createTextSchema, idSchema, latitudeSchema, longitudeSchema } from './fields';

export const MAX_ADDRESS_COUNT = 20;

export const addressFieldsSchema = z.object({
  label: createTextSchema(30).min(1, 'Name this address'),
  unit: createTextSchema(80).default(''),
  /** House number and street. */
  line: createTextSchema(120).min(1, 'Enter the house number and street'),
  barangay: createTextSchema(60).min(1, 'Enter the barangay'),
  city: createTextSchema(60).min(1, 'Enter the city'),
  landmark: createTextSchema(160).default(''),
  lat: latitudeSchema,
  lng: longitudeSchema,
  /** A user with addresses always has one default: `false` does not unset it. */
  isDefault: z.boolean().default(false),
});
export type AddressFields = z.infer<typeof addressFieldsSchema>;

const addressSchema = addressFieldsSchema.extend({ id: idSchema });
export type Address = z.infer<typeof addressSchema>;

const listedAddressSchema = addressSchema.extend({ distanceKm: z.number().nullable() });
export type ListedAddress = z.infer<typeof listedAddressSchema>;

export const addressEndpoints = {
  listAddresses: defineEndpoint({
    method: 'get',
    path: '/addresses',
    access: 'signedIn',
    summary: 'List the user’s addresses, the default first, with their road distance from mallId',
    request: z.object({ mallId: idSchema.optional() }),
    response: z.array(listedAddressSchema),
  }),
  createAddress: defineEndpoint({
    method: 'post',
    path: '/addresses',
    access: 'signedIn',
    summary: 'Add an address. The first one becomes the default',
    request: addressFieldsSchema,
    response: addressSchema,
  }),
  updateAddress: defineEndpoint({
    method: 'put',
    path: '/addresses/:addressId',
    access: 'signedIn',
    summary: 'Replace an address. Orders keep the address that they were placed with',
    request: addressFieldsSchema.extend({ addressId: idSchema }),
    response: addressSchema,
  }),
  deleteAddress: defineEndpoint({
    method: 'delete',
    path: '/addresses/:addressId',
    access: 'signedIn',
    summary: 'Delete an address. If it was the default, the first by label becomes the default',
    request: z.object({ addressId: idSchema }),
    response: z.void(),
  }),
};
