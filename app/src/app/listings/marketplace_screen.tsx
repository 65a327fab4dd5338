import type { ReactNode } from 'react';
import { TabPage } from '@/components/navigation/tab_page';

export default function MarketplaceScreen(): ReactNode {
  return <TabPage name="Marketplace">{null}</TabPage>;
}
