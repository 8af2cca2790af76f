import { getOnlyRow } from '../../src/db/database';
import { brands, products, stores, variants } from '../../src/db/schema/catalog';
import { createTileArtwork, saveArtwork } from './artwork';
import type { SeedContext } from './SeedContext';

const BRANDS = [
  ['Kusina Luntian', 'food', '#B91C1C', 'Kare-kare rice bowl', 'curry-rice', 21_900],
  ['Tsaa Tambayan', 'food', '#7E22CE', 'Brown sugar milk tea', 'bubble-tea', 14_500],
  ['Hurno Pizza', 'food', '#C2410C', 'Longganisa pizza', 'pizza', 44_900],
  ['Kidlat Digital', 'gadgets', '#0369A1', 'Tala Air 14 laptop', 'laptop', 3_000_000],
  ['Sariwa Market', 'grocery', '#15803D', 'Carabao mangoes, 1 kg', 'mango', 18_000],
  ['Takbo Athletics', 'fashion', '#6D28D9', 'Cloud runner', 'running-shoe', 349_500],
  ['Balahibo Pet Shop', 'essentials', '#B45309', 'Beef chew bone', 'bone', 14_900],
  ['Ginhawa Spa', 'services', '#0F766E', 'Hilot massage, 60 minutes', 'lotus', 80_000],
  ['Sinag Cinemas', 'services', '#7E22CE', 'Movie ticket', 'admission-tickets', 38_000],
] as const;

export async function seedCatalog({ tx, mediaStorage, malls }: SeedContext): Promise<void> {
  for (const [brandName, category, color, name, emoji, priceCentavos] of BRANDS) {
    const brand = getOnlyRow(
      await tx.insert(brands).values({ name: brandName, color }).returning(),
    );
    const imageUrls = [await saveArtwork(mediaStorage, createTileArtwork(emoji, '#FEE9E4'))];
    for (const { id: mallId } of malls) {
      const store = getOnlyRow(
        await tx
          .insert(stores)
          .values({
            mallId,
            brandId: brand.id,
            category,
            location: 'Level 2, North Wing',
            openTime: '00:00',
            closeTime: '00:00',
          })
          .returning(),
      );
      const product = getOnlyRow(
        await tx
          .insert(products)
          .values({ mallId, storeId: store.id, name, imageUrls, sameDayEligible: true })
          .returning(),
      );
      await tx
        .insert(variants)
        .values({ productId: product.id, storeId: store.id, sku: emoji, priceCentavos, stock: 50 });
    }
  }
}
