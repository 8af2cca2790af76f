import type { ProductSort } from '@pasyal/core/contracts/catalog';
import Clock from 'lucide-react-native/icons/clock';
import Tag from 'lucide-react-native/icons/tag';
import Zap from 'lucide-react-native/icons/zap';

const FLAG_OPTIONS = [
  { flag: 'openNow', label: 'Open now', icon: Clock },
  { flag: 'sameDay', label: 'Same-day', icon: Zap },
  { flag: 'onSale', label: 'On sale', icon: Tag },
] as const;

type FlagOption = (typeof FLAG_OPTIONS)[number];
type Flag = FlagOption['flag'];

/** A filter that is off is undefined and never false, so that equal lists share one cache entry. */
export interface ProductFilters extends Partial<Record<Flag, true>> {
  sort?: Exclude<ProductSort, 'popular'>;
}

export const SORT_OPTIONS = [
  { sort: undefined, label: 'Popular' },
  { sort: 'priceAsc', label: 'Lowest price' },
  { sort: 'priceDesc', label: 'Highest price' },
] as const;

/** Omits Same-day at a mall without delivery, unless it is still on from another mall. */
export function listFlagOptions(filters: ProductFilters, hasDelivery: boolean): FlagOption[] {
  return FLAG_OPTIONS.filter(({ flag }) => flag !== 'sameDay' || hasDelivery || filters.sameDay);
}

export function toggleFlag<Filters extends ProductFilters>(filters: Filters, flag: Flag): Filters {
  return { ...filters, [flag]: filters[flag] ? undefined : true };
}

export function countActiveFilters(filters: ProductFilters): number {
  return Object.values(filters).filter(value => value !== undefined).length;
}
