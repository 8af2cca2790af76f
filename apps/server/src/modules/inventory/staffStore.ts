import type { StaffStore } from '@pasyal/core/contracts/inventory';
import { eq } from 'drizzle-orm';
import { getOnlyRow, runTransaction, type Database, type Queryable } from '../../db/database';
import { brandColumns, brands, stores } from '../../db/schema/catalog';
import { malls } from '../../db/schema/malls';
import { publishLiveEvent } from '../live/publishLiveEvent';

export async function getStaffStore(db: Queryable, storeId: string): Promise<StaffStore> {
  const rows = await db
    .select({
      brand: brandColumns,
      mallName: malls.name,
      fullService: malls.fullService,
      location: stores.location,
      openTime: stores.openTime,
      closeTime: stores.closeTime,
      active: stores.active,
      paused: stores.paused,
    })
    .from(stores)
    .innerJoin(brands, eq(brands.id, stores.brandId))
    .innerJoin(malls, eq(malls.id, stores.mallId))
    .where(eq(stores.id, storeId));
  return getOnlyRow(rows);
}

export function setStorePaused(
  db: Database,
  storeId: string,
  paused: boolean,
): Promise<StaffStore> {
  return runTransaction(db, async tx => {
    await tx.update(stores).set({ paused }).where(eq(stores.id, storeId));
    await publishLiveEvent(tx, [`store:${storeId}`], { type: 'queueUpdated' });
    return getStaffStore(tx, storeId);
  });
}
