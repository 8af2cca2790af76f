import type { StaffStore } from '@pasyal/core/contracts/inventory';
import { formatLocalTime } from '@pasyal/core/rules/manilaTime';
import { isOpenAt } from '@pasyal/core/rules/storeHours';
import type { Tone } from '../../design-system/tokens/colors';

interface StoreStateDescription {
  label: string;
  tone: Tone;
  /** Why a store that normally takes orders receives none now. */
  reason?: string;
}

export function describeStoreState(store: StaffStore, now: Date): StoreStateDescription {
  if (!store.fullService) return { label: 'Coupons only', tone: 'info' };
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
