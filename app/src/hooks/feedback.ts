import Toast from 'react-native-toast-message';
import { tick } from '@/services/device/haptics';
import { messageOf } from '@/utils/request_error';

export interface ToastAction {
  label: string;
  onPress(): void;
}

/** A short note at the top of the screen, with one action such as Undo. */
export function announce(message: string, action?: ToastAction): void {
  Toast.show({ type: 'note', text1: message, visibilityTime: action ? 8000 : 3000, props: { action } });
}

/** For a save whose result is on the screen, where a note would only cover it. */
export { tick as feelSaved };

export function announceSaved(message: string, action?: ToastAction): void {
  tick();
  announce(message, action);
}

export function announceError(error: unknown): void {
  Toast.show({ type: 'note', text1: messageOf(error), visibilityTime: 6000, props: { failed: true } });
}

export function dismissNote(): void {
  Toast.hide();
}
