import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

/** The tick that says "saved". */
export function tick(): void {
  if (Platform.OS !== 'web')
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => undefined);
}
