import { screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    GoLive: undefined;
    Live: { id: string };
  }
}

export const liveArea: AppArea = {
  screens: [
    screen('GoLive', 'go-live', () => import('./go_live_screen')),
    screen('Live', 'lives/:id', () => import('./live_screen')),
  ],
};
