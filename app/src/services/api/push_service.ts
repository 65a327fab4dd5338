import { notificationCreated, type Notification } from '@vitrine/domain/core/notifications';
import { reminders } from '@/services/device/reminders';
import type { PushService } from '@/types/push_service';
import { listen } from './socket';

const listeners = new Set<(alert: Notification) => void>();

/** Over the app's own socket, so alerts arrive while it is open and otherwise wait in Activity. */
export const pushService: PushService = {
  register: () => listen(notificationCreated, (alert) => listeners.forEach((hear) => hear(alert))),
  onReceive(hear) {
    listeners.add(hear);
    return () => void listeners.delete(hear);
  },
  reminders,
};
