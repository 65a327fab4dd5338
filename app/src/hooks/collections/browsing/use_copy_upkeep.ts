import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMe } from '@/hooks/accounts/use_session';
import { updateItemCopy } from '@/services/storage/item_copy';

const QUIET_MS = 3000;
const RECHECK_MS = 10 * 60_000;

export const STORED_COPY_KEY = ['stored item copy'];

/** Keeps the device's copy of the collector's items up to date, once their writes have paused. */
export function useCopyUpkeep(): void {
  const { id } = useMe();
  const client = useQueryClient();
  // Filed under the collections area, so it changes with every write there, as well as on return and on reconnection.
  const { data: changedAt } = useQuery({
    queryKey: ['collections', 'changed at'],
    queryFn: () => Date.now(),
    refetchInterval: RECHECK_MS,
    persister: undefined,
  });

  useEffect(() => {
    const update = new AbortController();
    const timer = setTimeout(() => {
      updateItemCopy(id, update.signal).then(
        () => client.invalidateQueries({ queryKey: STORED_COPY_KEY }),
        // The old copy stays, and says how old it is.
        () => undefined,
      );
    }, QUIET_MS);
    return () => {
      clearTimeout(timer);
      update.abort();
    };
  }, [id, changedAt, client]);
}
