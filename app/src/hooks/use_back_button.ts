import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { onBackButton } from '@/services/device/back_button';

/** Takes Android's or the browser's Back while `onBack` is given and its screen is in front. The latest to take it gets it. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const navigation = use(NavigationContext);
  const taken = onBack !== undefined;
  const press = useEffectEvent(() => {
    if (navigation?.isFocused() === false) return false;
    onBack?.();
    return true;
  });
  useEffect(() => (taken ? onBackButton(() => press()) : undefined), [taken]);
}
