import { createContext, type SetStateAction } from 'react';

/** Within a collection's screen: the page at which its binder lies open. */
export const OpenPage = createContext<{ page: number; onTurn(to: SetStateAction<number>): void }>({
  page: 1,
  onTurn: () => undefined,
});
