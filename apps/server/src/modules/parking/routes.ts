import type { Route } from '../../http/defineRoute';

export const parkingRoutes: Route[] = [];
