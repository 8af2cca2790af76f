import type { Route } from '../../http/defineRoute';

export const adminOrderRoutes: Route[] = [];
