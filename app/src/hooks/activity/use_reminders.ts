import { reminderRoutes } from '@vitrine/domain/market/reminders';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from '@/hooks/accounts/use_session';
import { useApiQuery } from '@/hooks/use_api';
import { pushService } from '@/services/api/push_service';
import { useOpenAlert } from './use_open_alert';

/** Keeps the phone's scheduled notifications in step with the account, and clears them on signing out. */
export function useReminders(): void {
  const planned = useApiQuery(reminderRoutes.list, {}).data?.reminders;
  const openAlert = useOpenAlert();
  const open = useEffectEvent((link: string) => openAlert({ link }));
  useEffect(() => void (planned && pushService.reminders?.schedule(planned)), [planned]);
  useEffect(() => pushService.reminders?.onOpen((link) => open(link)), []);
  useEffect(() => () => void (!useSession.getState().token && pushService.reminders?.schedule([])), []);
}
