import type { TextStore } from '@/types/text_store';
import { deviceStore } from './device_store';

/** One account's corner of the device's storage. Signing out empties it. */
export function accountStore(userId: string): TextStore {
  const prefix = `account/${userId}/`;
  return {
    getItem: (key) => deviceStore.getItem(prefix + key),
    setItem: (key, value) => deviceStore.setItem(prefix + key, value),
    removeItem: (key) => deviceStore.removeItem(prefix + key),
    getAllKeys: async () =>
      (await deviceStore.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export async function clearAccountStore(userId: string): Promise<void> {
  const store = accountStore(userId);
  await Promise.all((await store.getAllKeys()).map((key) => store.removeItem(key)));
}
