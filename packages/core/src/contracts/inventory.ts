import { z } from 'zod';
import { brandSchema } from './brands';
import { defineEndpoint } from './endpoint';
import {
  centavosSchema,
  createPageSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  imageUrlSchema,
  localTimeSchema,
  pageRequestFields,
  queryBooleanSchema,
} from './fields';

export const stockSchema = z
  .int('Enter a whole number')
  .min(0, 'Enter 0 or more')
  .max(1_000_000, 'Enter 1,000,000 or less');

const staffStoreSchema = z.object({
  brand: brandSchema,
  mallName: z.string(),
  /** False at a deals-only mall, where staff only redeem coupons. */
  fullService: z.boolean(),
  location: z.string(),
  openTime: localTimeSchema,
  closeTime: localTimeSchema,
  /** False while an admin hides the store from shoppers. */
  active: z.boolean(),
  paused: z.boolean(),
});
export type StaffStore = z.infer<typeof staffStoreSchema>;

/** One variant of a product. */
const inventoryItemSchema = z.object({
  id: idSchema,
  productName: z.string(),
  variantName: z.string(),
  sku: z.string(),
  imageUrl: imageUrlSchema.nullable(),
  /** The sale price, if there is one. */
  priceCentavos: centavosSchema,
  /** Units that are not part of an order yet. */
  stock: z.int(),
  /** Stops sales whatever `stock` is. */
  soldOut: z.boolean(),
});
export type InventoryItem = z.infer<typeof inventoryItemSchema>;

export const inventoryEndpoints = {
  getStaffStore: defineEndpoint({
    method: 'get',
    path: '/staff/store',
    access: 'staff',
    summary: "Get the caller's store",
    request: emptySchema,
    response: staffStoreSchema,
  }),
  setStorePaused: defineEndpoint({
    method: 'patch',
    path: '/staff/store',
    access: 'staff',
    summary: "Pause or resume new orders at the caller's store",
    request: z.object({ paused: z.boolean() }),
    response: staffStoreSchema,
  }),
  listInventoryItems: defineEndpoint({
    method: 'get',
    path: '/staff/variants',
    access: 'staff',
    summary: "List the store's variants by product name",
    request: z.object({
      ...pageRequestFields,
      /** Matches the product name, the variant name and the SKU. */
      q: createTextSchema(100).default(''),
      /** Keeps the variants that are marked sold out or have no stock. */
      soldOutOnly: queryBooleanSchema.default(false),
    }),
    response: createPageSchema(inventoryItemSchema),
  }),
  getInventoryItem: defineEndpoint({
    method: 'get',
    path: '/staff/variants/:variantId',
    access: 'staff',
    summary: "Get one of the store's variants",
    request: z.object({ variantId: idSchema }),
    response: inventoryItemSchema,
  }),
  updateInventoryItem: defineEndpoint({
    method: 'patch',
    path: '/staff/variants/:variantId',
    access: 'staff',
    summary: "Set a variant's stock, its soldOut flag, or both",
    request: z
      .object({
        variantId: idSchema,
        stock: stockSchema.optional(),
        /** The stock that `stock` replaces. If an order has changed it, the error is STOCK_CHANGED. */
        expectedStock: z.int32().optional(),
        soldOut: z.boolean().optional(),
      })
      .refine(
        ({ stock, soldOut }) => stock !== undefined || soldOut !== undefined,
        'Change the stock or the availability',
      )
      .refine(
        ({ stock, expectedStock }) => (stock === undefined) === (expectedStock === undefined),
        {
          path: ['expectedStock'],
          error: 'must be set together with stock',
        },
      ),
    response: inventoryItemSchema,
  }),
};
