import { staffOrderEndpoints } from '@pasyal/core/contracts/staffOrders';
import { defineRoute, type Route } from '../../http/defineRoute';
import { completePickup, markOutOfStock, previewPickup, setSubOrderStatus } from './staffActions';
import { getStaffQueue } from './staffQueue';

export const fulfillmentRoutes: Route[] = [
  defineRoute(staffOrderEndpoints.getQueue, ({ context, user }) =>
    getStaffQueue(context, user.storeId),
  ),
  defineRoute(staffOrderEndpoints.acceptSubOrder, ({ context, user, input }) =>
    setSubOrderStatus(context, user, { ...input, status: 'accepted' }),
  ),
  defineRoute(staffOrderEndpoints.markReady, ({ context, user, input }) =>
    setSubOrderStatus(context, user, { ...input, status: 'ready' }),
  ),
  defineRoute(staffOrderEndpoints.rejectSubOrder, ({ context, user, input }) =>
    setSubOrderStatus(context, user, { ...input, status: 'rejected' }),
  ),
  defineRoute(staffOrderEndpoints.markOutOfStock, ({ context, user, input }) =>
    markOutOfStock(context, user, input),
  ),
  defineRoute(staffOrderEndpoints.previewPickup, ({ context, user, input }) =>
    previewPickup(context, user, input),
  ),
  defineRoute(staffOrderEndpoints.completePickup, ({ context, user, input }) =>
    completePickup(context, user, input),
  ),
];
