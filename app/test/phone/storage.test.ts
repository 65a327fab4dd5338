import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { cappedStore } from '@/services/storage/capped_store';
import { CACHE_CAPACITY, deviceStore } from '@/services/storage/device_store';
import { loadToken, saveToken } from '@/services/storage/token_storage';

test('a new install starts signed out, though the keychain outlived the old one', async () => {
  await saveToken('secret');
  expect(await loadToken()).toBe('secret');
  await AsyncStorage.clear();
  expect(await loadToken()).toBeNull();
});

test('a token that cannot be decrypted leads to sign-in', async () => {
  await saveToken('secret');
  jest.spyOn(SecureStore, 'getItemAsync').mockRejectedValueOnce(new Error('Could not decrypt the value'));
  expect(await loadToken()).toBeNull();
});

test('the cache never holds a value that Android cannot read back, nor an older one in its place', async () => {
  const cache = cappedStore(deviceStore, 'queries', CACHE_CAPACITY);
  const overTwoMegabytes = '札'.repeat(700_000);
  await cache.setItem('page', 'old');
  await cache.setItem('page', overTwoMegabytes);
  expect((await cache.getItem('page'))?.length).toBe(Platform.OS === 'android' ? undefined : 700_000);
});
