import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';

/** A reply that does not come must not hold up unsent work. */
const LONGEST_STARTUP_MS = 3000;

const useOver = create(() => false);
const end = (): void => useOver.setState(true, true);

/** What waited for the first screen begins after the next paint. */
export function endStartup(): void {
  if (!useOver.getState()) requestAnimationFrame(() => setTimeout(end));
}

/** It is over once the first screen has all that it asked for. */
export function useStartupIsOver(): boolean {
  const client = useQueryClient();
  const over = useOver();
  useEffect(() => {
    if (over) return;
    const endIfAnswered = (): void => (client.isFetching() === 0 ? endStartup() : undefined);
    endIfAnswered();
    const stop = client.getQueryCache().subscribe(endIfAnswered);
    const timer = setTimeout(end, LONGEST_STARTUP_MS);
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [client, over]);
  return over;
}
