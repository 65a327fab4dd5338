import { lazyBackground, screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    /** `draft` reopens a draft on this device. */
    ItemEditor: { id?: string; collectionId?: string; duplicateOf?: string; draft?: string };
    AddMany: { collectionId?: string };
  }
}

export const addingArea: AppArea = {
  screens: [
    screen('ItemEditor', 'item-editor', () => import('./item_editor_screen')),
    screen('AddMany', 'add-many', () => import('./add_many_screen')),
  ],
  Background: lazyBackground(() => import('@/components/collections/adding/draft_sender')),
};
