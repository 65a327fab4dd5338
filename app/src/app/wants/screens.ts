import { lazy } from 'react';
import { screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Wants: { tab?: string };
    SetSellers: { id: string; variants?: 'true' | 'false' };
  }
}

const AFTER_FIRST_SCREEN_MS = 2500;

export const wantsArea: AppArea = {
  screens: [
    screen('Wants', 'wants', () => import('./wants_screen')),
    screen('SetSellers', 'sets/:id/sellers', () => import('./set_sellers_screen')),
  ],
  Background: lazy(async () => {
    await new Promise((resume) => setTimeout(resume, AFTER_FIRST_SCREEN_MS));
    return import('@/components/wants/wants_keeper');
  }),
};
