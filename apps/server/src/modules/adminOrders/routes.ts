import { dispatchEndpoints } from '@pasyal/core/contracts/admin/dispatch';
import { adminOrderEndpoints } from '@pasyal/core/contracts/admin/orders';
import { adminRefundEndpoints } from '@pasyal/core/contracts/admin/refunds';
import { defineRoute, type Route } from '../../http/defineRoute';
import { getDispatchQueues } from './getDispatchQueues';
import { getOrder } from './getOrder';
import { listOrders } from './listOrders';
import { listRefunds } from './listRefunds';

export const adminOrderRoutes: Route[] = [
  defineRoute(adminOrderEndpoints.list, ({ context, input }) => listOrders(context, input)),
  defineRoute(adminOrderEndpoints.get, ({ context, input }) => getOrder(context.db, input.id)),
  defineRoute(adminRefundEndpoints.list, ({ context, input }) => listRefunds(context.db, input)),
  defineRoute(dispatchEndpoints.getQueues, ({ context, input }) =>
    getDispatchQueues(context, input),
  ),
];
