import { useLayoutEffect } from 'react';
import { dismissNote } from './feedback';
import { useBackButton } from './use_back_button';

/** Back closes a layer, and a note from before it opened gets out of its way. */
export function useLayer(onClose: () => void): void {
  useBackButton(onClose);
  useLayoutEffect(dismissNote, []);
}
