import { screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Settings: undefined;
  }
}

export const accountsArea: AppArea = {
  screens: [screen('Settings', 'settings', () => import('./settings_screen'))],
};
