import { screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Listing: { id: string };
    ListingEditor: { id?: string; itemId?: string };
    /** `ids` are joined by commas. */
    ListSelected: { collectionId: string; ids: string };
  }
}

export const listingsArea: AppArea = {
  screens: [
    screen('Listing', 'listings/:id', () => import('./listing_screen')),
    screen('ListingEditor', 'sell', () => import('./listing_editor_screen')),
    screen('ListSelected', 'sell/selected', () => import('./list_selected_screen')),
  ],
};
