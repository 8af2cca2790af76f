import { z } from 'zod';
import { brandSchema } from './brands';
import { defineEndpoint } from './endpoint';
import { STORE_CATEGORIES } from './enums';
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
import { dealSchema } from './promotions';

const categorySchema = z.enum(STORE_CATEGORIES);
const storeStateSchema = z.enum(['open', 'closed', 'paused']);

export const storeSummarySchema = z.object({
  id: idSchema,
  mallId: idSchema,
  brand: brandSchema,
  brandName: z.string(),
  tagline: z.string(),
  coverUrl: imageUrlSchema.nullable(),
  category: categorySchema,
  location: z.string(),
  openTime: localTimeSchema,
  closeTime: localTimeSchema,
  state: storeStateSchema,
  /** The highest discount among the brand's coupons that can be claimed at this mall. */
  couponPct: z.int().nullable(),
});
export type StoreSummary = z.infer<typeof storeSummarySchema>;

const storeSectionSchema = z.object({
  /** Empty for the products that have no section. */
  name: z.string(),
  productCount: z.int(),
  /** The image of the section's most popular product. */
  imageUrl: imageUrlSchema.nullable(),
});
export type StoreSection = z.infer<typeof storeSectionSchema>;

const storeDetailSchema = storeSummarySchema.extend({
  mallName: z.string(),
  fullService: z.boolean(),
  sections: z.array(storeSectionSchema),
  deals: z.array(dealSchema),
});
export type StoreDetail = z.infer<typeof storeDetailSchema>;

const installmentPlanSchema = z.object({
  id: idSchema,
  months: z.int(),
  interestPct: z.number(),
  minAmountCentavos: centavosSchema,
});
export type InstallmentPlan = z.infer<typeof installmentPlanSchema>;

const monthlyPriceSchema = z.object({
  months: z.int(),
  interestPct: z.number(),
  monthlyCentavos: centavosSchema,
});
export type MonthlyPrice = z.infer<typeof monthlyPriceSchema>;

export const productSummarySchema = z.object({
  id: idSchema,
  mallId: idSchema,
  storeId: idSchema,
  brandName: z.string(),
  category: categorySchema,
  name: z.string(),
  /** A store's own list has the first 120 characters. In other summaries it is empty. */
  description: z.string(),
  imageUrl: imageUrlSchema.nullable(),
  /** The regular price of the cheapest variant. `salePriceCentavos` replaces it when set. */
  priceCentavos: centavosSchema,
  salePriceCentavos: centavosSchema.nullable(),
  /** The units that can be ordered, over all variants. */
  stock: z.int(),
  /** The ID of the only variant. Null when the shopper has to choose one. */
  variantId: idSchema.nullable(),
  storeState: storeStateSchema,
  fullService: z.boolean(),
  sameDayEligible: z.boolean(),
  /** The plan with the lowest monthly amount for the cheapest variant. */
  installment: monthlyPriceSchema.nullable(),
  perk: z.string().nullable(),
});
export type ProductSummary = z.infer<typeof productSummarySchema>;

const productVariantSchema = z.object({
  id: idSchema,
  name: z.string(),
  priceCentavos: centavosSchema,
  salePriceCentavos: centavosSchema.nullable(),
  /** 0 when the variant is marked as sold out. */
  stock: z.int(),
  /** The plans for one unit, lowest monthly amount first. */
  installments: z.array(monthlyPriceSchema),
});
export type ProductVariant = z.infer<typeof productVariantSchema>;

const productDetailSchema = productSummarySchema.extend({
  imageUrls: z.array(imageUrlSchema),
  installmentPlanIds: z.array(idSchema),
  variants: z.array(productVariantSchema),
  mallName: z.string(),
  store: storeSummarySchema,
  moreFromStore: z.array(productSummarySchema),
});
export type ProductDetail = z.infer<typeof productDetailSchema>;

const productSortSchema = z.enum(['popular', 'priceAsc', 'priceDesc']);
export type ProductSort = z.infer<typeof productSortSchema>;

/** The request fields that product lists and search share. A false flag does not filter. */
export const productListFields = {
  mallId: idSchema.optional(),
  storeId: idSchema.optional(),
  category: categorySchema.optional(),
  openNow: queryBooleanSchema.optional(),
  sameDay: queryBooleanSchema.optional(),
  onSale: queryBooleanSchema.optional(),
  sort: productSortSchema.default('popular'),
  ...pageRequestFields,
};

export const mallOrStoreCheck = z.refine<{ mallId?: string; storeId?: string }>(
  ({ mallId, storeId }) => mallId !== undefined || storeId !== undefined,
  { path: ['mallId'], error: 'Choose a mall or a store' },
);

export const catalogEndpoints = {
  listStores: defineEndpoint({
    method: 'get',
    path: '/stores',
    access: 'public',
    summary: "List a mall's stores by name, open stores first",
    request: z.object({
      mallId: idSchema,
      category: categorySchema.optional(),
      promoId: idSchema.optional(),
      openNow: queryBooleanSchema.optional(),
      ...pageRequestFields,
    }),
    response: createPageSchema(storeSummarySchema),
  }),
  getStore: defineEndpoint({
    method: 'get',
    path: '/stores/:storeId',
    access: 'public',
    summary: 'Get a store with its sections and deals',
    request: z.object({ storeId: idSchema }),
    response: storeDetailSchema,
  }),
  listProducts: defineEndpoint({
    method: 'get',
    path: '/products',
    access: 'public',
    summary: 'List the products of a mall or a store. The popular sort puts open stores first',
    request: z
      .object({
        ...productListFields,
        section: createTextSchema(200).optional(),
        promoId: idSchema.optional(),
      })
      .check(mallOrStoreCheck),
    response: createPageSchema(productSummarySchema),
  }),
  getProduct: defineEndpoint({
    method: 'get',
    path: '/products/:productId',
    access: 'public',
    summary: 'Get a product with its variants, its store and more products of that store',
    request: z.object({ productId: idSchema }),
    response: productDetailSchema,
  }),
  listInstallmentPlans: defineEndpoint({
    method: 'get',
    path: '/installment-plans',
    access: 'public',
    summary: 'List the installment plans of the Gadget Zone, shortest first',
    request: emptySchema,
    response: z.array(installmentPlanSchema),
  }),
};
