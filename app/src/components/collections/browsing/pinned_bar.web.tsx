import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { space } from '@/theme/theme';
import type { PinnedBar } from './pinned_bar';

/** The browser pins the header itself, with all but its bar above the edge. */
export function usePinnedBar(top: ReactNode, topHeight: number, bar: ReactNode): PinnedBar {
  const sticky = { position: 'sticky', top: -topHeight, zIndex: 1, paddingHorizontal: space.md / 2 };
  return {
    listProps: {
      header: (
        <>
          {top}
          {bar}
        </>
      ),
      ListHeaderComponentStyle: sticky as ViewStyle,
    },
  };
}
