import type { Appearance } from '@/types/appearance';
import type { TextStore } from '@/types/text_store';

/** Only localStorage can be read before the first paint. */
export const appearanceStore: Pick<TextStore, 'getItem' | 'setItem'> = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};

export function applyAppearance(appearance: Appearance): void {
  document.documentElement.dataset.appearance = appearance;
}

export function paintWindow(color: string): void {
  document.querySelectorAll('meta[name=theme-color]').forEach((tag) => tag.setAttribute('content', color));
}
