import { screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    PostComposer: { itemId?: string; collectionId?: string };
    Post: { id: string };
  }
}

export const postsArea: AppArea = {
  screens: [
    screen('PostComposer', 'new-post', () => import('./post_composer_screen')),
    screen('Post', 'posts/:id', () => import('./post_screen')),
  ],
};
