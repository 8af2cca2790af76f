import type { StoreCategory } from '@pasyal/core/contracts/enums';
import { and, eq, isNull } from 'drizzle-orm';
import { matchFilter } from '../../../db/adminLists';
import { buildVersion } from '../../../db/buildVersion';
import type { Queryable } from '../../../db/database';
import { brands, stores } from '../../../db/schema/catalog';
import { malls } from '../../../db/schema/malls';
import type { ExportFilter } from '../Importer';

export type StoreValues = {
  mall: string;
  brand: string;
  category: StoreCategory;
  openTime: string;
  closeTime: string;
  location: string;
  active: boolean;
};
export type CurrentStore = StoreValues & {
  id: string;
  mallId: string;
  brandId: string;
  version: string;
};

const { category, openTime, closeTime, location, active } = stores;
const editableColumns = { category, openTime, closeTime, location, active };

export const storeVersion = buildVersion(...Object.values(editableColumns), stores.archivedAt);

export function listStores(
  db: Queryable,
  filter: ExportFilter & { brandId?: string },
): Promise<CurrentStore[]> {
  const { id, mallId, brandId } = stores;
  return db
    .select({
      ...editableColumns,
      id,
      mallId,
      brandId,
      mall: malls.name,
      brand: brands.name,
      version: storeVersion,
    })
    .from(stores)
    .innerJoin(malls, eq(malls.id, mallId))
    .innerJoin(brands, eq(brands.id, brandId))
    .where(
      and(
        isNull(stores.archivedAt),
        matchFilter(id, filter.storeId),
        matchFilter(mallId, filter.mallId),
        matchFilter(brandId, filter.brandId),
      ),
    )
    .orderBy(malls.name, brands.name);
}
