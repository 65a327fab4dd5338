import type { ReactNode } from 'react';
import { ProfileView } from '@/components/people/profile_view';
import { Screen } from '@/components/ui/layout/screen';
import { usePerson } from '@/hooks/people/use_people';
import type { ScreenProps } from '@/types/screen_params';

export default function UserScreen({ params }: ScreenProps<'User'>): ReactNode {
  const person = usePerson(params.id).data;
  return (
    <Screen title={params.as ? 'As a visitor sees you' : 'Collector'} pageTitle={person?.displayName}>
      <ProfileView userId={params.id} as={params.as} />
    </Screen>
  );
}
