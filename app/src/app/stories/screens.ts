import type { AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    StoryCamera: undefined;
  }
}

export const storiesArea: AppArea = { screens: [] };
