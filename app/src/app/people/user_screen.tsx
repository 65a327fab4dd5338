import type { ReactNode } from 'react';
import { ProfileView } from '@/components/people/profile_view';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/types/screen_params';

export default function UserScreen({ params }: ScreenProps<'User'>): ReactNode {
  return (
    <Screen title="Collector">
      <ProfileView userId={params.id} />
    </Screen>
  );
}
