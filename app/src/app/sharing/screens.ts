import { screen, type AppArea } from '@/app/navigation/screen_entry';
import { PageViewer } from '@/components/sharing/page_viewer';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Likes: { id: string };
    CollectionFollowers: { id: string };
  }
}

export const sharingArea: AppArea = {
  screens: [
    screen('Likes', 'items/:id/likes', () => import('./likes_screen')),
    screen('CollectionFollowers', 'collections/:id/followers', () => import('./collection_followers_screen')),
  ],
  Background: PageViewer,
};
