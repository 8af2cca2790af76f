import type { StoreCategory } from '@pasyal/core/contracts/enums';
import { randomUUID } from 'node:crypto';
import { brands, installmentPlans, stores } from '../../src/db/schema/catalog';
import { createCoverArtwork, saveArtwork } from './artwork';
import { CAFES } from './catalog/cafes';
import { copyCatalogToOtherMalls } from './catalog/copyCatalog';
import type { DemoBrand } from './catalog/DemoBrand';
import { ESSENTIALS_STORES } from './catalog/essentialsStores';
import { FASHION_STORES } from './catalog/fashionStores';
import { GADGET_STORES } from './catalog/gadgetStores';
import { GROCERIES } from './catalog/groceries';
import { RESTAURANTS } from './catalog/restaurants';
import { seedProducts, type DemoStore } from './catalog/seedProducts';
import { seedPromos } from './catalog/seedPromos';
import { SERVICE_STORES } from './catalog/serviceStores';
import type { SeedContext } from './SeedContext';

const BRANDS_BY_CATEGORY: [StoreCategory, DemoBrand[]][] = [
  ['food', [...RESTAURANTS, ...CAFES]],
  ['fashion', FASHION_STORES],
  ['gadgets', GADGET_STORES],
  ['grocery', GROCERIES],
  ['essentials', ESSENTIALS_STORES],
  ['services', SERVICE_STORES],
];

/** The center of a cover's gradient. Its edge is the brand's color. */
const COVER_CENTER_COLORS: Record<StoreCategory, string> = {
  food: '#E08A2B',
  grocery: '#6CC551',
  gadgets: '#38A8E8',
  fashion: '#D58BE8',
  essentials: '#E9B98A',
  services: '#E8A85C',
};

const INSTALLMENT_PLANS = [
  { months: 3, interestPct: 0, minAmountCentavos: 300_000 },
  { months: 6, interestPct: 0, minAmountCentavos: 500_000 },
  { months: 12, interestPct: 0, minAmountCentavos: 1_500_000 },
];

function buildDemoStores(mallId: string): DemoStore[] {
  return BRANDS_BY_CATEGORY.flatMap(([category, demoBrands]) =>
    demoBrands.map((brand, brandIndex) => {
      const [openTime, closeTime] = brand.hours ?? ['00:00', '00:00'];
      const store = {
        id: randomUUID(),
        brandId: randomUUID(),
        mallId,
        category,
        location: brand.location,
        openTime,
        closeTime,
        paused: brand.isPaused ?? false,
        popularity: demoBrands.length - brandIndex,
      };
      return { brand, brandIndex, store };
    }),
  );
}

async function seedBrands(
  { tx, mediaStorage }: SeedContext,
  demoStores: DemoStore[],
): Promise<void> {
  const rows = await Promise.all(
    demoStores.map(async ({ brand: { name, tagline, color, coverEmoji }, store }) => {
      const cover = createCoverArtwork(coverEmoji, [COVER_CENTER_COLORS[store.category], color]);
      return {
        id: store.brandId,
        name,
        tagline,
        color,
        coverUrl: await saveArtwork(mediaStorage, cover),
      };
    }),
  );
  await tx.insert(brands).values(rows);
}

export async function seedCatalog(context: SeedContext): Promise<void> {
  const { tx, mainMall } = context;
  const demoStores = buildDemoStores(mainMall.id);
  const plans = await tx.insert(installmentPlans).values(INSTALLMENT_PLANS).returning();
  const planIds = plans.map(plan => plan.id);

  await seedBrands(context, demoStores);
  await tx.insert(stores).values(demoStores.map(({ store }) => store));
  await seedProducts(context, demoStores, planIds);
  await copyCatalogToOtherMalls(context);
  await seedPromos(context, demoStores);
}
