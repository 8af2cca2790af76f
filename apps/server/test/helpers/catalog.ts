import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../src/db/database';
import {
  brands,
  installmentPlans,
  products,
  stores,
  variants,
  type BrandRow,
  type InstallmentPlanRow,
  type ProductRow,
  type StoreRow,
  type VariantRow,
} from '../../src/db/schema/catalog';
import { favorites } from '../../src/db/schema/favorites';
import { malls, type MallRow } from '../../src/db/schema/malls';
import { getNextSequenceNumber, insertRow } from '../insertRow';
import { getTestContext } from '../testServer';

export function createMall(overrides: Partial<MallRow> = {}) {
  return insertRow(malls, {
    name: `Mall ${getNextSequenceNumber()}`,
    city: 'Pasay',
    region: 'Metro Manila',
    lat: 14.535,
    lng: 120.982,
    fullService: true,
    parkingEnabled: true,
    ...overrides,
  });
}

export function createBrand(overrides: Partial<BrandRow> = {}) {
  return insertRow(brands, { name: `Brand ${getNextSequenceNumber()}`, ...overrides });
}

/** Creates a 24-hour food store, with a new mall and brand unless their IDs are given. */
export async function createStore({
  brandName,
  ...overrides
}: Partial<StoreRow> & { brandName?: string } = {}) {
  const mallId = overrides.mallId ?? (await createMall()).id;
  const brandId = overrides.brandId ?? (await createBrand(brandName ? { name: brandName } : {})).id;
  return insertRow(stores, {
    category: 'food',
    location: 'Level 2',
    openTime: '00:00',
    closeTime: '00:00',
    ...overrides,
    mallId,
    brandId,
  });
}

export function createVariant(product: ProductRow, overrides: Partial<VariantRow> = {}) {
  const sku = `SKU-${getNextSequenceNumber()}`;
  return insertRow(variants, {
    productId: product.id,
    storeId: product.storeId,
    sku,
    priceCentavos: 10_000,
    stock: 100,
    ...overrides,
  });
}

/** Creates a same-day eligible product, and returns it with its one `variant` (₱100, stock 100). */
export async function createProduct(
  store: StoreRow,
  { variant, ...overrides }: Partial<ProductRow> & { variant?: Partial<VariantRow> } = {},
) {
  const name = `Product ${getNextSequenceNumber()}`;
  const product = await insertRow(products, {
    mallId: store.mallId,
    storeId: store.id,
    name,
    sameDayEligible: true,
    ...overrides,
  });
  return { ...product, variant: await createVariant(product, variant) };
}

export function createInstallmentPlan(overrides: Partial<InstallmentPlanRow> = {}) {
  return insertRow(installmentPlans, {
    months: 12,
    interestPct: 0,
    minAmountCentavos: 0,
    ...overrides,
  });
}

export function createFavorite(userId: string, productId: string) {
  return insertRow(favorites, { userId, productId, createdAt: getTestContext().clock.now() });
}

/** Creates `favoriteCount` products in `store`, each a favorite of `userId`. */
export async function createFavorites(userId: string, store: StoreRow, favoriteCount: number) {
  const { db, clock } = getTestContext();
  const storeId = store.id;
  const rows = await db
    .insert(products)
    .values(
      Array.from({ length: favoriteCount }, () => ({
        mallId: store.mallId,
        storeId,
        name: 'Adobo',
      })),
    )
    .returning();
  await db
    .insert(variants)
    .values(
      rows.map(({ id }) => ({ productId: id, storeId, sku: id, priceCentavos: 1, stock: 1 })),
    );
  await db
    .insert(favorites)
    .values(rows.map(({ id }) => ({ productId: id, userId, createdAt: clock.now() })));
}

export async function updateMall(mallId: string, changes: Partial<MallRow>) {
  await getTestContext().db.update(malls).set(changes).where(eq(malls.id, mallId));
}

export async function updateBrand(brandId: string, changes: Partial<BrandRow>) {
  await getTestContext().db.update(brands).set(changes).where(eq(brands.id, brandId));
}

export async function updateProduct(productId: string, changes: Partial<ProductRow>) {
  await getTestContext().db.update(products).set(changes).where(eq(products.id, productId));
}

export async function updateStore(storeId: string, changes: Partial<StoreRow>) {
  await getTestContext().db.update(stores).set(changes).where(eq(stores.id, storeId));
}

export async function updateVariant(variantId: string, changes: Partial<VariantRow>) {
  await getTestContext().db.update(variants).set(changes).where(eq(variants.id, variantId));
}

export async function getVariant(variantId: string) {
  return getOnlyRow(
    await getTestContext().db.select().from(variants).where(eq(variants.id, variantId)),
  );
}
