import { create } from 'zustand';

/** How far below the status bar the screens' header and banners end. */
export const useHeaderEdge = create<number>(() => 0);
