import { getIssueMessage } from '@pasyal/core/contracts/admin/getIssueMessage';
import { IMPORT_COLUMNS } from '@pasyal/core/contracts/admin/importColumns';
import { editableProductSchema, MAX_VARIANT_COUNT } from '@pasyal/core/contracts/admin/products';
import { isDeepStrictEqual } from 'node:util';
import type { z } from 'zod';
import type { ImportPlan } from '../ImportPlan';
import { resolveCount } from '../resolveCount';
import type { CurrentVariant } from './currentProducts';
import type { RowGroup, RowWithStore } from './groupRows';
import {
  getInstallmentPlanIds,
  getInstallmentLabels,
  type InstallmentLabels,
} from './installmentLabels';
import { PRODUCT_FIELDS, type ProductTarget, type SharedValues } from './productValues';

type ProductPlan = ImportPlan<ProductTarget>;

/** A variant after the import: a current one, a row of the file, or both. */
interface VariantSource {
  current?: CurrentVariant;
  row?: RowWithStore;
}

function hasContent(value: unknown): boolean {
  return Array.isArray(value) ? value.length > 0 : (value ?? '') !== '';
}

function listVariantSources({ current: product, rows }: RowGroup): VariantSource[] {
  const sourcesBySku = new Map<string | undefined, VariantSource>(
    product?.variants.map(current => [current.sku, { current }]),
  );
  for (const row of rows)
    sourcesBySku.set(row.values.sku, { ...sourcesBySku.get(row.values.sku), row });
  return [...sourcesBySku.values()];
}

/** One row is enough to give a shared field. Only the row of a current variant can empty it. */
function mergeSharedValues(
  group: RowGroup,
  sources: VariantSource[],
  plan: ProductPlan,
): Partial<SharedValues> {
  const currentVariantRow = sources.find(({ current, row }) => current && row)?.row;
  const values: Record<string, unknown> = { ...group.current?.values };
  for (const field of PRODUCT_FIELDS) {
    const [firstRow = currentVariantRow, ...otherRows] = group.rows.filter(row =>
      hasContent(row.values[field]),
    );
    if (firstRow?.values[field] === undefined) continue;
    values[field] = firstRow.values[field];
    for (const row of otherRows) {
      if (!isDeepStrictEqual(row.values[field], values[field]))
        plan.addError(
          row.rowNumber,
          field,
          `Differs from row ${firstRow.rowNumber}, which is the same product. Make them the same, or fill in only one`,
        );
    }
  }
  return values;
}

function mergeVariantValues({ current, row }: VariantSource, plan: ProductPlan): object {
  const { sku, variantName, priceCentavos, salePriceCentavos } = { ...current, ...row?.values };
  const { count: stock, conflict } = resolveCount(
    { entered: row?.values.stock, exported: row?.values.exportedStock, current: current?.stock },
    IMPORT_COLUMNS.products.exportedStock.label,
  );
  if (row && conflict) plan.addError(row.rowNumber, 'stock', conflict);
  return { sku, name: variantName, priceCentavos, salePriceCentavos, stock };
}

/** Records an issue of the product form's schema at the cell that caused it. */
function reportIssue(
  { path, message }: z.core.$ZodIssue,
  { rows }: RowGroup,
  sources: VariantSource[],
  plan: ProductPlan,
): void {
  const [productField, variantIndex, variantField] = path;
  if (productField !== 'variants') {
    const field = productField as keyof SharedValues;
    const row = rows.find(({ values }) => hasContent(values[field])) ?? rows[0];
    plan.addError(row.rowNumber, field, message);
    return;
  }

  const { current, row } = sources[Number(variantIndex)] ?? {};
  const field = variantField === 'name' ? 'variantName' : String(variantField);
  if (row) plan.addError(row.rowNumber, field, message);
  else
    plan.addError(
      rows[0].rowNumber,
      field,
      `${message}: add a row for ${current?.sku}, another variant of this product`,
    );
}

/** Validates the product as it would be after the import, with the schema of its form. */
export function planProduct(
  group: RowGroup,
  installmentLabels: InstallmentLabels,
  plan: ProductPlan,
): void {
  const {
    current: product,
    rows: [{ rowNumber, store }],
  } = group;
  const sources = listVariantSources(group);
  // The schema compares every pair of variants, so their number is bounded first.
  if (sources.length > MAX_VARIANT_COUNT) {
    plan.addError(rowNumber, 'name', `A product can have up to ${MAX_VARIANT_COUNT} variants`);
    return;
  }

  const { installments = [], ...sharedValues } = mergeSharedValues(group, sources, plan);
  const { data, error } = editableProductSchema.safeParse(
    {
      installmentPlanIds: getInstallmentPlanIds(installmentLabels, installments),
      variants: sources.map(source => mergeVariantValues(source, plan)),
      ...sharedValues,
    },
    { error: getIssueMessage },
  );
  if (error) {
    for (const issue of error.issues) reportIssue(issue, group, sources, plan);
    return;
  }

  const { variants, ...productFields } = data;
  const sharedTarget = {
    productId: product?.id ?? plan.createId(),
    version: product?.version ?? null,
    storeId: store.id,
    mallId: store.mallId,
    mall: store.mall,
    brand: store.brand,
    installments: getInstallmentLabels(installmentLabels, data.installmentPlanIds),
    ...productFields,
  };
  for (const [
    index,
    { sku, name, priceCentavos, salePriceCentavos, stock },
  ] of variants.entries()) {
    const { current, row } = sources[index] ?? {};
    if (!row) continue;
    const target = {
      variantId: current?.variantId ?? plan.createId(),
      sortIndex: current?.sortIndex ?? index,
      variantName: name,
      sku,
      priceCentavos,
      salePriceCentavos,
      stock,
      ...sharedTarget,
    };
    plan.addTarget(row.rowNumber, target, current && { ...current, ...product?.values });
  }
}
