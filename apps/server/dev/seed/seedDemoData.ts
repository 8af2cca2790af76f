import type { AppContext } from '../../src/context';
import { runTransaction } from '../../src/db/database';
import { users } from '../../src/db/schema/users';
import { seedCatalog } from './seedCatalog';
import type { SeedContext } from './SeedContext';
import { seedDeals } from './seedDeals';
import { seedMalls } from './seedMalls';
import { seedMallServices } from './seedMallServices';
import { seedOrders } from './seedOrders';
import { seedOperators, seedShopper } from './seedUsers';

/** Fills an empty database in one transaction. A database that has any user is left as it is. */
export async function seedDemoData({ db, clock, mediaStorage }: AppContext): Promise<void> {
  if ((await db.$count(users)) > 0) return;

  await runTransaction(db, async tx => {
    const now = clock.now();
    const { malls, mainMall } = await seedMalls(tx);
    const shopper = await seedShopper(tx, mainMall, now);
    const context: SeedContext = { tx, now, mediaStorage, malls, mainMall, shopper };

    await seedCatalog(context);
    await seedOperators(context);
    await seedOrders(context);
    await seedDeals(context);
    await seedMallServices(context);
  });
}
