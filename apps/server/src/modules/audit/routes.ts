import type { Route } from '../../http/defineRoute';

export const auditRoutes: Route[] = [];
