import type { AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    PostComposer: { itemId?: string; collectionId?: string };
  }
}

export const postsArea: AppArea = { screens: [] };
