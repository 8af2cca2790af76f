import { favoriteEndpoints } from '@pasyal/core/contracts/favorites';
import { defineRoute, type Route } from '../../http/defineRoute';
import { addFavorite, listFavoriteIds, listFavorites, removeFavorite } from './favorites';

export const favoriteRoutes: Route[] = [
  defineRoute(favoriteEndpoints.listFavorites, ({ context, user, input }) =>
    listFavorites(context, user.id, input),
  ),
  defineRoute(favoriteEndpoints.listFavoriteIds, ({ context, user }) =>
    listFavoriteIds(context.db, user.id),
  ),
  defineRoute(favoriteEndpoints.addFavorite, ({ context, user, input }) =>
    addFavorite(context, user.id, input.productId),
  ),
  defineRoute(favoriteEndpoints.removeFavorite, ({ context, user, input }) =>
    removeFavorite(context.db, user.id, input.productId),
  ),
];
