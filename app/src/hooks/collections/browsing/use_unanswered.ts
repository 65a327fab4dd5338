import { useEffect, useState } from 'react';
import { useOnline } from '@/hooks/use_online';
import type { Browse } from './use_browse';

const PATIENCE_MS = 2500;

/** Whether the server is not answering a search: there is no signal, or too weak a one to wait for. */
export function useUnanswered({ query, filters }: Browse): boolean {
  const online = useOnline();
  const waiting = filters.q !== undefined && (query.data === undefined || query.isPlaceholderData);
  const [waitedLong, setWaitedLong] = useState(false);
  useEffect(() => {
    if (!waiting) return setWaitedLong(false);
    const timer = setTimeout(() => setWaitedLong(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [waiting]);
  return waiting && (!online || waitedLong || query.failureCount > 0);
}
