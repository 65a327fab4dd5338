import type { ReactNode } from 'react';
import { TabPage } from '@/components/navigation/tab_page';

export default function HomeScreen(): ReactNode {
  return <TabPage name="Home">{null}</TabPage>;
}
