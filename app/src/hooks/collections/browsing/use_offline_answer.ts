import type { ItemFilters, ItemSort, SortOrder } from '@vitrine/domain/collections/item_search';
import type { Item } from '@vitrine/domain/collections/items';
import { entryOf, findEntries, type Entry } from '@vitrine/domain/collections/offline/finding';
import { inOrder } from '@vitrine/domain/collections/offline/ordering';
import { useMemo } from 'react';
import type { PagedQuery } from '@/hooks/use_api';
import { useOnline } from '@/hooks/use_online';
import { useCurrency } from '@/hooks/use_server_info';
import { useOwnCollection } from '../adding/use_adding_api';
import { useUnsentEdits } from '../adding/use_unsent_edits';
import { useStoredCopy } from './use_stored_copy';
import { useUnanswered } from './use_unanswered';

export interface OfflineAnswer {
  checkedAt: number;
  /** All that was looked through. */
  entries: Entry[];
  filters: ItemFilters;
  items: Item[];
}

type Question = ItemFilters & { sort: ItemSort; order: SortOrder };

/** Answers a list of one's own items from the device, while the server does not. */
export function useOfflineAnswer(
  { collectionId, as }: { collectionId?: string; as?: string },
  question: Question,
  query: PagedQuery<Item>,
): OfflineAnswer | undefined {
  const isOwn = (useOwnCollection(collectionId) !== undefined || !collectionId) && !as;
  const cutShort = !useOnline() && query.hasNextPage;
  const copy = useStoredCopy((useUnanswered(query) || cutShort) && isOwn);
  const withUnsent = useUnsentEdits();
  const currency = useCurrency();
  const asked = JSON.stringify(question);
  return useMemo(() => {
    if (!copy) return undefined;
    const { sort, order, ...filters } = JSON.parse(asked) as Question;
    const entries = copy.entries.flatMap((entry) => {
      const item = withUnsent(entry.item);
      if (collectionId && item.collectionId !== collectionId) return [];
      return item === entry.item ? entry : { ...entry, ...entryOf(item) };
    });
    return {
      checkedAt: copy.checkedAt,
      entries,
      filters,
      items: inOrder(findEntries(entries, filters), sort, order, currency),
    };
  }, [copy, withUnsent, collectionId, asked, currency]);
}
