import { screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Item: { id: string; key?: string; as?: 'visitor' };
  }
}

export const itemArea: AppArea = { screens: [screen('Item', 'items/:id', () => import('./item_screen'))] };
