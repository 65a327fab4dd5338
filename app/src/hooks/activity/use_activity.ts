import { activityRoutes, type ActivitySegment } from '@vitrine/domain/market/activity';
import type { Listing } from '@vitrine/domain/market/listings';
import { notificationRoutes, type Notification } from '@vitrine/domain/core/notifications';
import type { Order } from '@vitrine/domain/market/orders';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useApiMutation, useApiPages, type PagedQuery } from '@/hooks/use_api';
import { useOnline } from '@/hooks/use_online';

export function useActivity(segment: ActivitySegment): PagedQuery<Listing | Order> {
  return useApiPages(activityRoutes.list, { query: { segment } }, { staleTime: 0 });
}

/** Seeing the list clears the bell. New lines keep their mark until the list is next read. */
export function useNotifications(): PagedQuery<Notification> {
  const query = useApiPages(notificationRoutes.list, {}, { staleTime: 0 });
  const { mutate } = useApiMutation(notificationRoutes.markRead, [notificationRoutes.unread]);
  const upToId = query.data?.find((alert) => !alert.read)?.id;
  const online = useOnline();
  const focused = useIsFocused();
  useEffect(() => {
    if (upToId && online && focused) mutate({ body: { upToId } });
  }, [upToId, online, focused, mutate]);
  return query;
}
