/** The fields that all rows of one product share. */
export const PRODUCT_FIELDS = [
  'name',
  'section',
  'description',
  'sameDayEligible',
  'installments',
  'perk',
  'imageUrls',
] as const;

export type SharedValues = {
  name: string;
  section: string;
  description: string;
  sameDayEligible: boolean;
  /** The labels of installment plans. See `loadInstallmentLabels`. */
  installments: string[];
  perk: string | null;
  imageUrls: string[];
};

export type VariantValues = {
  sku: string;
  variantName: string;
  priceCentavos: number;
  salePriceCentavos: number | null;
  stock: number;
};

/** One row of a file: a variant with its product and its store. */
export type ProductValues = SharedValues &
  VariantValues & { mall: string; brand: string; exportedStock: number };

export type ProductTarget = Omit<ProductValues, 'exportedStock'> & {
  variantId: string;
  productId: string;
  storeId: string;
  mallId: string;
  installmentPlanIds: string[];
  sortIndex: number;
  /** The product's version, or null for a new product. */
  version: string | null;
};
