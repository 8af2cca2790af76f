import {
  CardStyleInterpolators,
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { DataExportScreen } from '../screens/account/DataExportScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/account/EditProfileScreen';
import { HelpScreen } from '../screens/account/HelpScreen';
import { KeepAccountScreen } from '../screens/account/KeepAccountScreen';
import { LegalScreen } from '../screens/account/LegalScreen';
import { PaymentHistoryScreen } from '../screens/account/PaymentHistoryScreen';
import { AddressFormScreen } from '../screens/addresses/AddressFormScreen';
import { AddressesScreen } from '../screens/addresses/AddressesScreen';
import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { CartScreen } from '../screens/cart/CartScreen';
import { CartNoteScreen } from '../screens/cart/CartNoteScreen';
import { CategoryScreen } from '../screens/catalog/CategoryScreen';
import { FavoritesScreen } from '../screens/catalog/FavoritesScreen';
import { PopularProductsScreen } from '../screens/catalog/PopularProductsScreen';
import { StoreScreen } from '../screens/catalog/StoreScreen';
import { StoreListScreen } from '../screens/catalog/StoreListScreen';
import { CheckoutScreen } from '../screens/checkout/CheckoutScreen';
import { CommunitiesScreen } from '../screens/communities/CommunitiesScreen';
import { CommunityScreen } from '../screens/communities/CommunityScreen';
import { CartDiscountsScreen } from '../screens/deals/CartDiscountsScreen';
import { MyCouponsScreen } from '../screens/deals/MyCouponsScreen';
import { EventScreen } from '../screens/events/EventScreen';
import { EventRegistrationScreen } from '../screens/events/EventRegistrationScreen';
import { EventTicketScreen } from '../screens/events/EventTicketScreen';
import { EventsScreen } from '../screens/events/EventsScreen';
import { MyRegistrationsScreen } from '../screens/events/MyRegistrationsScreen';
import { LoyaltyScreen } from '../screens/loyalty/LoyaltyScreen';
import { LoyaltyHistoryScreen } from '../screens/loyalty/LoyaltyHistoryScreen';
import { MemberOffersScreen } from '../screens/loyalty/MemberOffersScreen';
import { MallPickerScreen } from '../screens/mallPicker/MallPickerScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { OrderStatusScreen } from '../screens/orders/OrderStatusScreen';
import { ReceiptScreen } from '../screens/orders/ReceiptScreen';
import { ParkingScreen } from '../screens/parking/ParkingScreen';
import { ParkingReceiptScreen } from '../screens/parking/ParkingReceiptScreen';
import { ParkingReceiptsScreen } from '../screens/parking/ParkingReceiptsScreen';
import { ParkingScannerScreen } from '../screens/parking/ParkingScannerScreen';
import { GalleryScreen } from '../screens/product/GalleryScreen';
import { ProductScreen } from '../screens/product/ProductScreen';
import { PromoScreen } from '../screens/promos/PromoScreen';
import { PromosScreen } from '../screens/promos/PromosScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { StaffAccountScreen } from '../screens/staff/StaffAccountScreen';
import { StaffInventoryScreen } from '../screens/staff/StaffInventoryScreen';
import { StaffOrdersScreen } from '../screens/staff/StaffOrdersScreen';
import { StaffScannerScreen } from '../screens/staff/StaffScannerScreen';
import { StaffStockScreen } from '../screens/staff/StaffStockScreen';
import { ignoreStaleActions } from './ignoreStaleActions';
import type { StackParams } from './params';
import { ShopperTabs } from './ShopperTabs';

const Stack = createStackNavigator<StackParams>();

const MODAL_OPTIONS: StackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

/** The screens that each stage of a session can reach. The first one is its initial screen. */
const SCREENS_BY_STAGE = {
  signedOut: (
    <>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </>
  ),
  deletionPending: <Stack.Screen name="KeepAccount" component={KeepAccountScreen} />,
  choosingMall: <Stack.Screen name="MallPicker" component={MallPickerScreen} />,
  staff: (
    <>
      <Stack.Screen name="Main" component={StaffOrdersScreen} />
      <Stack.Screen name="StaffInventory" component={StaffInventoryScreen} />
      <Stack.Screen name="StaffAccount" component={StaffAccountScreen} />
      <Stack.Group screenOptions={MODAL_OPTIONS}>
        <Stack.Screen name="StaffScanner" component={StaffScannerScreen} />
        <Stack.Screen name="StaffStock" component={StaffStockScreen} />
      </Stack.Group>
    </>
  ),
  shopper: (
    <>
      <Stack.Screen name="Main" component={ShopperTabs} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Category" component={CategoryScreen} />
      <Stack.Screen name="StoreList" component={StoreListScreen} />
      <Stack.Screen name="Store" component={StoreScreen} />
      <Stack.Screen
        name="Product"
        component={ProductScreen}
        getId={({ params }) => params.productId}
      />
      <Stack.Screen name="PopularProducts" component={PopularProductsScreen} />
      <Stack.Screen name="Favorites" component={FavoritesScreen} />
      <Stack.Screen name="Promos" component={PromosScreen} />
      <Stack.Screen name="Promo" component={PromoScreen} />
      <Stack.Screen name="Cart" component={CartScreen} />
      <Stack.Screen name="Checkout" component={CheckoutScreen} />
      <Stack.Screen name="OrderStatus" component={OrderStatusScreen} />
      <Stack.Screen name="Receipt" component={ReceiptScreen} />
      <Stack.Screen name="MyCoupons" component={MyCouponsScreen} />
      <Stack.Screen name="Loyalty" component={LoyaltyScreen} />
      <Stack.Screen name="LoyaltyHistory" component={LoyaltyHistoryScreen} />
      <Stack.Screen name="MemberOffers" component={MemberOffersScreen} />
      <Stack.Screen name="Parking" component={ParkingScreen} />
      <Stack.Screen name="ParkingReceipts" component={ParkingReceiptsScreen} />
      <Stack.Screen name="ParkingReceipt" component={ParkingReceiptScreen} />
      <Stack.Screen name="Events" component={EventsScreen} />
      <Stack.Screen name="Event" component={EventScreen} />
      <Stack.Screen name="EventTicket" component={EventTicketScreen} />
      <Stack.Screen name="MyRegistrations" component={MyRegistrationsScreen} />
      <Stack.Screen name="Communities" component={CommunitiesScreen} />
      <Stack.Screen name="Community" component={CommunityScreen} />
      <Stack.Screen name="Addresses" component={AddressesScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="PaymentHistory" component={PaymentHistoryScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="DataExport" component={DataExportScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Group screenOptions={MODAL_OPTIONS}>
        <Stack.Screen name="MallPicker" component={MallPickerScreen} />
        <Stack.Screen name="Gallery" component={GalleryScreen} />
        <Stack.Screen name="CartNote" component={CartNoteScreen} />
        <Stack.Screen name="CartDiscounts" component={CartDiscountsScreen} />
        <Stack.Screen name="ParkingScanner" component={ParkingScannerScreen} />
        <Stack.Screen name="EventRegistration" component={EventRegistrationScreen} />
        <Stack.Screen name="AddressForm" component={AddressFormScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      </Stack.Group>
    </>
  ),
};

export type SessionStage = keyof typeof SCREENS_BY_STAGE;

export function RootStack({ stage }: { stage: SessionStage }): ReactNode {
  const cardStyleInterpolator = useReducedMotion()
    ? CardStyleInterpolators.forFadeFromCenter
    : undefined;
  return (
    <Stack.Navigator
      UNSTABLE_router={ignoreStaleActions}
      screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, cardStyleInterpolator }}
    >
      {SCREENS_BY_STAGE[stage]}
      <Stack.Screen name="Legal" component={LegalScreen} />
    </Stack.Navigator>
  );
}
