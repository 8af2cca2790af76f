import type { Route } from '../../http/defineRoute';

export const fulfillmentAdminRoutes: Route[] = [];
