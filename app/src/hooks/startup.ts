import { useEffect } from 'react';
import { create } from 'zustand';

/** A feed that does not come must not hold up unsent work. */
const LONGEST_STARTUP_MS = 3000;

const useOver = create(() => false);
const end = (): void => useOver.setState(true, true);

/** The first screen has what it needs. What waited for it begins once that has been painted. */
export function endStartup(): void {
  if (!useOver.getState()) requestAnimationFrame(() => setTimeout(end));
}

export function useStartupIsOver(): boolean {
  useEffect(() => {
    const timer = setTimeout(end, LONGEST_STARTUP_MS);
    return () => clearTimeout(timer);
  }, []);
  return useOver();
}
