import { screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    User: { id: string; as?: 'visitor' };
    ProfileEditor: undefined;
    BlockedUsers: undefined;
  }
}

export const peopleArea: AppArea = { screens: [screen('User', 'users/:id', () => import('./user_screen'))] };
