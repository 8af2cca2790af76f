import type { Route } from '../../http/defineRoute';
import { brandRoutes } from './brands';
import { communityRoutes } from './communities';
import { couponRoutes } from './coupons';
import { eventRoutes } from './events';
import { installmentPlanRoutes } from './installmentPlans';
import { loyaltyCardRoutes } from './loyaltyCards';
import { mallRoutes } from './malls';
import { memberOfferRoutes } from './memberOffers';
import { parkingTicketRoutes } from './parkingTickets';
import { postRoutes } from './posts';
import { productRoutes } from './products';
import { promoRoutes } from './promos';
import { registrationRoutes } from './registrations';
import { staffRoutes } from './staff';
import { storeRoutes } from './stores';
import { voucherRoutes } from './vouchers';

export const adminRecordRoutes: Route[] = [
  ...brandRoutes,
  ...communityRoutes,
  ...couponRoutes,
  ...eventRoutes,
  ...installmentPlanRoutes,
  ...loyaltyCardRoutes,
  ...mallRoutes,
  ...memberOfferRoutes,
  ...parkingTicketRoutes,
  ...postRoutes,
  ...productRoutes,
  ...promoRoutes,
  ...registrationRoutes,
  ...staffRoutes,
  ...storeRoutes,
  ...voucherRoutes,
];
