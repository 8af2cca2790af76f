import { z } from 'zod';
import { createTextSchema, idSchema, imageUrlSchema } from '../fields';
import { listRequestFields } from './lists';
import { backgroundColorSchema, defineRecordEndpoints } from './records';

export const brandNameSchema = createTextSchema(80).min(1);

const newBrandSchema = z.object({
  name: brandNameSchema,
  tagline: createTextSchema(80).default(''),
  color: backgroundColorSchema,
  logoUrl: imageUrlSchema.nullable().default(null),
  coverUrl: imageUrlSchema.nullable().default(null),
});

const adminBrandSchema = newBrandSchema.extend({ id: idSchema, storeCount: z.int() });
export type AdminBrand = z.infer<typeof adminBrandSchema>;

export const adminBrandEndpoints = defineRecordEndpoints('/admin/brands', 'brand', {
  listRequest: z.object({
    ...listRequestFields,
    sort: z.enum(['name', 'tagline']).default('name'),
  }),
  listItem: adminBrandSchema,
  record: adminBrandSchema,
  createRequest: newBrandSchema,
  updateRequest: newBrandSchema.extend({ id: idSchema }),
});
