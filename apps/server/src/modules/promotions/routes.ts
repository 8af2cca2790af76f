import type { Route } from '../../http/defineRoute';

export const promotionRoutes: Route[] = [];
