import type { ImportKind } from '@pasyal/core/contracts/admin/imports';
import type { Importer } from './Importer';
import { cardImporter } from './loyaltyCards/cardImporter';
import { productImporter } from './products/productImporter';
import { storeImporter } from './stores/storeImporter';

export const IMPORTERS: Record<ImportKind, Importer> = {
  stores: storeImporter,
  products: productImporter,
  loyaltyCards: cardImporter,
};
