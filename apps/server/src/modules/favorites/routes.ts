import type { Route } from '../../http/defineRoute';

export const favoriteRoutes: Route[] = [];
