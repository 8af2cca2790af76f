import type { Route } from '../../http/defineRoute';

export const eventRoutes: Route[] = [];
