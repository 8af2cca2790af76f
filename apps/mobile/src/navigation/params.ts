import type { StoreCategory } from '@pasyal/core/contracts/enums';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabParams = {
  Home: undefined;
  Deals: undefined;
  Mall: undefined;
  Orders: undefined;
  Profile: undefined;
};

export type StackParams = {
  /** The tabs for a shopper, and the order queue for staff. */
  Main: NavigatorScreenParams<TabParams> | undefined;
  Welcome: undefined;
  CodeEntry: { recipient: string };
  KeepAccount: undefined;
  MallPicker: undefined;
  Search: { storeId?: string; category?: StoreCategory; opensFilters?: boolean } | undefined;
  Category: { category: StoreCategory };
  StoreList: { category?: StoreCategory } | undefined;
  Store: { storeId: string };
  Product: { productId: string };
  Gallery: { productId: string; initialIndex: number };
  PopularProducts: undefined;
  Favorites: undefined;
  Promos: undefined;
  Promo: { promoId: string; mallId?: string };
  Cart: undefined;
  CartNote: { variantId: string };
  CartDiscounts: undefined;
  Checkout: undefined;
  OrderStatus: { orderId: string; isNew?: boolean };
  Receipt: { orderId: string };
  MyCoupons: undefined;
  Loyalty: undefined;
  LoyaltyHistory: undefined;
  MemberOffers: undefined;
  Parking: { ticketNo?: string } | undefined;
  ParkingScanner: undefined;
  ParkingReceipts: undefined;
  ParkingReceipt: { sessionId: string };
  Events: undefined;
  Event: { eventId: string };
  EventRegistration: { eventId: string };
  EventTicket: { eventId: string };
  MyRegistrations: undefined;
  Communities: { tab?: 'feed' | 'joined' | 'discover' } | undefined;
  Community: { communityId: string };
  Addresses: undefined;
  AddressForm: { addressId?: string; isForCart?: boolean } | undefined;
  Notifications: undefined;
  NotificationSettings: undefined;
  EditProfile: undefined;
  PaymentHistory: undefined;
  Help: undefined;
  DataExport: undefined;
  DeleteAccount: undefined;
  Legal: { document: 'terms' | 'privacy' };
  StaffScanner: undefined;
  StaffInventory: undefined;
  StaffStock: { variantId: string };
  StaffAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types its hooks from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackParams {}
  }
}
