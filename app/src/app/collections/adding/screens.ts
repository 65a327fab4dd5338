import { lazy } from 'react';
import type { AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    /** `draft` reopens a draft on this device. */
    ItemEditor: { id?: string; collectionId?: string; duplicateOf?: string; draft?: string };
    AddMany: { collectionId?: string };
  }
}

export const addingArea: AppArea = {
  screens: [],
  Background: lazy(() => import('@/components/collections/adding/draft_sender')),
};
