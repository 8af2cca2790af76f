import type { Route } from '../../http/defineRoute';

export const notificationRoutes: Route[] = [];
