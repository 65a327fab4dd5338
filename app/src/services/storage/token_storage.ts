import * as SecureStore from 'expo-secure-store';
import { deviceStore } from './device_store';

const KEY = 'session_token';
/** The iOS keychain outlives the app. This mark does not, so a new install starts signed out. */
const SAVED_HERE = 'session_saved';
/** Readable when iOS starts the app on a locked phone, and never restored onto another. */
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A token that can no longer be decrypted is as good as none. */
export async function loadToken(): Promise<string | null> {
  if (!(await deviceStore.getItem(SAVED_HERE))) return null;
  return SecureStore.getItemAsync(KEY).catch(() => null);
}

export async function saveToken(token: string | null): Promise<void> {
  if (!token) return SecureStore.deleteItemAsync(KEY);
  await SecureStore.setItemAsync(KEY, token, KEYCHAIN);
  await deviceStore.setItem(SAVED_HERE, 'yes');
}
