import { screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Reviews: { id: string };
  }
}

export const reviewsArea: AppArea = {
  screens: [screen('Reviews', 'users/:id/reviews', () => import('./reviews_screen'))],
};
