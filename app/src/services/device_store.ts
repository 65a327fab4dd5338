import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TextStore } from '@/types/text_store';

/** Android reads at most 2 MB in one value. */
export const deviceStore: TextStore = AsyncStorage;
