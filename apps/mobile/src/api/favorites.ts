import { favoriteEndpoints } from '@pasyal/core/contracts/favorites';
import { api } from './api';
import { buildMutation, buildPagedQuery, buildQuery } from './buildEndpoints';

const FAVORITE_IDS_MAX_AGE_SECONDS = 300;

export const favoritesApi = api.injectEndpoints({
  endpoints: builder => ({
    listFavorites: buildPagedQuery(builder, favoriteEndpoints.listFavorites, {
      providesTags: ['Favorites'],
    }),
    // No tag: invalidation deletes an entry without subscribers, and Home reads it without one.
    listFavoriteIds: buildQuery(builder, favoriteEndpoints.listFavoriteIds),
    addFavorite: buildMutation(builder, favoriteEndpoints.addFavorite, {
      invalidatesTags: (_response, error) => (error ? [] : ['Favorites']),
    }),
    removeFavorite: buildMutation(builder, favoriteEndpoints.removeFavorite, {
      invalidatesTags: (_response, error) => (error ? [] : ['Favorites']),
    }),
  }),
});

export const { useListFavoritesInfiniteQuery } = favoritesApi;

/** Loads the IDs that FavoriteButton reads, unless a recent Home response has supplied them. */
export function useLoadFavoriteIds(): void {
  favoritesApi.endpoints.listFavoriteIds.useQuerySubscription(
    {},
    { refetchOnMountOrArgChange: FAVORITE_IDS_MAX_AGE_SECONDS },
  );
}
