import type { ViewQuery } from '@vitrine/domain/collections/collections';
import type { SubjectKind } from '@vitrine/domain/core/notification_kinds';
import { screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Comments: { subject: SubjectKind; id: string } & ViewQuery;
  }
}

export const commentsArea: AppArea = {
  screens: [
    screen('Comments', 'comments/:subject(item|collection|post)/:id', () => import('./comments_screen')),
  ],
};
