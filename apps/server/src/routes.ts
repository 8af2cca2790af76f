import type { Route } from './http/defineRoute';
import { addressRoutes } from './modules/addresses/routes';
import { adminOrderRoutes } from './modules/adminOrders/routes';
import { adminRecordRoutes } from './modules/adminRecords/routes';
import { auditRoutes } from './modules/audit/routes';
import { authRoutes } from './modules/auth/routes';
import { cartRoutes } from './modules/carts/routes';
import { catalogRoutes } from './modules/catalog/routes';
import { communityRoutes } from './modules/communities/routes';
import { eventRoutes } from './modules/events/routes';
import { favoriteRoutes } from './modules/favorites/routes';
import { fulfillmentAdminRoutes } from './modules/fulfillment/adminRoutes';
import { fulfillmentRoutes } from './modules/fulfillment/routes';
import { homeRoutes } from './modules/home/routes';
import { importRoutes } from './modules/imports/routes';
import { inventoryRoutes } from './modules/inventory/routes';
import { loyaltyRoutes } from './modules/loyalty/routes';
import { mallRoutes } from './modules/malls/routes';
import { mediaRoutes } from './modules/media/routes';
import { notificationRoutes } from './modules/notifications/routes';
import { orderRoutes } from './modules/orders/routes';
import { parkingRoutes } from './modules/parking/routes';
import { paymentCallbackRoutes } from './modules/paymentCallbacks/routes';
import { paymentHistoryRoutes } from './modules/paymentHistory/routes';
import { privacyRoutes } from './modules/privacy/routes';
import { promoRoutes } from './modules/promos/routes';
import { promotionRoutes } from './modules/promotions/routes';
import { reportRoutes } from './modules/reports/routes';
import { searchRoutes } from './modules/search/routes';
import { userRoutes } from './modules/users/routes';

/** Express tests routes in order, so the most requested modules come first. */
export const routes: Route[] = [
  ...authRoutes,
  ...userRoutes,
  ...mallRoutes,
  ...homeRoutes,
  ...catalogRoutes,
  ...searchRoutes,
  ...cartRoutes,
  ...orderRoutes,
  ...paymentCallbackRoutes,
  ...fulfillmentRoutes,
  ...promotionRoutes,
  ...addressRoutes,
  ...favoriteRoutes,
  ...promoRoutes,
  ...inventoryRoutes,
  ...loyaltyRoutes,
  ...parkingRoutes,
  ...eventRoutes,
  ...communityRoutes,
  ...notificationRoutes,
  ...paymentHistoryRoutes,
  ...privacyRoutes,
  ...mediaRoutes,
  ...fulfillmentAdminRoutes,
  ...adminOrderRoutes,
  ...reportRoutes,
  ...importRoutes,
  ...adminRecordRoutes,
  ...auditRoutes,
];
