import { createElement, useEffect, useState, type ReactNode } from 'react';
import { lazyBackground, screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Wants: { tab?: string };
    SetSellers: { id: string; variants?: 'true' | 'false' };
  }
}

const AFTER_FIRST_SCREEN_MS = 2500;
const WantsKeeper = lazyBackground(() => import('@/components/wants/wants_keeper'));

function WantsKeeperLater(): ReactNode {
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), AFTER_FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, []);
  return due && createElement(WantsKeeper);
}

export const wantsArea: AppArea = {
  screens: [
    screen('Wants', 'wants', () => import('./wants_screen')),
    screen('SetSellers', 'sets/:id/sellers', () => import('./set_sellers_screen')),
  ],
  Background: WantsKeeperLater,
};
