import { inGoodStanding } from '@vitrine/domain/core/accounts';
import { ActivitySegment } from '@vitrine/domain/market/activity';
import type { ReactNode } from 'react';
import { ActivityList } from '@/components/activity/activity_list';
import { NotificationList } from '@/components/activity/notification_list';
import { choicesOf } from '@/components/ui/controls/chip';
import { Screen } from '@/components/ui/layout/screen';
import { Segments } from '@/components/ui/controls/segments';
import { useMe } from '@/hooks/accounts/use_session';
import { useNavigate } from '@/hooks/use_navigate';
import type { ScreenProps } from '@/types/screen_params';
import { BasketList } from '@/components/listings/basket_list';
import { OfferList } from '@/components/offers/offer_list';

const SEGMENTS = choicesOf({
  notifications: 'Notifications',
  bids: 'My bids',
  purchases: 'Purchases',
  sold: 'Sold',
  offers: 'Offers',
  baskets: 'Baskets',
  saved: 'Saved',
  watching: 'Watching',
});

const ORDER_SEGMENTS = SEGMENTS.filter(({ value }) => value === 'purchases' || value === 'sold');

export default function ActivityScreen({ params }: ScreenProps<'Activity'>): ReactNode {
  const navigation = useNavigate();
  const choices = inGoodStanding(useMe()) ? SEGMENTS : ORDER_SEGMENTS;
  const chosen = choices.find(({ value }) => value === params.segment) ?? choices[0];
  const segment = ActivitySegment.safeParse(chosen?.value).data;
  return (
    <Screen title="Activity">
      <Segments
        choices={choices}
        value={chosen?.value}
        onChange={(segment) => navigation.setParams({ segment })}
      />
      {segment && <ActivityList key={segment} segment={segment} />}
      {chosen?.value === 'notifications' && <NotificationList />}
      {chosen?.value === 'offers' && <OfferList />}
      {chosen?.value === 'baskets' && <BasketList />}
    </Screen>
  );
}
