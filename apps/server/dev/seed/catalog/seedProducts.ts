import type { StoreCategory } from '@pasyal/core/contracts/enums';
import { getInitials } from '@pasyal/core/rules/text';
import { randomUUID } from 'node:crypto';
import { products, variants, type stores } from '../../../src/db/schema/catalog';
import { createTileArtwork, saveArtwork, type Artwork } from '../artwork';
import type { SeedContext } from '../SeedContext';
import type { DemoBrand, DemoProduct, DemoVariant } from './DemoBrand';

const DEFAULT_STOCK = 200;
const SINGLE_VARIANT: DemoVariant[] = [['']];

const CATEGORY_TINTS: Record<StoreCategory, string> = {
  food: '#FEE9E4',
  grocery: '#E3F7E8',
  gadgets: '#DFF0FD',
  fashion: '#F3E8FF',
  essentials: '#DAF6F0',
  services: '#FEF3D3',
};

type StoreValues = typeof stores.$inferInsert & { id: string };

export interface DemoStore {
  brand: DemoBrand;
  store: StoreValues;
  /** The index of the brand within its category. */
  brandIndex: number;
}

interface CatalogEntry {
  store: StoreValues;
  section: string;
  product: DemoProduct;
  sku: string;
  /** A lower rank is more popular. */
  rank: number;
}

function listCatalogEntries({ brand, store, brandIndex }: DemoStore): CatalogEntry[] {
  return Object.entries(brand.sections)
    .flatMap(([section, sectionProducts]) => sectionProducts.map(product => ({ section, product })))
    .map((entry, index) => ({
      ...entry,
      store,
      sku: `${getInitials(brand.name)}-${101 + index}`,
      rank: 2 * index + brandIndex,
    }));
}

function createGallery({ store, product: [, emoji, , , options] }: CatalogEntry): Artwork[] {
  const tile = createTileArtwork(emoji, CATEGORY_TINTS[store.category]);
  if (!options?.gallery) return [tile];

  const [left, right] = options.gallery;
  const layers = [
    { emoji, x: 360, y: 310, size: 330 },
    { emoji: left, x: 170, y: 500, size: 170, rotation: -10 },
    { emoji: right, x: 550, y: 500, size: 170, rotation: 10 },
  ];
  return [tile, { ...tile, layers }, createTileArtwork(emoji, CATEGORY_TINTS[store.category], -14)];
}

function buildVariants(
  { store, sku, product }: CatalogEntry,
  productId: string,
): (typeof variants.$inferInsert)[] {
  const [, , pricePesos, , options = {}] = product;
  return (options.variants ?? SINGLE_VARIANT).map(([name, extraPesos = 0, stock], sortIndex) => ({
    productId,
    storeId: store.id,
    sku: options.variants ? `${sku}-${sortIndex + 1}` : sku,
    name,
    priceCentavos: (pricePesos + extraPesos) * 100,
    salePriceCentavos: options.salePesos ? (options.salePesos + extraPesos) * 100 : null,
    stock: stock ?? options.stock ?? DEFAULT_STOCK,
    sortIndex,
  }));
}

/** IDs break ties in popularity, so the order survives the job that recalculates popularity. */
function createSortableId(popularity: number): string {
  return popularity.toString(16).padStart(4, '0') + randomUUID().slice(4);
}

export async function seedProducts(
  { tx, mediaStorage }: SeedContext,
  demoStores: DemoStore[],
  planIds: string[],
): Promise<void> {
  const entries = demoStores
    .flatMap(listCatalogEntries)
    .sort((first, second) => first.rank - second.rank);
  const rows = await Promise.all(
    entries.map(async (entry, index) => {
      const { store, section } = entry;
      const [name, , , description, options = {}] = entry.product;
      const popularity = entries.length - index;
      const product = {
        id: createSortableId(popularity),
        mallId: store.mallId,
        storeId: store.id,
        name,
        description,
        section,
        popularity,
        imageUrls: await Promise.all(
          createGallery(entry).map(artwork => saveArtwork(mediaStorage, artwork)),
        ),
        sameDayEligible: store.category !== 'services' && !options.isNextDayOnly,
        installmentPlanIds: store.category === 'gadgets' ? planIds : [],
        perk: options.perk,
      };
      return { product, variants: buildVariants(entry, product.id) };
    }),
  );
  await tx.insert(products).values(rows.map(row => row.product));
  await tx.insert(variants).values(rows.flatMap(row => row.variants));
}
