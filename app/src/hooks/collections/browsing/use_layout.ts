import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStore } from '@/services/storage/device_store';

/** A list is one column. */
export type Columns = 1 | 2 | 3;

export const NEXT_LAYOUT: Record<Columns, Columns> = { 2: 3, 3: 1, 1: 2 };

/** Remembered on this device, for every collection. */
export const useLayout = create<{ columns: Columns; next(): void }>()(
  persist((set) => ({ columns: 2, next: () => set(({ columns }) => ({ columns: NEXT_LAYOUT[columns] })) }), {
    name: 'item_layout',
    storage: createJSONStorage(() => deviceStore),
  }),
);
