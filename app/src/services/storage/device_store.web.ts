import { createStore, del, get, keys, set } from 'idb-keyval';
import type { TextStore } from '@/types/text_store';

// AsyncStorage's web build is localStorage, which holds only 5 MB and blocks the page.
const store = createStore('vitrine', 'text');

export const CACHE_CAPACITY: number = 8_000_000;

export const deviceStore: TextStore = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
  getAllKeys: () => keys<string>(store),
};
