import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from './params';
import type { SessionStage } from './RootStack';

const LEGAL_PATH = 'legal/:document(terms|privacy)';

/** The path of each screen that a `pasyal://` link can open. The other stages open no links. */
export const LINK_CONFIGS: Partial<Record<SessionStage, LinkingOptions<StackParams>['config']>> = {
  shopper: {
    initialRouteName: 'Main',
    screens: {
      Main: {
        screens: { Home: '', Deals: 'deals', Mall: 'mall', Orders: 'orders', Profile: 'profile' },
      },
      MallPicker: 'malls',
      Search: 'search',
      Category: 'categories/:category(food|grocery|gadgets|fashion|essentials|services)',
      StoreList: 'stores',
      Store: 'stores/:storeId',
      Product: 'products/:productId',
      PopularProducts: 'popular',
      Favorites: 'favorites',
      Promos: 'promos',
      Promo: 'promos/:promoId',
      Cart: 'cart',
      OrderStatus: 'orders/:orderId',
      Receipt: 'orders/:orderId/receipt',
      MyCoupons: 'coupons',
      Loyalty: 'loyalty',
      LoyaltyHistory: 'loyalty/history',
      MemberOffers: 'loyalty/offers',
      Parking: 'parking',
      ParkingReceipts: 'parking/receipts',
      ParkingReceipt: 'parking/receipts/:sessionId',
      Events: 'events',
      Event: 'events/:eventId',
      EventTicket: 'events/:eventId/ticket',
      MyRegistrations: 'registrations',
      Communities: 'communities',
      Community: 'communities/:communityId',
      Addresses: 'addresses',
      Notifications: 'notifications',
      NotificationSettings: 'notifications/settings',
      PaymentHistory: 'payments',
      Help: 'help',
      DataExport: 'account/data',
      DeleteAccount: 'account/delete',
      Legal: LEGAL_PATH,
    },
  },
  staff: {
    initialRouteName: 'Main',
    screens: {
      Main: '',
      StaffScanner: 'staff/scan',
      StaffInventory: 'staff/inventory',
      StaffAccount: 'staff/account',
      Legal: LEGAL_PATH,
    },
  },
};
