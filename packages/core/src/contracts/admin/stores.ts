import { z } from 'zod';
import { brandSchema } from '../brands';
import { defineEndpoint } from '../endpoint';
import { STORE_CATEGORIES } from '../enums';
import { createTextSchema, idSchema, localTimeSchema, queryBooleanSchema } from '../fields';
import { listRequestFields } from './lists';
import { defineRecordEndpoints, recordIdSchema } from './records';

export const editableStoreSchema = z.object({
  category: z.enum(STORE_CATEGORIES),
  location: createTextSchema(80).default(''),
  openTime: localTimeSchema,
  closeTime: localTimeSchema,
  active: z.boolean(),
});
const newStoreSchema = editableStoreSchema.extend({ mallId: idSchema, brandId: idSchema });

const adminStoreSchema = newStoreSchema.extend({
  id: idSchema,
  paused: z.boolean(),
  brand: brandSchema,
  mallName: z.string(),
  productCount: z.int(),
});
export type AdminStore = z.infer<typeof adminStoreSchema>;

const listedStoreSchema = adminStoreSchema.omit({ productCount: true });
export type ListedAdminStore = z.infer<typeof listedStoreSchema>;

export const adminStoreEndpoints = {
  ...defineRecordEndpoints('/admin/stores', 'store', {
    listRequest: z.object({
      ...listRequestFields,
      sort: z.enum(['brandName', 'mallName']).default('brandName'),
      mallId: idSchema.optional(),
      brandId: idSchema.optional(),
      category: z.enum(STORE_CATEGORIES).optional(),
      active: queryBooleanSchema.optional(),
    }),
    listItem: listedStoreSchema,
    record: adminStoreSchema,
    createRequest: newStoreSchema,
    updateRequest: editableStoreSchema.extend({ id: idSchema }),
  }),
  setPaused: defineEndpoint({
    method: 'put',
    path: '/admin/stores/:id/paused',
    access: 'admin',
    summary: 'Pause or resume the orders of one store',
    request: recordIdSchema.extend({ paused: z.boolean() }),
    response: recordIdSchema,
  }),
};

/** Returns, for example, "Hurno Pizza, Pasyal Bay City". */
export function getStoreLabel(store: { brand: { name: string }; mallName: string }): string {
  return `${store.brand.name}, ${store.mallName}`;
}
