import { screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    StoryCamera: undefined;
    Stories: { userId: string };
  }
}

export const storiesArea: AppArea = {
  screens: [
    screen('StoryCamera', 'new-story', () => import('./story_camera_screen')),
    screen('Stories', 'stories/:userId', () => import('./stories_screen')),
  ],
};
