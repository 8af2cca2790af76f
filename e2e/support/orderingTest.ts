import { test as demoTest } from './demoTest';

/** Adds a new shopper with an address, and cart lines for `server.fillCart` or `server.createOrder`. */
export const test = demoTest.extend({
  user: async ({ server, mall }, use) => {
    const user = await server.createUser({ name: 'Bea Santos', preferredMallId: mall.id });
    await server.createAddress({ userId: user.id, mall, distanceKm: 5 });
    await use(user);
  },

  mealLines: async ({ server, mall }, use) => {
    await use([
      {
        variantId: await server.getDemoVariantId(mall.id, 'Kare-kare rice bowl'),
        qty: 2,
        note: 'Extra bagoong, please',
      },
      { variantId: await server.getDemoVariantId(mall.id, 'Brown sugar milk tea') },
    ]);
  },

  gadgetLines: async ({ server, mall }, use) => {
    await use([{ variantId: await server.getDemoVariantId(mall.id, 'Tala Air 14 laptop') }]);
  },

  /** In a mall of its own, so that it stays out of the catalog's screenshots. */
  longNameLines: async ({ server }, use) => {
    const mall = await server.createMall({ name: 'Pasyal General Mariano Alvarez Town Center' });
    const store = await server.createStore({
      mallId: mall.id,
      brandName: 'Kagamitang Elektroniko at Kasangkapang Pambahay ni Mang Isko',
      category: 'gadgets',
    });
    const product = await server.createProduct(store, {
      name: 'Professional 98-inch 8K home cinema display with soundbar set',
      variant: { name: 'Midnight black, wall mount', priceCentavos: 123_456_789 },
    });
    await use([{ variantId: product.variant.id }]);
    // Both names are unique, and the next test uses the same database.
    await server.updateMall(mall.id, { name: mall.id, archivedAt: new Date() });
    await server.updateBrand(store.brandId, { name: store.brandId, archivedAt: new Date() });
  },
});
