import type { AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Activity: { segment?: string };
  }
}

export const activityArea: AppArea = { screens: [] };
