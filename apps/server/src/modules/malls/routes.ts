import { mallEndpoints } from '@pasyal/core/contracts/malls';
import { defineRoute, type Route } from '../../http/defineRoute';
import { listMalls } from './malls';

export const mallRoutes: Route[] = [
  defineRoute(mallEndpoints.listMalls, ({ context, input }) => listMalls(context.db, input)),
];
