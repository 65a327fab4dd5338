import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { hearLinks, isScreenLink, LINK_PREFIXES, takeLink } from '@/hooks/incoming_links';
import type { ScreenParams, StackParams } from '@/types/screen_params';
import { appAreas } from './areas';

/** A deployment's public pages open these screens on a phone that has the app. */
const PUBLIC_PAGES: Partial<Record<keyof ScreenParams, string[]>> = {
  Collection: ['c/:id'],
  Item: ['i/:id'],
  User: ['u/:id'],
};

const paths = Object.fromEntries(
  appAreas
    .flatMap((area) => area.screens)
    .map(({ name, path }) => [name, { path, alias: PUBLIC_PAGES[name] }]),
);

/** The same paths serve `/app/items/<id>` on the web and `vitrine://items/<id>` on a phone. */
export const links: LinkingOptions<StackParams> = {
  prefixes: LINK_PREFIXES,
  filter: isScreenLink,
  getInitialURL: takeLink,
  subscribe: hearLinks,
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Discover: 'discover', Marketplace: 'marketplace', Profile: 'profile' } },
      ...paths,
    },
  },
};
