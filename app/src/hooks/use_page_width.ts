import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { DESK_WIDTH, PAGE_WIDTH } from '@/theme/theme';

/** Set by whatever parts the window into panes. */
export const PaneWidth = createContext<number | undefined>(undefined);

export function usePageWidth(): number {
  const { width } = useWindowDimensions();
  return use(PaneWidth) ?? Math.min(width, PAGE_WIDTH);
}

export function useDesk(): boolean {
  return useWindowDimensions().width >= DESK_WIDTH;
}
