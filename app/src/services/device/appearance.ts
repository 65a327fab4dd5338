import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance as SystemAppearance } from 'react-native';
import { deviceStore } from '@/services/storage/device_store';
import type { Appearance } from '@/types/appearance';
import type { TextStore } from '@/types/text_store';

export const appearanceStore: Pick<TextStore, 'getItem' | 'setItem'> = deviceStore;

/** Has the system's own parts, such as the keyboard and pickers, follow the choice. */
export function applyAppearance(appearance: Appearance): void {
  SystemAppearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
}

/** What shows behind the app, as when a screen slides or the phone turns. */
export function paintWindow(color: string): void {
  void setBackgroundColorAsync(color);
}
