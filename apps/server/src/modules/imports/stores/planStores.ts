import { brandNameSchema } from '@pasyal/core/contracts/admin/brands';
import { editableStoreSchema } from '@pasyal/core/contracts/admin/stores';
import { formatCount } from '@pasyal/core/rules/text';
import type { Queryable } from '../../../db/database';
import type { ImportPlan, ParsedRow } from '../ImportPlan';
import type { CurrentStore, StoreValues } from './currentStores';
import {
  loadStoreDirectory,
  normalizeName,
  UNKNOWN_MALL_MESSAGE,
  type NamedRecord,
} from './StoreDirectory';

const MAX_LISTED_BRAND_COUNT = 10;

const rowSchema = editableStoreSchema.extend({ brand: brandNameSchema });

export type StoreTarget = Omit<CurrentStore, 'version'> & {
  version: string | null;
  createsBrand: boolean;
};

function describeNewBrands(brands: NamedRecord[]): string {
  const names = brands.slice(0, MAX_LISTED_BRAND_COUNT).map(brand => brand.name);
  const ending = brands.length > names.length ? ' and more' : '';
  return `This also adds ${formatCount(brands.length, 'new brand')}: ${names.join(', ')}${ending}.`;
}

export async function planStores(
  db: Queryable,
  rows: ParsedRow<StoreValues>[],
  plan: ImportPlan<StoreTarget>,
): Promise<void> {
  const directory = await loadStoreDirectory(db);
  const newBrands = new Map<string, NamedRecord>();

  function getNewBrand(name: string): NamedRecord {
    const brand = newBrands.get(normalizeName(name)) ?? { id: plan.createId(), name };
    newBrands.set(normalizeName(name), brand);
    return brand;
  }

  const distinctRows = plan.removeDuplicates(rows, 'brand', ({ values }) =>
    normalizeName(`${values.mall}\0${values.brand}`),
  );
  for (const { rowNumber, values } of distinctRows) {
    const mall = directory.findMall(values.mall);
    if (!mall) plan.addError(rowNumber, 'mall', UNKNOWN_MALL_MESSAGE);
    const currentBrand = directory.findBrand(values.brand);
    const current = mall && directory.findStore(mall, currentBrand);
    const fields = plan.validateRow(rowNumber, rowSchema, { active: true, ...current, ...values });
    if (!mall || !fields) continue;

    const brand = currentBrand ?? getNewBrand(fields.brand);
    const target = {
      ...fields,
      id: current?.id ?? plan.createId(),
      version: current?.version ?? null,
      mallId: mall.id,
      mall: mall.name,
      brandId: brand.id,
      brand: brand.name,
      createsBrand: !currentBrand,
    };
    plan.addTarget(rowNumber, target, current);
  }
  if (newBrands.size > 0) plan.notices.push(describeNewBrands([...newBrands.values()]));
}
