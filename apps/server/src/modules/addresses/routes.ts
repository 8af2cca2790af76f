import type { Route } from '../../http/defineRoute';

export const addressRoutes: Route[] = [];
