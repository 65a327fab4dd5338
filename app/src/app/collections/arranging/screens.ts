import { screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Trash: { collectionId?: string } | undefined;
    ArrangeShelves: undefined;
    RecentChanges: undefined;
    CollectionEditor: { id?: string };
  }
}

export const arrangingArea: AppArea = {
  screens: [
    screen('Trash', 'trash', () => import('./trash_screen')),
    screen('ArrangeShelves', 'arrange', () => import('./arrange_screen')),
    screen('RecentChanges', 'recent-changes', () => import('./recent_changes_screen')),
    screen('CollectionEditor', 'collection-editor', () => import('./collection_editor_screen')),
  ],
};
