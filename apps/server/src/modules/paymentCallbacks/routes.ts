import type { Route } from '../../http/defineRoute';

export const paymentCallbackRoutes: Route[] = [];
