import { screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Import: { id?: string; collectionId?: string };
    /** Without `collectionId`, everything. */
    Export: { collectionId?: string };
    NeedsPhoto: { collectionId: string };
  }
}

export const importsArea: AppArea = {
  screens: [
    screen('Import', 'import', () => import('./import_screen')),
    screen('Export', 'export', () => import('./export_screen')),
    screen('NeedsPhoto', 'collections/:collectionId/needs-photo', () => import('./needs_photo_screen')),
  ],
};
