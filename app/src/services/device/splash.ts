import { hide, preventAutoHideAsync } from 'expo-splash-screen';

// It stays until the fonts and the session are read, so that no blank screen shows in between.
void preventAutoHideAsync();

export function hideSplash(): void {
  hide();
}
