import type { StaffStore } from '@pasyal/core/contracts/inventory';
import { formatLocalTime } from '@pasyal/core/rules/manilaTime';
import { isOpenAt } from '@pasyal/core/rules/storeHours';
import type { Tone } from '../../design-system/tokens/colors';

interface StoreStateDescription {
  label: string;
  tone: Tone;
  /** Why no new order can arrive. Absent while the store takes orders. */
  reason?: string;
}

export function describeStoreState(store: StaffStore, now: Date): StoreStateDescription {
  if (!store.fullService) {
    return {
      label: 'Coupons only',
      tone: 'info',
      reason: 'This mall has no delivery or pickup. Scan coupons at your counter.',
    };
  }
  if (!store.active) {
    return {
      label: 'Hidden',
      tone: 'error',
      reason: 'Shoppers can’t see your store. Ask the mall office to turn it back on.',
    };
  }
  if (store.paused) {
    return { label: 'Paused', tone: 'warning', reason: 'Shoppers can’t order until you resume.' };
  }
  if (!isOpenAt(store, now)) {
    return {
      label: 'Closed',
      tone: 'neutral',
      reason: `Orders start again at ${formatLocalTime(store.openTime)}.`,
    };
  }
  return { label: 'Taking orders', tone: 'success' };
}
