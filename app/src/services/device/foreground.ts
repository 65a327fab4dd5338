import { AppState } from 'react-native';

/** Runs each time the app comes back to the front, until the returned function is called. */
export function onForeground(run: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && run());
  return () => subscription.remove();
}

export const isInForeground = (): boolean => AppState.currentState === 'active';
