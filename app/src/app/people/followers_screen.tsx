import type { ReactNode } from 'react';
import { FollowList } from '@/components/people/follow_list';
import { Screen } from '@/components/ui/layout/screen';
import type { ScreenProps } from '@/types/screen_params';

export default function FollowersScreen({ params }: ScreenProps<'Followers'>): ReactNode {
  return (
    <Screen title="Followers">
      <FollowList userId={params.id} side="followers" />
    </Screen>
  );
}
