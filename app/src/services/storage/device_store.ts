import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import type { TextStore } from '@/types/text_store';

/** Android would store a longer value, and then fail every time that it is read. */
const ANDROID_VALUE_BYTES = 2_000_000;

/**
 * How many characters a cache may fill. Android's store holds 6 MB unless the build raises that, as ours does and
 * Expo Go cannot, and drafts must always find room.
 */
export const CACHE_CAPACITY: number =
  Platform.OS === 'android' && isRunningInExpoGo() ? 2_000_000 : 8_000_000;

export const deviceStore: TextStore = {
  getItem: (key) => AsyncStorage.getItem(key),
  async setItem(key, value) {
    if (Platform.OS === 'android' && new TextEncoder().encode(value).length > ANDROID_VALUE_BYTES)
      throw new Error('That is too large to keep on this device.');
    await AsyncStorage.setItem(key, value);
  },
  removeItem: (key) => AsyncStorage.removeItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
