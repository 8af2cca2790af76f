import { PROMO_KINDS, type PromoKind } from '@pasyal/core/contracts/enums';
import {
  addLocalDays,
  getEndOfLocalDate,
  getInstant,
  getLocalDate,
} from '@pasyal/core/rules/manilaTime';
import { promos } from '../../../src/db/schema/promos';
import { saveArtwork, type Artwork } from '../artwork';
import type { SeedContext } from '../SeedContext';
import { DEMO_PROMOS, type DemoPromo } from './demoPromos';
import type { DemoStore } from './seedProducts';

const MALL_WITHOUT_PROMOS = 'Pasyal Dasmariñas';
const TERMS =
  'Valid on selected items at participating stores while stocks last. Prices include VAT. Not exchangeable for cash.';

function createPromoArtwork({ emoji }: DemoPromo): Artwork {
  return {
    width: 600,
    height: 600,
    layers: [
      { emoji, x: 335, y: 325, size: 450, rotation: 6 },
      { emoji: 'sparkles', x: 80, y: 110, size: 130 },
    ],
  };
}

/** The main mall runs every promo. Each other mall runs every third one. */
async function seedPromosOfKind(
  { tx, now, mediaStorage, malls, mainMall }: SeedContext,
  demoStores: DemoStore[],
  kind: PromoKind,
): Promise<void> {
  const today = getLocalDate(now);
  for (const [promoIndex, promo] of DEMO_PROMOS[kind].entries()) {
    const { title, body, color, days, brandNames } = promo;
    const values = {
      kind,
      title,
      body,
      color,
      imageUrl: await saveArtwork(mediaStorage, createPromoArtwork(promo)),
      brandIds: demoStores
        .filter(({ brand }) => brandNames.includes(brand.name))
        .map(({ store }) => store.brandId),
      terms: kind === 'news' ? '' : TERMS,
      permitNumber: kind === 'news' ? null : `DEMO-${310_400 + days[1]}`,
      startsAt: getInstant(addLocalDays(today, days[0])),
      endsAt: getEndOfLocalDate(addLocalDays(today, days[1])),
    };
    const promoMalls = malls
      .filter(mall => mall.name !== MALL_WITHOUT_PROMOS)
      .filter((mall, mallIndex) => mall === mainMall || (mallIndex + promoIndex) % 3 === 0);
    await tx.insert(promos).values(promoMalls.map(mall => ({ ...values, mallId: mall.id })));
  }
}

export async function seedPromos(context: SeedContext, demoStores: DemoStore[]): Promise<void> {
  for (const kind of PROMO_KINDS) await seedPromosOfKind(context, demoStores, kind);
}
