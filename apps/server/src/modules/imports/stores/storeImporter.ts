import { IMPORT_COLUMNS } from '@pasyal/core/contracts/admin/importColumns';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../../db/database';
import { brands, stores } from '../../../db/schema/catalog';
import { malls } from '../../../db/schema/malls';
import { publishLiveEvent } from '../../live/publishLiveEvent';
import { booleanCell, categoryCell, optionalTextCell, textCell } from '../cells/textCells';
import { closeTimeCell, openTimeCell } from '../cells/timeCells';
import { splitIntoBatches } from '../collections';
import type { Importer } from '../Importer';
import { serializeTargets, type PlannedChange } from '../ImportPlan';
import { lockReferences, lockVersions } from '../recordVersions';
import { listStores, storeVersion, type StoreValues } from './currentStores';
import { planStores, type StoreTarget } from './planStores';

async function lockStores(tx: Transaction, changes: PlannedChange<StoreTarget>[]): Promise<void> {
  const targets = changes.map(change => change.target);
  const mallIds = targets.map(target => target.mallId);
  const brandIds = targets.filter(target => !target.createsBrand).map(target => target.brandId);
  await lockReferences(tx, malls, mallIds);
  await lockReferences(tx, brands, brandIds);
  await lockVersions(tx, stores, storeVersion, targets);
}

async function writeStores(tx: Transaction, changes: PlannedChange<StoreTarget>[]): Promise<void> {
  const targets = serializeTargets(changes);
  await tx.execute(sql`
    insert into brands (id, name)
    select "brandId", brand
    from json_to_recordset(${targets}) as ("brandId" uuid, brand text, "createsBrand" boolean)
    where "createsBrand"
    on conflict (id) do nothing`);
  await tx.execute(sql`
    insert into stores (id, mall_id, brand_id, category, open_time, close_time, location, active)
    select * from json_to_recordset(${targets}) as (
      id uuid, "mallId" uuid, "brandId" uuid, category store_category, "openTime" text,
      "closeTime" text, location text, active boolean
    )
    on conflict (id) do update set
      category = excluded.category, open_time = excluded.open_time,
      close_time = excluded.close_time, location = excluded.location, active = excluded.active`);
  for (const { target, previous } of changes) {
    if (previous) await publishLiveEvent(tx, [`store:${target.id}`], { type: 'queueUpdated' });
  }
}

export const storeImporter: Importer<StoreValues, StoreTarget> = {
  columns: IMPORT_COLUMNS.stores,
  cellTypes: {
    mall: textCell,
    brand: textCell,
    category: categoryCell,
    openTime: openTimeCell,
    closeTime: closeTimeCell,
    location: optionalTextCell,
    active: booleanCell,
  },
  describeTarget: ({ brand, mall }) => ({ label: brand, detail: mall }),
  async *exportRecords(db, filter) {
    yield* splitIntoBatches(await listStores(db, filter));
  },
  planChanges: planStores,
  lockBatch: lockStores,
  writeBatch: writeStores,
};
