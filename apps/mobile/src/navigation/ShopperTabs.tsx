import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { DealsScreen } from '../screens/deals/DealsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MallScreen } from '../screens/mall/MallScreen';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParams } from './params';

const Tabs = createBottomTabNavigator<TabParams>();

export function ShopperTabs(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <FloatingTabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Deals" component={DealsScreen} />
      <Tabs.Screen name="Mall" component={MallScreen} />
      <Tabs.Screen name="Orders" component={OrdersScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
