import { create } from 'zustand';

export interface OnAir {
  viewerCount: number;
  show(): void;
  end(): void;
}

/** Set while this device broadcasts from behind another screen. */
export const useOnAir = create<OnAir | null>(() => null);
