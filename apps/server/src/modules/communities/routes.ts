import type { Route } from '../../http/defineRoute';

export const communityRoutes: Route[] = [];
