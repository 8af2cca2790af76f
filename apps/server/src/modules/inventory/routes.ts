import type { Route } from '../../http/defineRoute';

export const inventoryRoutes: Route[] = [];
