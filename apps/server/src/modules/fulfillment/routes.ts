import type { Route } from '../../http/defineRoute';

export const fulfillmentRoutes: Route[] = [];
