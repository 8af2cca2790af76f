import type { AdminPost } from '@pasyal/core/contracts/admin/communities';
import { getCouponLabel } from '@pasyal/core/contracts/admin/coupons';
import type { AdminEvent } from '@pasyal/core/contracts/admin/events';
import { getPlanLabel } from '@pasyal/core/contracts/admin/installmentPlans';
import type { AdminLoyaltyCard } from '@pasyal/core/contracts/admin/loyalty';
import { getStoreLabel } from '@pasyal/core/contracts/admin/stores';
import { formatCode } from '@pasyal/core/rules/text';
import type { ResourceProps } from 'react-admin';
import { AuditList } from './audit/AuditList';
import { BrandList } from './brands/BrandList';
import { BrandPage } from './brands/BrandPage';
import { CommunityList, PostList } from './communities/communityLists';
import { CommunityPage } from './communities/CommunityPage';
import { PostPage } from './communities/PostPage';
import { CouponList } from './coupons/CouponList';
import { CouponPage } from './coupons/CouponPage';
import { EventList } from './events/EventList';
import { EventPage } from './events/EventPage';
import { GuestListPage } from './events/GuestListPage';
import { InstallmentPlanList } from './installmentPlans/InstallmentPlanList';
import { InstallmentPlanPage } from './installmentPlans/InstallmentPlanPage';
import { LoyaltyCardPage } from './loyalty/LoyaltyCardPage';
import { LoyaltyCardList, MemberOfferList } from './loyalty/loyaltyLists';
import { MemberOfferPage } from './loyalty/MemberOfferPage';
import { MallList } from './malls/MallList';
import { MallPage } from './malls/MallPage';
import { ParkingTicketList } from './parking/ParkingTicketList';
import { ParkingTicketPage } from './parking/ParkingTicketPage';
import { ProductList } from './products/ProductList';
import { ProductPage } from './products/ProductPage';
import { PromoList } from './promos/PromoList';
import { PromoPage } from './promos/PromoPage';
import { getMemberName } from './staff/staffLabels';
import { StaffList } from './staff/StaffList';
import { StaffPage } from './staff/StaffPage';
import { StoreList } from './stores/StoreList';
import { StorePage } from './stores/StorePage';
import { VoucherList } from './vouchers/VoucherList';
import { VoucherPage } from './vouchers/VoucherPage';

export const RECORD_RESOURCES: ResourceProps[] = [
  { name: 'malls', list: MallList, create: MallPage, edit: MallPage, recordRepresentation: 'name' },
  {
    name: 'brands',
    list: BrandList,
    create: BrandPage,
    edit: BrandPage,
    recordRepresentation: 'name',
  },
  {
    name: 'stores',
    list: StoreList,
    create: StorePage,
    edit: StorePage,
    recordRepresentation: getStoreLabel,
  },
  {
    name: 'products',
    list: ProductList,
    create: ProductPage,
    edit: ProductPage,
    recordRepresentation: 'name',
  },
  {
    name: 'installment-plans',
    list: InstallmentPlanList,
    create: InstallmentPlanPage,
    edit: InstallmentPlanPage,
    recordRepresentation: getPlanLabel,
  },
  {
    name: 'promos',
    list: PromoList,
    create: PromoPage,
    edit: PromoPage,
    recordRepresentation: 'title',
  },
  {
    name: 'coupons',
    list: CouponList,
    create: CouponPage,
    edit: CouponPage,
    recordRepresentation: getCouponLabel,
  },
  {
    name: 'vouchers',
    list: VoucherList,
    create: VoucherPage,
    edit: VoucherPage,
    recordRepresentation: 'code',
  },
  {
    name: 'loyalty-cards',
    list: LoyaltyCardList,
    create: LoyaltyCardPage,
    edit: LoyaltyCardPage,
    recordRepresentation: (card: AdminLoyaltyCard) => formatCode(card.cardNumber, 4),
  },
  {
    name: 'member-offers',
    list: MemberOfferList,
    create: MemberOfferPage,
    edit: MemberOfferPage,
    recordRepresentation: 'title',
  },
  {
    name: 'events',
    list: EventList,
    create: EventPage,
    edit: EventPage,
    show: GuestListPage,
    recordRepresentation: (event: AdminEvent) => `${event.title}, ${event.mallName}`,
  },
  {
    name: 'communities',
    list: CommunityList,
    create: CommunityPage,
    edit: CommunityPage,
    recordRepresentation: 'name',
  },
  {
    name: 'posts',
    list: PostList,
    create: PostPage,
    edit: PostPage,
    recordRepresentation: (post: AdminPost) => `${post.communityName} post`,
  },
  {
    name: 'parking-tickets',
    list: ParkingTicketList,
    create: ParkingTicketPage,
    edit: ParkingTicketPage,
    recordRepresentation: 'ticketNo',
  },
  {
    name: 'staff',
    list: StaffList,
    create: StaffPage,
    edit: StaffPage,
    recordRepresentation: getMemberName,
  },
  { name: 'audit-entries', list: AuditList },
];
