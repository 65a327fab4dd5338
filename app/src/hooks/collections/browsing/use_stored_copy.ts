import { useQuery } from '@tanstack/react-query';
import { entryOf, markTwins, type Entry } from '@vitrine/domain/collections/offline/finding';
import { useMe } from '@/hooks/accounts/use_session';
import { readItemCopy, type ItemCopy } from '@/services/storage/item_copy';
import { STORED_COPY_KEY } from './use_copy_upkeep';

/** The device's copy of the collector's items, read only while it is `needed`. */
export function useStoredCopy(needed: boolean): ItemCopy<Entry> | undefined {
  const { id } = useMe();
  const { data } = useQuery({
    queryKey: STORED_COPY_KEY,
    async queryFn() {
      const copy = await readItemCopy(id, entryOf);
      return copy && { ...copy, entries: markTwins(copy.entries) };
    },
    enabled: needed,
    networkMode: 'always',
    staleTime: Infinity,
    structuralSharing: false,
    persister: undefined,
  });
  return (needed && data) || undefined;
}
