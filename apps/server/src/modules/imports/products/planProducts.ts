import type { Queryable } from '../../../db/database';
import type { ImportPlan, ParsedRow } from '../ImportPlan';
import {
  loadStoreDirectory,
  UNKNOWN_MALL_MESSAGE,
  type StoreDirectory,
} from '../stores/StoreDirectory';
import { groupRows, type RowWithStore } from './groupRows';
import { loadInstallmentLabels, type InstallmentLabels } from './installmentLabels';
import { planProduct } from './planProduct';
import type { ProductTarget, ProductValues } from './productValues';

/** Returns the rows whose store exists. */
function attachStores(
  rows: ParsedRow<ProductValues>[],
  directory: StoreDirectory,
  plan: ImportPlan<ProductTarget>,
): RowWithStore[] {
  return rows.flatMap(({ rowNumber, values }) => {
    const mall = directory.findMall(values.mall);
    const store = mall && directory.findStore(mall, directory.findBrand(values.brand));
    if (store) return { rowNumber, values, store };

    if (mall)
      plan.addError(
        rowNumber,
        'brand',
        `${mall.name} has no store of this brand. Check the spelling, or add the store first`,
      );
    else plan.addError(rowNumber, 'mall', UNKNOWN_MALL_MESSAGE);
    return [];
  });
}

function checkInstallments(
  rows: RowWithStore[],
  installmentLabels: InstallmentLabels,
  plan: ImportPlan<ProductTarget>,
): void {
  const labels = [...new Set(installmentLabels.values())];
  const message =
    labels.length > 0
      ? `Choose from these plans: ${labels.join(', ')}`
      : 'Add an installment plan first';
  for (const { rowNumber, values } of rows) {
    if (values.installments?.some(label => !labels.includes(label)))
      plan.addError(rowNumber, 'installments', message);
  }
}

export async function planProducts(
  db: Queryable,
  parsedRows: ParsedRow<ProductValues>[],
  plan: ImportPlan<ProductTarget>,
): Promise<void> {
  const installmentLabels = await loadInstallmentLabels(db);
  const storeRows = attachStores(parsedRows, await loadStoreDirectory(db), plan);
  const rows = plan.removeDuplicates(
    storeRows,
    'sku',
    ({ store, values }) => store.id + values.sku,
  );
  checkInstallments(rows, installmentLabels, plan);
  for (const group of await groupRows(db, rows, installmentLabels, plan))
    planProduct(group, installmentLabels, plan);
}
