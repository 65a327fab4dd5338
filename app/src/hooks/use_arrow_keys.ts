import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { onArrowKeys } from '@/services/device/arrow_keys';

/** Takes the left and right arrows while its screen is in front. */
export function useArrowKeys(onStep: (by: 1 | -1) => void): void {
  const inFront = useIsFocused();
  const step = useEffectEvent(onStep);
  useEffect(() => (inFront ? onArrowKeys((by) => step(by)) : undefined), [inFront]);
}
