import { adminFulfillmentEndpoints } from '@pasyal/core/contracts/admin/fulfillment';
import { defineRoute, type Route } from '../../http/defineRoute';
import { cancelOrderAsAdmin, completeDelivery, dispatchOrder, retryRefund } from './adminActions';

export const fulfillmentAdminRoutes: Route[] = [
  defineRoute(adminFulfillmentEndpoints.dispatchOrder, ({ context, user, input }) =>
    dispatchOrder(context, user, input),
  ),
  defineRoute(adminFulfillmentEndpoints.completeDelivery, ({ context, user, input }) =>
    completeDelivery(context, user, input),
  ),
  defineRoute(adminFulfillmentEndpoints.cancelOrder, ({ context, user, input }) =>
    cancelOrderAsAdmin(context, user, input),
  ),
  defineRoute(adminFulfillmentEndpoints.retryRefund, ({ context, user, input }) =>
    retryRefund(context, user, input.refundId),
  ),
];
