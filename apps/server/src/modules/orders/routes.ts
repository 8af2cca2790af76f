import { orderEndpoints } from '@pasyal/core/contracts/orders';
import { defineRoute, type Route } from '../../http/defineRoute';
import { cancelOrder } from './cancelOrder';
import { getOrder, listOrders } from './listOrders';
import { placeOrder } from './placeOrder';
import { reorder } from './reorder';
import { retryPayment } from './startOrderPayment';

export const orderRoutes: Route[] = [
  defineRoute(orderEndpoints.placeOrder, ({ context, user, input }) =>
    placeOrder(context, user.id, input),
  ),
  defineRoute(orderEndpoints.listOrders, ({ context, user, input }) =>
    listOrders(context, user.id, input),
  ),
  defineRoute(orderEndpoints.getOrder, ({ context, user, input }) =>
    getOrder(context.db, user.id, input.orderId),
  ),
  defineRoute(orderEndpoints.retryPayment, ({ context, user, input }) =>
    retryPayment(context, user.id, input),
  ),
  defineRoute(orderEndpoints.cancelOrder, ({ context, user, input }) =>
    cancelOrder(context, user.id, input),
  ),
  defineRoute(orderEndpoints.reorder, ({ context, user, input }) =>
    reorder(context, user.id, input),
  ),
];
