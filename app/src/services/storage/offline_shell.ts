import { Platform } from 'react-native';

/** Starts the web build's service worker. A phone has the app installed already. */
export function keepAppOffline(): void {
  if (Platform.OS !== 'web' || __DEV__ || !('serviceWorker' in navigator)) return;
  // Home's address is `/app`, which the default scope, `/app/`, leaves out.
  navigator.serviceWorker.register('/app/service_worker.js', { scope: '/app' }).catch(() => undefined);
}
