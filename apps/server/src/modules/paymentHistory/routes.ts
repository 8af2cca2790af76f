import type { Route } from '../../http/defineRoute';

export const paymentHistoryRoutes: Route[] = [];
