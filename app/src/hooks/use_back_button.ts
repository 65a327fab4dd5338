import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's back button while `onBack` is given and its screen is in front. The latest to take it gets it. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const navigation = use(NavigationContext);
  const taken = onBack !== undefined;
  const press = useEffectEvent(() => {
    if (navigation?.isFocused() === false) return false;
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (!taken || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => press());
    return () => listener.remove();
  }, [taken]);
}
