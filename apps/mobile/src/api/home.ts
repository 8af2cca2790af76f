import { homeEndpoints } from '@pasyal/core/contracts/home';
import { api } from './api';
import { buildQuery, runOnSuccess } from './buildEndpoints';
import { favoritesApi } from './favorites';

export const { useGetHomeQuery } = api.injectEndpoints({
  endpoints: builder => ({
    getHome: buildQuery(builder, homeEndpoints.getHome, {
      providesTags: ['Home'],
      onQueryStarted: (_request, { dispatch, queryFulfilled }) =>
        runOnSuccess(queryFulfilled, home =>
          dispatch(
            favoritesApi.util.upsertQueryEntries([
              { endpointName: 'listFavoriteIds', arg: {}, value: home.favoriteProductIds },
            ]),
          ),
        ),
    }),
  }),
});
