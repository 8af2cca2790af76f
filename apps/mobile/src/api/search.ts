import { searchEndpoints } from '@pasyal/core/contracts/search';
import { api } from './api';
import { buildPagedQuery } from './buildEndpoints';

/** Each typed prefix is a cache entry, so entries outlive their use only briefly. */
const SEARCH_RETENTION_SECONDS = 30;

export const { useSearchCatalogInfiniteQuery } = api.injectEndpoints({
  endpoints: builder => ({
    searchCatalog: buildPagedQuery(builder, searchEndpoints.searchCatalog, {
      keepUnusedDataFor: SEARCH_RETENTION_SECONDS,
    }),
  }),
});
