import { screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Payouts: undefined;
  }
}

export const payoutsArea: AppArea = {
  screens: [screen('Payouts', 'payouts', () => import('./payouts_screen'))],
};
