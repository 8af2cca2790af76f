import { homeEndpoints } from '@pasyal/core/contracts/home';
import { defineRoute, type Route } from '../../http/defineRoute';
import { getHome } from './getHome';

export const homeRoutes: Route[] = [
  defineRoute(homeEndpoints.getHome, ({ context, user, input }) =>
    getHome(context, user.id, input.mallId),
  ),
];
