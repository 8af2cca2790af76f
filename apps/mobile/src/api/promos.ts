import { promoEndpoints } from '@pasyal/core/contracts/promos';
import { api } from './api';
import { buildPagedQuery, buildQuery } from './buildEndpoints';

export const { useListPromosInfiniteQuery, useGetPromoQuery } = api.injectEndpoints({
  endpoints: builder => ({
    listPromos: buildPagedQuery(builder, promoEndpoints.listPromos),
    getPromo: buildQuery(builder, promoEndpoints.getPromo),
  }),
});
