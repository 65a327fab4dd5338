import type { UseQueryResult } from '@tanstack/react-query';
import {
  notificationRoutes,
  type MailList,
  type MailSettings,
  type NotificationSettings,
} from '@vitrine/domain/core/notifications';
import { useInstantChoice } from '@/hooks/people/use_instant_choice';
import { useApiQuery, useRefresh } from '@/hooks/use_api';
import { call } from '@/services/api/http';

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  return useApiQuery(notificationRoutes.settings, {});
}

export function useNotificationToggle(
  kind: keyof NotificationSettings,
  saved: boolean,
): [on: boolean, turn: (on: boolean) => void] {
  const refresh = useRefresh();
  return useInstantChoice(`notify ${kind}`, saved, async (on) => {
    await call(notificationRoutes.changeSettings, { body: { [kind]: on } });
    await refresh(notificationRoutes.settings, 'activity');
  });
}

export function useMailSettings(): UseQueryResult<MailSettings> {
  return useApiQuery(notificationRoutes.mailSettings, {});
}

export function useMailToggle(list: MailList, saved: boolean): [on: boolean, turn: (on: boolean) => void] {
  const refresh = useRefresh();
  return useInstantChoice(`mail ${list}`, saved, async (on) => {
    await call(notificationRoutes.changeMailSettings, { body: { [list]: on } });
    await refresh(notificationRoutes.mailSettings);
  });
}
