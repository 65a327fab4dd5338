import type { AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Report: {
      targetKind: 'user' | 'collection' | 'item' | 'listing' | 'post' | 'story' | 'live' | 'message';
      targetId: string;
    };
  }
}

export const moderationArea: AppArea = { screens: [] };
