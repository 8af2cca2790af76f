import { auditEndpoints } from '@pasyal/core/contracts/admin/audit';
import { adminBrandEndpoints } from '@pasyal/core/contracts/admin/brands';
import {
  adminCommunityEndpoints,
  adminPostEndpoints,
} from '@pasyal/core/contracts/admin/communities';
import { adminCouponEndpoints } from '@pasyal/core/contracts/admin/coupons';
import {
  adminEventEndpoints,
  adminRegistrationEndpoints,
} from '@pasyal/core/contracts/admin/events';
import { adminInstallmentPlanEndpoints } from '@pasyal/core/contracts/admin/installmentPlans';
import {
  adminLoyaltyCardEndpoints,
  adminMemberOfferEndpoints,
  adminLoyaltyEntryEndpoints,
} from '@pasyal/core/contracts/admin/loyalty';
import { adminMallEndpoints } from '@pasyal/core/contracts/admin/malls';
import { adminOrderEndpoints } from '@pasyal/core/contracts/admin/orders';
import { adminParkingTicketEndpoints } from '@pasyal/core/contracts/admin/parkingTickets';
import { adminProductEndpoints } from '@pasyal/core/contracts/admin/products';
import { adminPromoEndpoints } from '@pasyal/core/contracts/admin/promos';
import { adminRefundEndpoints } from '@pasyal/core/contracts/admin/refunds';
import { adminStaffEndpoints } from '@pasyal/core/contracts/admin/staff';
import { adminStoreEndpoints } from '@pasyal/core/contracts/admin/stores';
import { adminVoucherEndpoints } from '@pasyal/core/contracts/admin/vouchers';
import type { Endpoint } from '@pasyal/core/contracts/endpoint';

export type Operation = 'list' | 'get' | 'create' | 'update' | 'delete';

/** The endpoints that the data provider calls for each react-admin resource. */
const RESOURCE_ENDPOINTS: Record<string, Partial<Record<Operation, Endpoint>>> = {
  orders: adminOrderEndpoints,
  refunds: adminRefundEndpoints,
  malls: adminMallEndpoints,
  brands: adminBrandEndpoints,
  stores: adminStoreEndpoints,
  products: adminProductEndpoints,
  'installment-plans': adminInstallmentPlanEndpoints,
  promos: adminPromoEndpoints,
  coupons: adminCouponEndpoints,
  vouchers: adminVoucherEndpoints,
  'loyalty-cards': adminLoyaltyCardEndpoints,
  'member-offers': adminMemberOfferEndpoints,
  events: adminEventEndpoints,
  communities: adminCommunityEndpoints,
  posts: adminPostEndpoints,
  'parking-tickets': adminParkingTicketEndpoints,
  staff: adminStaffEndpoints,
  registrations: adminRegistrationEndpoints,
  'loyalty-entries': adminLoyaltyEntryEndpoints,
  'audit-entries': auditEndpoints,
};

export function getResourceEndpoint(resource: string, operation: Operation): Endpoint {
  const endpoint = RESOURCE_ENDPOINTS[resource]?.[operation];
  if (!endpoint) throw new Error(`resource ${resource} has no ${operation} endpoint`);
  return endpoint;
}
