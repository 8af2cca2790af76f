import type { Route } from '../../http/defineRoute';

export const loyaltyRoutes: Route[] = [];
