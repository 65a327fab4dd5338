import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP } from '@/const/double_tap';

/** Covers the spot for a moment, which also keeps the second tap from links, inputs and a sheet's scrim. */
export function absorbSecondTap(press: GestureResponderEvent): void {
  const { detail: clicks, clientX, clientY } = press.nativeEvent as unknown as MouseEvent;
  // A key has no spot.
  if (!clicks) return;
  const { ms, reach } = DOUBLE_TAP;
  const cover = document.createElement('div');
  cover.style.cssText = `position: fixed; z-index: 10001; left: ${clientX - reach}px; top: ${clientY - reach}px;
    padding: ${reach}px; border-radius: 50%; cursor: pointer; touch-action: manipulation`;
  cover.onmousedown = (event) => event.preventDefault();
  document.body.append(cover);
  // A tap that waited for a busy page is delivered before the next frame.
  setTimeout(() => requestAnimationFrame(() => cover.remove()), ms);
}
