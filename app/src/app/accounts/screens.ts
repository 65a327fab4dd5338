import { screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Settings: undefined;
    NotificationSettings: undefined;
    ChangeLogin: { channel: 'email' | 'phone' };
  }
}

export const accountsArea: AppArea = {
  screens: [
    screen('Settings', 'settings', () => import('./settings_screen')),
    screen('NotificationSettings', 'settings/notifications', () => import('./notification_settings_screen')),
    screen('ChangeLogin', 'settings/sign-in/:channel', () => import('./change_login_screen')),
  ],
};
