import type { AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    /** `target` says where the cuts go: to Add many, or to the items that need a photo. */
    ScanPage: { collectionId?: string; target?: 'add' | 'needs_photo' };
    OwnCheck: undefined;
  }
}

export const scansArea: AppArea = { screens: [] };
