import type { AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Order: { id: string };
  }
}

export const ordersArea: AppArea = { screens: [] };
