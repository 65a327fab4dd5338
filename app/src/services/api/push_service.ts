import { notificationCreated, type Notification } from '@vitrine/domain/core/notifications';
import { listen } from './socket';

/** How alerts reach this device. A vendor's push would be another implementation of it. */
export interface PushService {
  /** Alerts arrive from now until the returned function is called. */
  register(): () => void;
  /** Returns the function that stops listening. */
  onReceive(hear: (alert: Notification) => void): () => void;
}

const listeners = new Set<(alert: Notification) => void>();

/** Over the app's own socket, so alerts arrive while it is open and otherwise wait in Activity. */
export const pushService: PushService = {
  register: () => listen(notificationCreated, (alert) => listeners.forEach((hear) => hear(alert))),
  onReceive(hear) {
    listeners.add(hear);
    return () => void listeners.delete(hear);
  },
};
