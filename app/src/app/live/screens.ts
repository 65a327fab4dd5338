import type { AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    GoLive: undefined;
  }
}

export const liveArea: AppArea = { screens: [] };
