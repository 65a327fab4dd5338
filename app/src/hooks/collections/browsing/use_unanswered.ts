import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useOnline } from '@/hooks/use_online';
import { isRefusal } from '@/utils/request_error';

const PATIENCE_MS = 2500;

type Query = Pick<UseQueryResult, 'data' | 'error' | 'isPlaceholderData' | 'failureCount'>;

/** Whether the server is not answering: there is no signal, or too weak a one to wait for. */
export function useUnanswered(query: Query): boolean {
  const online = useOnline();
  const waiting = (query.data === undefined || query.isPlaceholderData) && !isRefusal(query.error);
  const [waitedLong, setWaitedLong] = useState(false);
  useEffect(() => {
    if (!waiting) return setWaitedLong(false);
    const timer = setTimeout(() => setWaitedLong(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [waiting]);
  return waiting && (!online || waitedLong || query.failureCount > 0);
}
