import type { ChoiceFilter } from '@vitrine/domain/collections/item_search';
import { lazyBackground, screen, type AppArea } from '@/app/navigation/screen_entry';

type Filters = Partial<Record<ChoiceFilter, string>>;

declare module '@/types/screen_params' {
  interface ScreenParams {
    Collection: Filters & { id: string; key?: string; as?: 'visitor' } & Partial<
        Record<'sort' | 'order' | 'view' | 'page', string>
      >;
    ArrangeBinder: { id: string; page?: string };
    MyItems: Filters & { q?: string };
  }
}

export const browsingArea: AppArea = {
  screens: [
    screen('Collection', 'collections/:id', () => import('./collection_screen')),
    screen('ArrangeBinder', 'collections/:id/arrange', () => import('./arrange_binder_screen')),
    screen('MyItems', 'my-items', () => import('./my_items_screen')),
  ],
  Background: lazyBackground(() => import('@/components/collections/browsing/copy_keeper')),
};
