import type { TargetKind } from '@vitrine/domain/safety/moderation';
import { screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Moderation: undefined;
    Report: {
      targetKind: TargetKind;
      targetId: string;
      key?: string;
      /** Starts the reason, for words that the server does not keep. */
      quote?: string;
    };
  }
}

export const moderationArea: AppArea = {
  screens: [
    screen('Report', 'report/:targetKind/:targetId', () => import('./report_screen')),
    screen('Moderation', 'moderation', () => import('./moderation_screen')),
  ],
};
