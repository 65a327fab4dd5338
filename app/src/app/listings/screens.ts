import { screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Listing: { id: string };
    /** `again` is an ended listing, whose terms the new one starts from. */
    ListingEditor: { id?: string; itemId?: string; again?: string };
    Basket: { sellerId: string; show?: 'more' };
    Shop: undefined;
    /** `ids` are joined by commas. */
    ListSelected: { collectionId: string; ids: string };
  }
}

export const listingsArea: AppArea = {
  screens: [
    screen('Listing', 'listings/:id', () => import('./listing_screen')),
    screen('ListingEditor', 'sell', () => import('./listing_editor_screen')),
    screen('ListSelected', 'sell/selected', () => import('./list_selected_screen')),
    screen('Basket', 'users/:sellerId/basket', () => import('./basket_screen')),
    screen('Shop', 'settings/postage', () => import('./shop_screen')),
  ],
};
