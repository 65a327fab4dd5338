import { screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    DeleteAccount: undefined;
  }
}

export const deletionArea: AppArea = {
  screens: [screen('DeleteAccount', 'settings/delete', () => import('./delete_account_screen'))],
};
