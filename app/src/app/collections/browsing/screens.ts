import type { AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Collection: { id: string; key?: string; as?: 'visitor'; tag?: string; sort?: string; order?: string };
    MyItems: { q?: string };
  }
}

export const browsingArea: AppArea = { screens: [] };
