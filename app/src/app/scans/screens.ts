import { screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    /** `target` says where the cuts go: to be named and added, or to the items that need a photo. */
    ScanPage: { collectionId?: string; target?: 'add' | 'needs_photo' };
    CheckPieces: { collectionId: string };
    OwnCheck: undefined;
  }
}

export const scansArea: AppArea = {
  screens: [
    screen('ScanPage', 'scan', () => import('./scan_page_screen')),
    screen('CheckPieces', 'collections/:collectionId/scanned', () => import('./check_pieces_screen')),
    screen('OwnCheck', 'own-check', () => import('./own_check_screen')),
  ],
};
