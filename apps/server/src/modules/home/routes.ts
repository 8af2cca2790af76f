import type { Route } from '../../http/defineRoute';

export const homeRoutes: Route[] = [];
