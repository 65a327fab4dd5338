import type { Category } from '@vitrine/domain/core/categories';
import { screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Sets: undefined;
    /** With `userId`, another collector's progress. */
    Set: { id: string; userId?: string; show?: string };
    /** With `spelling`, it asks which checklist the collector's items mean by that name. */
    Checklists: { q?: string; spelling?: string; category?: Category };
    ChecklistEditor: { id?: string; name?: string; category?: Category; year?: string; range?: string };
  }
}

export const checklistsArea: AppArea = {
  screens: [
    screen('Sets', 'sets', () => import('./sets_screen')),
    screen('Set', 'sets/:id', () => import('./set_screen')),
    screen('Checklists', 'checklists', () => import('./checklists_screen')),
    screen('ChecklistEditor', 'checklist-editor', () => import('./checklist_editor_screen')),
  ],
};
