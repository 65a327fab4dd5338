import { NavigationContainerRefContext } from '@react-navigation/native';
import { bidPlaced, listingChanged, listingRoutes } from '@vitrine/domain/market/listings';
import { collectionRoutes } from '@vitrine/domain/collections/collections';
import { NOTIFICATION_KINDS } from '@vitrine/domain/core/notification_kinds';
import type { Notification } from '@vitrine/domain/core/notifications';
import { offerChanged, orderChanged } from '@vitrine/domain/market/deal_events';
import { use, useEffect, useEffectEvent } from 'react';
import { announce } from '@/hooks/feedback';
import { readServerClock, serverClockReached } from '@/hooks/listings/server_clock';
import { MARKET_AREAS } from '@/hooks/listings/use_listings';
import { followShownListings } from '@/hooks/listings/use_live_listing';
import { useRefresh } from '@/hooks/use_api';
import { useServerEvent } from '@/hooks/use_server_event';
import { pushService } from '@/services/api/push_service';
import { whenConnected } from '@/services/api/socket';
import { useOpenAlert } from './use_open_alert';
import { reportSeen, useSeenAlerts } from './use_seen_alerts';

export const canRemind = pushService.reminders !== undefined;

/** Announces alerts as they come, and keeps the bell, listings and orders up to date. */
export function useAlerts(): void {
  const refresh = useRefresh();
  const open = useOpenAlert();
  const navigator = use(NavigationContainerRefContext);
  useSeenAlerts();

  const receive = useEffectEvent((alert: Notification) => {
    void refresh('notifications', 'activity');
    if (NOTIFICATION_KINDS[alert.kind].mail === 'digest')
      void refresh('comments', 'sharing', 'people', collectionRoutes.get);
    // A passing note is enough for what is urgent. The rest is mailed unless it is opened.
    if (NOTIFICATION_KINDS[alert.kind].mail === 'at_once') reportSeen(alert.refId);
    const inFront = navigator?.getCurrentRoute() as { name: string; params?: { id?: string } } | undefined;
    // Checkout turns into the paid order, or says that it has ended.
    if (inFront?.name.endsWith('Checkout') && alert.kind === 'order_update') return;
    // The whole app changes, and says why.
    if (alert.kind === 'standing') return;
    // An open chat or order already shows the news; a lost lead is worth saying anywhere.
    if (inFront?.params?.id !== alert.refId)
      announce(alert.text, { label: 'View', onPress: () => open(alert) });
    else if (alert.kind === 'outbid') announce(alert.text);
  });
  useEffect(() => pushService.register(), []);
  useEffect(() => pushService.onReceive((alert) => receive(alert)), []);

  const catchUp = useEffectEvent(() => {
    followShownListings();
    void readServerClock();
    void refresh('notifications', 'listings', 'orders', 'offers', 'activity');
  });
  useEffect(() => whenConnected(() => catchUp()), []);

  useServerEvent(bidPlaced, ({ placedAt }) => serverClockReached(placedAt));
  useServerEvent(listingChanged, () => void refresh(listingRoutes.get, listingRoutes.list, 'activity'));
  useServerEvent(offerChanged, () => void refresh(...MARKET_AREAS, 'chat'));
  useServerEvent(orderChanged, () => void refresh(...MARKET_AREAS));
}
