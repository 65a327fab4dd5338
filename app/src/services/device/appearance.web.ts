import type { Appearance } from '@/types/appearance';
import type { TextStore } from '@/types/text_store';

const YEAR_SECONDS = 365 * 86_400;

/** Only localStorage can be read before the first paint. */
export const appearanceStore: Pick<TextStore, 'getItem' | 'setItem'> = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};

export function applyAppearance(appearance: Appearance): void {
  document.documentElement.dataset.appearance = appearance;
  // The public pages run no script, so the server needs to know.
  document.cookie = `appearance=${appearance}; path=/; samesite=lax; max-age=${appearance === 'system' ? 0 : YEAR_SECONDS}`;
}

export function paintWindow(color: string): void {
  document.querySelectorAll('meta[name=theme-color]').forEach((tag) => tag.setAttribute('content', color));
}
