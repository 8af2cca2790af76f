import type { ImportKind } from '@pasyal/core/contracts/admin/imports';
import { CreditCard, Package, Store, type LucideIcon } from 'lucide-react';

interface KindDetails {
  Icon: LucideIcon;
  /** The console's list of these records, and the start of their files' names. */
  resource: string;
  summary: string;
  /** How rows are matched to records. */
  matchingRule: string;
  exportText: string;
}

export const IMPORT_KINDS: Record<ImportKind, KindDetails> = {
  stores: {
    Icon: Store,
    resource: 'stores',
    summary: 'Brands, hours and locations',
    matchingRule: 'One row per store. A brand that doesn’t exist yet is added with it.',
    exportText: 'Edit the file in a spreadsheet, then import it again.',
  },
  products: {
    Icon: Package,
    resource: 'products',
    summary: 'Prices, stock and variants',
    matchingRule: 'One row per SKU. Variants with the same product name become one product.',
    exportText:
      'Edit the file in a spreadsheet, then import it again. Stock changes only where you edit it.',
  },
  loyaltyCards: {
    Icon: CreditCard,
    resource: 'loyalty-cards',
    summary: 'Cardholders and points',
    matchingRule: 'One row per card. A different balance is recorded in the card’s history.',
    exportText: 'The file holds members’ names and contact details, so keep it private.',
  },
};
