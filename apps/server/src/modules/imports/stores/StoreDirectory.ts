import { isNull } from 'drizzle-orm';
import type { Queryable } from '../../../db/database';
import { brands } from '../../../db/schema/catalog';
import { malls } from '../../../db/schema/malls';
import { listStores, type CurrentStore } from './currentStores';

export const UNKNOWN_MALL_MESSAGE =
  'No mall has this name. Check the spelling, or add the mall first';

export interface NamedRecord {
  id: string;
  name: string;
}

/** Finds records by the names that a file gives. */
export interface StoreDirectory {
  findMall: (name?: string) => NamedRecord | undefined;
  findBrand: (name?: string) => NamedRecord | undefined;
  findStore: (mall: NamedRecord, brand: NamedRecord | undefined) => CurrentStore | undefined;
}

/** Ignores case, repeated spaces and the shape of an apostrophe. */
export function normalizeName(name: string): string {
  return name.normalize('NFC').toLowerCase().replace(/\s+/g, ' ').replaceAll('’', "'");
}

async function loadNameIndex(
  db: Queryable,
  table: typeof malls | typeof brands,
): Promise<StoreDirectory['findMall']> {
  const records = await db
    .select({ id: table.id, name: table.name })
    .from(table)
    .where(isNull(table.archivedAt));
  const recordsByName = new Map(records.map(record => [record.name, record]));
  const recordsByNormalizedName = new Map(
    records.map(record => [normalizeName(record.name), record]),
  );
  return (name = '') => recordsByName.get(name) ?? recordsByNormalizedName.get(normalizeName(name));
}

export async function loadStoreDirectory(db: Queryable): Promise<StoreDirectory> {
  const stores = await listStores(db, {});
  const storesByKey = new Map(stores.map(store => [store.mallId + store.brandId, store]));
  return {
    findMall: await loadNameIndex(db, malls),
    findBrand: await loadNameIndex(db, brands),
    findStore: (mall, brand) => brand && storesByKey.get(mall.id + brand.id),
  };
}
