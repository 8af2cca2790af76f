import { z } from 'zod';
import { defineEndpoint } from '../endpoint';
import { idSchema, timestampSchema } from '../fields';
import { orderSchema, subOrderSchema } from '../orders';
import { listRequestFields } from './lists';

const deliverySchema = orderSchema
  .pick({
    id: true,
    number: true,
    status: true,
    address: true,
    distanceKm: true,
    contactName: true,
    contactPhone: true,
    fulfillmentDate: true,
    paymentMethod: true,
    netTotal: true,
    riderName: true,
    riderPhone: true,
    dispatchedAt: true,
    createdAt: true,
  })
  .extend({
    mallName: z.string(),
    /** Without cancelled and rejected sub-orders. `itemCount` omits out-of-stock lines. */
    subOrders: z.array(
      subOrderSchema.pick({ id: true, store: true, status: true }).extend({ itemCount: z.int() }),
    ),
  });
export type Delivery = z.infer<typeof deliverySchema>;

/** `items` holds the most urgent of `totalCount` deliveries: by fulfillment date, then oldest first. */
const deliveryQueueSchema = z.object({ items: z.array(deliverySchema), totalCount: z.int() });
export type DeliveryQueue = z.infer<typeof deliveryQueueSchema>;

const dispatchQueuesSchema = z.object({
  now: timestampSchema,
  preparing: deliveryQueueSchema,
  ready: deliveryQueueSchema,
  dispatched: deliveryQueueSchema,
});
export type DispatchQueues = z.infer<typeof dispatchQueuesSchema>;

export const dispatchEndpoints = {
  getQueues: defineEndpoint({
    method: 'get',
    path: '/admin/deliveries',
    access: 'admin',
    summary: 'List the active paid or cash-on-delivery deliveries by stage',
    request: z.object({ q: listRequestFields.q, mallId: idSchema.optional() }),
    response: dispatchQueuesSchema,
  }),
};
