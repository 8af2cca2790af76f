import { IMPORT_COLUMNS } from '@pasyal/core/contracts/admin/importColumns';
import { countCell, nullablePesosCell, pesosCell } from '../cells/numberCells';
import {
  booleanCell,
  listCell,
  nullableTextCell,
  optionalTextCell,
  photosCell,
  textCell,
} from '../cells/textCells';
import type { Importer } from '../Importer';
import { exportProducts } from './exportProducts';
import { planProducts } from './planProducts';
import type { ProductTarget, ProductValues } from './productValues';
import { lockProducts, updateVariants, writeProducts } from './writeProducts';

export const productImporter: Importer<ProductValues, ProductTarget> = {
  columns: IMPORT_COLUMNS.products,
  cellTypes: {
    mall: textCell,
    brand: textCell,
    sku: textCell,
    name: textCell,
    variantName: optionalTextCell,
    priceCentavos: pesosCell,
    salePriceCentavos: nullablePesosCell,
    stock: countCell,
    section: optionalTextCell,
    description: optionalTextCell,
    sameDayEligible: booleanCell,
    installments: listCell,
    perk: nullableTextCell,
    imageUrls: photosCell,
    exportedStock: countCell,
  },
  describeTarget: ({ name, sku, brand, mall }) => ({
    label: name,
    detail: `${sku} · ${brand}, ${mall}`,
  }),
  exportRecords: exportProducts,
  planChanges: planProducts,
  lockBatch: lockProducts,
  writeBatch: writeProducts,
  finishBatch: updateVariants,
};
