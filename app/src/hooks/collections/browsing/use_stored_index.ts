import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fold } from '@vitrine/domain/collections/text_search';
import { useMe } from '@/hooks/accounts/use_session';
import { readItemIndex } from '@/services/storage/item_index';
import { STORED_INDEX_KEY } from './use_index_upkeep';

export interface IndexEntry {
  id: string;
  collectionId: string;
  collectionName: string;
  title: string;
  quantity: number;
  facts: string[];
  place: string;
  /** Folded, for `searchTexts`. */
  text: string;
}

export interface StoredIndex {
  checkedAt: number;
  entries: IndexEntry[];
}

async function loadIndex(userId: string): Promise<StoredIndex | null> {
  const index = await readItemIndex(userId);
  if (!index) return null;
  const entries = index.shelves.flatMap(({ collectionId, name, rows }) =>
    rows.map(([id, title, quantity, set, number, variant, barcode, place]) => ({
      id,
      collectionId,
      collectionName: name,
      title,
      quantity,
      facts: [set, number, variant].filter(Boolean),
      place,
      text: fold([title, set, number, variant, barcode.replace(/[ +-]/g, ''), place].join(' ')),
    })),
  );
  return { checkedAt: index.checkedAt, entries };
}

/** The device's own index. Its data is null until one has been downloaded. */
export function useStoredIndex(): UseQueryResult<StoredIndex | null> {
  const { id } = useMe();
  return useQuery({
    queryKey: STORED_INDEX_KEY,
    queryFn: () => loadIndex(id),
    networkMode: 'always',
    staleTime: Infinity,
    structuralSharing: false,
    persister: undefined,
  });
}
