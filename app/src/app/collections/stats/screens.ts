import { screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    /** Without `collectionId`, of all that one owns. */
    Stats: { collectionId?: string };
  }
}

export const statsArea: AppArea = { screens: [screen('Stats', 'stats', () => import('./stats_screen'))] };
