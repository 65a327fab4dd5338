import type { ReactNode } from 'react';
import { TabPage } from '@/components/navigation/tab_page';

export default function DiscoverScreen(): ReactNode {
  return <TabPage name="Discover">{null}</TabPage>;
}
