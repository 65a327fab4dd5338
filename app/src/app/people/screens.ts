import { screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    User: { id: string; as?: 'visitor' };
    Followers: { id: string };
    Following: { id: string };
    ProfileEditor: undefined;
    BlockedUsers: undefined;
  }
}

export const peopleArea: AppArea = {
  screens: [
    screen('User', 'users/:id', () => import('./user_screen')),
    screen('Followers', 'users/:id/followers', () => import('./followers_screen')),
    screen('Following', 'users/:id/following', () => import('./following_screen')),
    screen('ProfileEditor', 'profile/edit', () => import('./profile_editor_screen')),
    screen('BlockedUsers', 'settings/blocked', () => import('./blocked_users_screen')),
  ],
};
