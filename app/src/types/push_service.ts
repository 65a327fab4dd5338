import type { Notification } from '@vitrine/domain/core/notifications';
import type { Reminder } from '@vitrine/domain/market/reminders';

/** How alerts reach this device. A vendor's push would be another implementation of it. */
export interface PushService {
  /** Alerts arrive from now until the returned function is called. */
  register(): () => void;
  /** Returns the function that stops listening. */
  onReceive(hear: (alert: Notification) => void): () => void;
  /** Notifications that the device shows by itself, with the app closed. */
  reminders?: {
    /** Replaces all that were scheduled. */
    schedule(reminders: Reminder[]): Promise<void>;
    /** Returns the function that stops listening. */
    onOpen(open: (link: string) => void): () => void;
  };
}
