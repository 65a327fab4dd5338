import { ActivitySegment } from '@vitrine/domain/activity';
import type { ReactNode } from 'react';
import { ActivityList } from '@/components/activity/activity_list';
import { NotificationList } from '@/components/activity/notification_list';
import { choicesOf } from '@/components/ui/chip';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { useNavigate } from '@/hooks/use_navigate';
import type { ScreenProps } from '@/types/screen_params';

const SEGMENTS = choicesOf({
  notifications: 'Notifications',
  bids: 'My bids',
  purchases: 'Purchases',
  sold: 'Sold',
  saved: 'Saved',
  watching: 'Watching',
});

export default function ActivityScreen({ params }: ScreenProps<'Activity'>): ReactNode {
  const navigation = useNavigate();
  const segment = ActivitySegment.safeParse(params.segment).data;
  return (
    <Screen title="Activity">
      <Segments
        choices={SEGMENTS}
        value={segment ?? 'notifications'}
        onChange={(segment) => navigation.setParams({ segment })}
      />
      {segment ? <ActivityList key={segment} segment={segment} /> : <NotificationList />}
    </Screen>
  );
}
