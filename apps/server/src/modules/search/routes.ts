import { searchEndpoints } from '@pasyal/core/contracts/search';
import { defineRoute, type Route } from '../../http/defineRoute';
import { searchCatalog } from './searchCatalog';

export const searchRoutes: Route[] = [
  defineRoute(searchEndpoints.searchCatalog, ({ context, input }) => searchCatalog(context, input)),
];
