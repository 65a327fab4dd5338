import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { TabBar } from '@/components/navigation/tab_bar';
import type { TabParams } from '@/types/screen_params';
import { lazyScreen } from './screen_entry';

const Tab = createBottomTabNavigator<TabParams>();

const HomeScreen = lazyScreen(() => import('@/app/posts/home_screen'));
const DiscoverScreen = lazyScreen(() => import('@/app/discover/discover_screen'));
const MarketplaceScreen = lazyScreen(() => import('@/app/listings/marketplace_screen'));
const ProfileScreen = lazyScreen(() => import('@/app/people/profile_screen'));

export function Tabs(): ReactNode {
  return (
    <Portal.Host>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={({ state }) => <TabBar active={state.routes[state.index]?.name} />}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Discover" component={DiscoverScreen} />
        <Tab.Screen name="Marketplace" component={MarketplaceScreen} />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
    </Portal.Host>
  );
}
