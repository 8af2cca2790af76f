import type { Route } from '../../http/defineRoute';

export const orderRoutes: Route[] = [];
