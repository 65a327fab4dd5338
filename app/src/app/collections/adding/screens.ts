import type { AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    ItemEditor: { id?: string; collectionId?: string; duplicateOf?: string };
    AddMany: { collectionId?: string };
  }
}

export const addingArea: AppArea = { screens: [] };
