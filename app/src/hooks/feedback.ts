import Toast from 'react-native-toast-message';
import { tick } from '@/services/device/haptics';
import { messageOf } from '@/utils/request_error';

export interface ToastAction {
  label: string;
  onPress(): void;
}

const ACTION_MS = 8000;
let actionOfferedUntil = 0;

/** A short note at the top of the screen, with one action such as Undo. */
export function announce(message: string, action?: ToastAction): void {
  actionOfferedUntil = action ? Date.now() + ACTION_MS : 0;
  Toast.show({ type: 'note', text1: message, visibilityTime: action ? ACTION_MS : 3000, props: { action } });
}

/** For a side effect of what was just done, whose own Undo it must not cover. */
export function announceNext(message: string, action?: ToastAction): void {
  const wait = actionOfferedUntil - Date.now();
  if (wait > 0) setTimeout(() => announce(message, action), wait);
  else announce(message, action);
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
