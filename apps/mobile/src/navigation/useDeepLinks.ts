import type { LinkingOptions } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Linking } from 'react-native';
import type { StackParams } from './params';

const LINK_CONFIG: LinkingOptions<StackParams>['config'] = {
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
    Legal: 'legal/:document(terms|privacy)',
    StaffScanner: 'staff/scan',
    StaffInventory: 'staff/inventory',
    StaffAccount: 'staff/account',
  },
};

/** Returns the `pasyal://` link options. A link that arrives before `isEnabled` opens once it is true. */
export function useDeepLinks(isEnabled: boolean): LinkingOptions<StackParams> {
  // Undefined until the link that started the app has been used; null when no link is waiting.
  const pendingUrlRef = useRef<string | null>(undefined);

  useEffect(() => {
    if (isEnabled) return undefined;
    const subscription = Linking.addEventListener('url', ({ url }) => {
      pendingUrlRef.current = url;
    });
    return () => subscription.remove();
  }, [isEnabled]);

  async function takePendingUrl(): Promise<string | null> {
    const url = pendingUrlRef.current;
    pendingUrlRef.current = null;
    return url === undefined ? Linking.getInitialURL() : url;
  }

  return {
    enabled: isEnabled,
    prefixes: ['pasyal://'],
    config: LINK_CONFIG,
    getInitialURL: takePendingUrl,
  };
}
