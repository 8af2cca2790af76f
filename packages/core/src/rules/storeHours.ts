import { formatLocalTime, getLocalTime, type Instant } from './manilaTime';

export interface OpeningHours {
  openTime: string;
  closeTime: string;
}

export type StoreState = 'open' | 'closed' | 'paused';

/** Equal times mean open 24 hours. A `closeTime` before `openTime` is on the next day. */
export function isOpenAt({ openTime, closeTime }: OpeningHours, now: Instant): boolean {
  const localTime = getLocalTime(now);
  return openTime < closeTime
    ? localTime >= openTime && localTime < closeTime
    : localTime >= openTime || localTime < closeTime;
}

export function getStoreState(store: OpeningHours & { paused: boolean }, now: Instant): StoreState {
  if (!isOpenAt(store, now)) return 'closed';
  return store.paused ? 'paused' : 'open';
}

export function formatOpeningHours({ openTime, closeTime }: OpeningHours): string {
  if (openTime === closeTime) return '24 hours';
  return `${formatLocalTime(openTime)} to ${formatLocalTime(closeTime)}`;
}
