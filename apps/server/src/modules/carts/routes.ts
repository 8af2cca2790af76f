import type { Route } from '../../http/defineRoute';

export const cartRoutes: Route[] = [];
