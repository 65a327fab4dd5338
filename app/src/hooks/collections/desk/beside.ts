import { createContext } from 'react';

export interface Opened {
  itemId: string;
  /** The list that it was opened from. */
  trailId: string;
}

/** On a desk, within a list's screen: the item that is open beside the list. */
export const Beside = createContext<{
  opened: Opened | undefined;
  open(opened: Opened | undefined): void;
} | null>(null);
