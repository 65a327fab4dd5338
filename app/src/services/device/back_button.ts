import { BackHandler } from 'react-native';

/** The latest listener hears it first, and says whether it took the press. Returns how to stop listening. */
export function onBackButton(take: () => boolean): () => void {
  const listener = BackHandler.addEventListener('hardwareBackPress', take);
  return () => listener.remove();
}
