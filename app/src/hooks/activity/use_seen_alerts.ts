import { NavigationContainerRefContext } from '@react-navigation/native';
import { notificationRoutes } from '@vitrine/domain/core/notifications';
import { use, useEffect } from 'react';
import { useUnreadCount } from '@/hooks/notifications/use_unread_count';
import { call } from '@/services/api/http';
import { isInForeground, onForeground } from '@/services/device/foreground';

/** Keeps news of this from being mailed. If the server does not hear, the mail just goes. */
export function reportSeen(refId: string): void {
  if (isInForeground()) void call(notificationRoutes.markSeen, { body: { refId } }).catch(() => undefined);
}

/** An open order, listing or offer shows its own news. */
export function useSeenAlerts(): void {
  const navigator = use(NavigationContainerRefContext);
  const unread = useUnreadCount();
  useEffect(() => {
    if (unread === 0 || !navigator) return undefined;
    const reportOpenScreen = (): void => {
      const { id } = (navigator.getCurrentRoute()?.params ?? {}) as { id?: string };
      if (id) reportSeen(id);
    };
    reportOpenScreen();
    const stops = [navigator.addListener('state', reportOpenScreen), onForeground(reportOpenScreen)];
    return () => stops.forEach((stop) => stop());
  }, [navigator, unread]);
}
