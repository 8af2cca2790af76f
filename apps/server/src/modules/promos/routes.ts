import type { Route } from '../../http/defineRoute';

export const promoRoutes: Route[] = [];
