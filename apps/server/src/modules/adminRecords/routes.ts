import type { Route } from '../../http/defineRoute';

export const adminRecordRoutes: Route[] = [];
