import type { Reminder } from '@vitrine/domain/market/reminders';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushService } from '@/types/push_service';

const CHANNEL = 'deadlines';

let hasAsked = false;
let lastChange = Promise.resolve();

/** Asked for when there is first something to remind of. */
async function mayNotify(): Promise<boolean> {
  // Android shows its question only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Auction endings and payments',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || hasAsked) return granted;
  hasAsked = true;
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function replaceScheduled(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  const ahead = reminders.filter(({ at }) => Date.parse(at) > Date.now());
  if (ahead.length === 0 || !(await mayNotify())) return;
  for (const { at, text, link } of ahead) {
    await Notifications.scheduleNotificationAsync({
      content: { body: text, sound: true, data: { link } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(at),
        channelId: CHANNEL,
      },
    });
  }
}

export const reminders: PushService['reminders'] = {
  schedule(next) {
    lastChange = lastChange.then(() => replaceScheduled(next)).catch(() => undefined);
    return lastChange;
  },
  onOpen(open) {
    function follow(response: Notifications.NotificationResponse | null): void {
      const link = response?.notification.request.content.data?.link;
      if (typeof link !== 'string') return;
      Notifications.clearLastNotificationResponse();
      open(link);
    }
    // The tap that started the app came before anything listened.
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },
};
