import { screen, type AppArea } from './screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    NotFound: undefined;
  }
}

export const navigationArea: AppArea = {
  screens: [screen('NotFound', '*', () => import('./not_found_screen'))],
};
