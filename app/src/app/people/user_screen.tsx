import type { ReactNode } from 'react';
import { ProfileView } from '@/components/people/profile_view';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/types/screen_params';

export default function UserScreen({ params }: ScreenProps<'User'>): ReactNode {
  return (
    <Screen title={params.as ? 'As a visitor sees you' : 'Collector'}>
      <ProfileView userId={params.id} as={params.as} />
    </Screen>
  );
}
