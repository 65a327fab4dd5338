import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useMe } from '@/hooks/accounts/use_session';
import { useRefresh } from '@/hooks/use_api';
import { useDebounced } from '@/hooks/use_debounced';
import { keepMissingLists } from '@/services/storage/missing_lists';
import { useTrackedSets } from './use_sets';

const SETTLE_MS = 300;

/** Sets and wants follow every write to items, and what each tracked set lacks is kept on the device. */
export function useSetsUpkeep(): void {
  const { id } = useMe();
  const refresh = useRefresh();
  const reads = useRef(0);
  // Filed under the collections area, so that it is read again after every write there.
  const { data: itemWrites } = useQuery({
    queryKey: ['collections', 'item writes'],
    queryFn: () => reads.current++,
    staleTime: Infinity,
    persister: undefined,
  });
  const settledWrites = useDebounced(itemWrites, SETTLE_MS);
  const follow = useEffectEvent(() => void refresh('checklists', 'wants'));
  useEffect(() => {
    if (settledWrites) follow();
  }, [settledWrites]);

  const { data, dataUpdatedAt } = useTrackedSets();
  useEffect(() => {
    const keeping = new AbortController();
    // The earlier copies stay.
    if (data) keepMissingLists(id, data.checklists, keeping.signal).catch(() => undefined);
    return () => keeping.abort();
  }, [id, data, dataUpdatedAt]);
}
