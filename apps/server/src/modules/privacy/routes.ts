import type { Route } from '../../http/defineRoute';

export const privacyRoutes: Route[] = [];
