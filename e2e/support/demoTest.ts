import { TEST_SHOPPER } from '../../apps/server/dev/testLogins';
import { test as emptyDatabaseTest } from './test';

/** For screenshots: the server keeps the demo seed, and whatever earlier captures added to it. */
export const test = emptyDatabaseTest.extend({
  server: async ({ serverProcess }, use) => {
    await serverProcess.helpers.loadDemoData();
    await serverProcess.helpers.resetControls();
    await use(serverProcess.helpers);
  },

  mall: async ({ server }, use) => {
    await use(await server.getMallByName('Pasyal Bay City'));
  },

  /** The seeded test shopper, at `mall`. */
  shopper: async ({ server, mall }, use) => {
    const shopper = await server.getUserByAuthId(TEST_SHOPPER.authId);
    await server.updateUser(shopper.id, { preferredMallId: mall.id });
    await use(shopper);
  },
});
