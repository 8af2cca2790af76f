import type { Route } from '../../http/defineRoute';

export const searchRoutes: Route[] = [];
