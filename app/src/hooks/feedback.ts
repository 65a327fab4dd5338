import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { tick } from '@/services/device/haptics';
import { messageOf } from '@/utils/request_error';

export interface ToastAction {
  label: string;
  onPress(): void;
}

const ACTION_MS = 8000;
let actionOfferedUntil = 0;
let latest: ToastShowParams | undefined;

function show(note: ToastShowParams): void {
  latest = note;
  Toast.show({ type: 'note', ...note });
}

/** A short note at the top of the screen, with one action such as Undo. */
export function announce(message: string, action?: ToastAction): void {
  actionOfferedUntil = action ? Date.now() + ACTION_MS : 0;
  show({ text1: message, visibilityTime: action ? ACTION_MS : 3000, props: { action } });
}

/** For a side effect of what was just done, whose own Undo it must not cover. */
export function announceNext(message: string, action?: ToastAction): void {
  const wait = actionOfferedUntil - Date.now();
  if (wait > 0) setTimeout(() => announce(message, action), wait);
  else announce(message, action);
}

/** A note that stays while work goes on. Returns what takes it away, unless another has replaced it. */
export function announceWork(message: string): () => void {
  const note = { text1: message, autoHide: false };
  show(note);
  return () => {
    if (latest === note) dismissNote();
  };
}

/** For a save whose result is on the screen, where a note would only cover it. */
export { tick as feelSaved };

export function announceSaved(message: string, action?: ToastAction): void {
  tick();
  announce(message, action);
}

export function announceError(error: unknown): void {
  show({ text1: messageOf(error), visibilityTime: 6000, props: { failed: true } });
}

export function dismissNote(): void {
  Toast.hide();
}
