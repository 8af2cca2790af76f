import { z } from 'zod';
import {
  centavosSchema,
  createTextSchema,
  enteredCentavosSchema,
  idSchema,
  imageUrlSchema,
  queryBooleanSchema,
} from '../fields';
import { stockSchema } from '../inventory';
import { listRequestFields } from './lists';
import { defineRecordEndpoints } from './records';

export const MAX_PRODUCT_IMAGE_COUNT = 8;
export const MAX_VARIANT_COUNT = 100;

const variantSchema = z
  .object({
    sku: createTextSchema(64).min(1),
    name: createTextSchema(80).default(''),
    priceCentavos: enteredCentavosSchema,
    salePriceCentavos: enteredCentavosSchema.nullable().default(null),
    stock: stockSchema,
    soldOut: z.boolean().default(false),
    /**
     * The variant as the form loaded it, or null for a new one. `stock` and `soldOut` are saved
     * only where they differ from it, because orders and staff change them meanwhile.
     */
    loaded: z
      .object({ id: idSchema, stock: z.int(), soldOut: z.boolean() })
      .nullable()
      .default(null),
  })
  .refine(
    ({ priceCentavos, salePriceCentavos }) =>
      salePriceCentavos === null || salePriceCentavos < priceCentavos,
    {
      path: ['salePriceCentavos'],
      error: 'Enter less than the price',
    },
  );
export type AdminVariant = z.infer<typeof variantSchema>;

function checkVariantsAreDistinct(variants: AdminVariant[], refinement: z.RefinementCtx): void {
  variants.forEach(({ sku, name, loaded }, index) => {
    const addIssue = (field: string, message: string): void =>
      refinement.addIssue({ code: 'custom', path: [index, field], message });
    const earlierVariants = variants.slice(0, index);
    if (variants.length > 1 && name === '') addIssue('name', 'Name each variant');
    if (earlierVariants.some(other => other.name === name)) addIssue('name', 'Used above');
    if (earlierVariants.some(other => other.sku === sku)) addIssue('sku', 'Used above');
    if (loaded && earlierVariants.some(other => other.loaded?.id === loaded.id))
      addIssue('loaded', 'List each variant once');
  });
}

export const editableProductSchema = z.object({
  name: createTextSchema(120).min(1),
  description: createTextSchema(2_000).default(''),
  section: createTextSchema(60).default(''),
  imageUrls: z.array(imageUrlSchema).max(MAX_PRODUCT_IMAGE_COUNT).default([]),
  sameDayEligible: z.boolean().default(false),
  installmentPlanIds: z.array(idSchema).max(20, 'Choose up to 20 plans').default([]),
  perk: createTextSchema(120).min(1).nullable().default(null),
  variants: z
    .array(variantSchema)
    .min(1)
    .max(MAX_VARIANT_COUNT)
    .superRefine(checkVariantsAreDistinct),
});
const newProductSchema = editableProductSchema.extend({ storeId: idSchema });

/** An update returns RECORD_CHANGED unless it has the `version` of the current product. */
const identityFields = { id: idSchema, version: z.hash('md5') };

const adminProductSchema = newProductSchema.extend({
  ...identityFields,
  brandName: z.string(),
  mallName: z.string(),
});
export type AdminProduct = z.infer<typeof adminProductSchema>;

const listedProductSchema = adminProductSchema
  .pick({ id: true, name: true, section: true, imageUrls: true, brandName: true, mallName: true })
  .extend({
    variantCount: z.int(),
    soldOutCount: z.int(),
    /** The lowest price of the variants, sale prices included. */
    priceCentavos: centavosSchema,
    stock: z.int(),
  });
export type ListedAdminProduct = z.infer<typeof listedProductSchema>;

export const adminProductEndpoints = defineRecordEndpoints('/admin/products', 'product', {
  listRequest: z.object({
    ...listRequestFields,
    sort: z.enum(['name']).default('name'),
    mallId: idSchema.optional(),
    storeId: idSchema.optional(),
    /** Whether any variant is marked as sold out. */
    soldOut: queryBooleanSchema.optional(),
  }),
  listItem: listedProductSchema,
  record: adminProductSchema,
  createRequest: newProductSchema,
  updateRequest: editableProductSchema.extend(identityFields),
});
