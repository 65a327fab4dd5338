import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import HomeScreen from '@/app/posts/home_screen';
import { TabBar } from '@/components/navigation/tab_bar';
import { CrashGuard } from '@/components/ui/feedback/crash_guard';
import { LayerHost } from '@/components/ui/overlays/layer';
import type { TabParams } from '@/types/screen_params';
import { appAreas } from './areas';
import { lazyScreen } from './screen_entry';

const Tab = createBottomTabNavigator<TabParams>();

const DiscoverScreen = lazyScreen(() => import('@/app/discover/discover_screen'));
const MarketplaceScreen = lazyScreen(() => import('@/app/listings/marketplace_screen'));
const ProfileScreen = lazyScreen(() => import('@/app/people/profile_screen'));

/** Comes with the app's first file, so that the first screen waits for no second one. */
function Home(): ReactNode {
  return (
    <CrashGuard>
      <HomeScreen />
    </CrashGuard>
  );
}

/** Every tab but Home leads to collections, so their code is fetched while that tab is being read. */
function preloadCollection(): void {
  for (const { name, preload } of appAreas.flatMap((area) => area.screens))
    if (name === 'Collection') preload();
}

export function Tabs(): ReactNode {
  return (
    <LayerHost>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        screenListeners={({ route }) => (route.name === 'Home' ? {} : { focus: preloadCollection })}
        tabBar={({ state }) => <TabBar active={state.routes[state.index]?.name} />}
      >
        <Tab.Screen name="Home" component={Home} />
        <Tab.Screen name="Discover" component={DiscoverScreen} />
        <Tab.Screen name="Marketplace" component={MarketplaceScreen} />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
    </LayerHost>
  );
}
