import { lazy } from 'react';
import { screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Activity: { segment?: string };
  }
}

export const activityArea: AppArea = {
  screens: [screen('Activity', 'activity', () => import('./activity_screen'))],
  Background: lazy(() => import('@/components/activity/alert_listener')),
};
