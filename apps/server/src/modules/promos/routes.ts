import { promoEndpoints } from '@pasyal/core/contracts/promos';
import { defineRoute, type Route } from '../../http/defineRoute';
import { getPromo, listPromos } from './promos';

export const promoRoutes: Route[] = [
  defineRoute(promoEndpoints.listPromos, ({ context, input }) => listPromos(context, input)),
  defineRoute(promoEndpoints.getPromo, ({ context, input }) => getPromo(context.db, input.promoId)),
];
