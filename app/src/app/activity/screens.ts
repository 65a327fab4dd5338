import { lazyBackground, screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Activity: { segment?: string };
  }
}

export const activityArea: AppArea = {
  screens: [screen('Activity', 'activity', () => import('./activity_screen'))],
  Background: lazyBackground(() => import('@/components/activity/alert_listener')),
};
