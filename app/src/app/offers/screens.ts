import { screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Offer: { id: string };
    /** `get` and `give` are item ids, joined by commas. */
    OfferEditor: { userId: string; get?: string; give?: string; counterTo?: string };
  }
}

export const offersArea: AppArea = {
  screens: [
    screen('Offer', 'offers/:id', () => import('./offer_screen')),
    screen('OfferEditor', 'users/:userId/offer', () => import('./offer_editor_screen')),
  ],
};
