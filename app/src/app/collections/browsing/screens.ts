import { lazy } from 'react';
import { screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Collection: { id: string; key?: string; as?: 'visitor'; tag?: string; sort?: string; order?: string };
    MyItems: { q?: string };
  }
}

export const browsingArea: AppArea = {
  screens: [
    screen('Collection', 'collections/:id', () => import('./collection_screen')),
    screen('MyItems', 'my-items', () => import('./my_items_screen')),
  ],
  Background: lazy(() => import('@/components/collections/browsing/index_keeper')),
};
