import type { Route } from '../../http/defineRoute';

export const catalogRoutes: Route[] = [];
