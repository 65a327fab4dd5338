import type { Scheme } from '@vitrine/domain/core/palette';
import { useColorScheme } from 'react-native';
import { create } from 'zustand';
import { appearanceStore, applyAppearance } from '@/services/device/appearance';
import type { Appearance } from '@/types/appearance';

export { paintWindow } from '@/services/device/appearance';

/** public/appearance.js reads this key before the first paint. */
const KEY = 'appearance';

/** This device's choice. Undefined until it has been read. */
export const useAppearance = create<Appearance | undefined>(() => undefined);

function show(appearance: Appearance): void {
  applyAppearance(appearance);
  useAppearance.setState(appearance);
}

export async function restoreAppearance(): Promise<void> {
  const stored = await appearanceStore.getItem(KEY).catch(() => null);
  show(stored === 'light' || stored === 'dark' ? stored : 'system');
}

export function chooseAppearance(appearance: Appearance): void {
  show(appearance);
  // Where storage is refused, the choice still holds until the app closes.
  appearanceStore.setItem(KEY, appearance).catch(() => undefined);
}

export function useScheme(): Scheme {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useAppearance() ?? 'system';
  return appearance === 'system' ? system : appearance;
}
