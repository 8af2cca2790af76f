import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

const TAG_TYPES = [
  'Addresses',
  'Cart',
  'Communities',
  'Coupons',
  'Deals',
  'Events',
  'Favorites',
  'Home',
  'Inventory',
  'Loyalty',
  'Notifications',
  'Orders',
  'Parking',
  'Preferences',
  'StaffQueue',
  'StaffStore',
] as const;
export type Tag = (typeof TAG_TYPES)[number];

/** Each feature injects its endpoints. A screen shows the cached response while it refetches. */
export const api = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
