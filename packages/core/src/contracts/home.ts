import { z } from 'zod';
import { productSummarySchema, storeSummarySchema } from './catalog';
import { defineEndpoint } from './endpoint';
import { eventSummarySchema } from './events';
import { idSchema } from './fields';
import { mallSchema } from './malls';
import { activeOrderSchema } from './orders';
import { promoSummarySchema } from './promos';
import { dealSchema } from './promotions';

const homeSchema = z.object({
  mall: mallSchema,
  storeCount: z.int(),
  unreadNotificationCount: z.int(),
  banners: z.array(promoSummarySchema),
  saleEvents: z.array(promoSummarySchema),
  popularProducts: z.array(productSummarySchema),
  openRestaurants: z.array(storeSummarySchema),
  deals: z.array(dealSchema),
  events: z.array(eventSummarySchema),
  activeOrder: activeOrderSchema.nullable(),
  favoriteProductIds: z.array(idSchema),
});
export type Home = z.infer<typeof homeSchema>;

export const homeEndpoints = {
  getHome: defineEndpoint({
    method: 'get',
    path: '/home',
    access: 'signedIn',
    summary: 'Get all the content of the Home screen for a mall',
    request: z.object({ mallId: idSchema }),
    response: homeSchema,
  }),
};
