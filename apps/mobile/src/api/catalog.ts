import { catalogEndpoints } from '@pasyal/core/contracts/catalog';
import { api } from './api';
import { buildPagedQuery, buildQuery } from './buildEndpoints';

export const {
  useListStoresInfiniteQuery,
  useGetStoreQuery,
  useListProductsInfiniteQuery,
  useGetProductQuery,
  useListInstallmentPlansQuery,
} = api.injectEndpoints({
  endpoints: builder => ({
    listStores: buildPagedQuery(builder, catalogEndpoints.listStores),
    getStore: buildQuery(builder, catalogEndpoints.getStore),
    listProducts: buildPagedQuery(builder, catalogEndpoints.listProducts),
    getProduct: buildQuery(builder, catalogEndpoints.getProduct),
    listInstallmentPlans: buildQuery(builder, catalogEndpoints.listInstallmentPlans),
  }),
});

/** For a list that can grow long: opening or refreshing it reloads its first page, not every page. */
export const LONG_LIST_OPTIONS = { refetchCachedPages: false };
