import type { ReactNode } from 'react';
import { FollowList } from '@/components/people/follow_list';
import { Screen } from '@/components/ui/layout/screen';
import type { ScreenProps } from '@/types/screen_params';

export default function FollowingScreen({ params }: ScreenProps<'Following'>): ReactNode {
  return (
    <Screen title="Following">
      <FollowList userId={params.id} side="following" />
    </Screen>
  );
}
