import type { ReactNode } from 'react';
import { TabPage } from '@/components/navigation/tab_page';
import { ProfileView } from '@/components/people/profile_view';
import { useMe } from '@/hooks/accounts/use_session';

export default function ProfileScreen(): ReactNode {
  return (
    <TabPage name="Profile">
      <ProfileView userId={useMe().id} />
    </TabPage>
  );
}
