import { collectionRoutes } from '@vitrine/domain/collections/collections';
import type { ReactNode } from 'react';
import { TabPage } from '@/components/navigation/tab_page';
import { ProfileView } from '@/components/people/profile_view';
import { useMe } from '@/hooks/accounts/use_session';
import { useRefreshOnFocus } from '@/hooks/use_refresh_on_focus';

const COUNTED = ['people', collectionRoutes.ofUser] as const;

export default function ProfileScreen(): ReactNode {
  useRefreshOnFocus(COUNTED);
  return (
    <TabPage name="Profile">
      <ProfileView userId={useMe().id} />
    </TabPage>
  );
}
