import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import type { StackParams } from '@/types/screen_params';
import { appAreas } from './areas';

const paths = Object.fromEntries(
  appAreas.flatMap((area) => area.screens).map(({ name, path }) => [name, path]),
);

/** The same paths serve `/app/items/<id>` on the web and `vitrine://items/<id>` on a phone. */
export const links: LinkingOptions<StackParams> = {
  prefixes: [Linking.createURL('/'), 'vitrine://'],
  // The latest link, not the launch's: one opened during sign-up is followed when sign-up ends.
  getInitialURL: () => Linking.getLinkingURL(),
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Discover: 'discover', Marketplace: 'marketplace', Profile: 'profile' } },
      ...paths,
    },
  },
};
