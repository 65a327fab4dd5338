import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { ViewQuery } from '@vitrine/domain/collections/collections';
import type { Item } from '@vitrine/domain/collections/items';
import { useMemo } from 'react';
import { useUnsentEdits } from '../adding/use_unsent_edits';
import { useStoredCopy } from '../browsing/use_stored_copy';
import { useUnanswered } from '../browsing/use_unanswered';
import { findListed } from '../cached_items';
import { useItem } from '../use_collections';

type OpenedItem = Pick<UseQueryResult<Item>, 'data' | 'error' | 'isPaused' | 'refetch'>;

/** Until the server answers, the copy in the list stands in. So a tile opens at once, and with no signal. */
export function useOpenedItem(id: string | undefined, view: ViewQuery = {}): OpenedItem {
  const client = useQueryClient();
  const query = useItem(id, view);
  const { data, error, isPaused, refetch } = query;
  const copy = useStoredCopy((useUnanswered(query) || isPaused) && id !== undefined && !view.as);
  const fresher = copy && copy.checkedAt > query.dataUpdatedAt ? copy.entries : [];
  const withUnsent = useUnsentEdits();
  const known = fresher.find(({ item }) => item.id === id)?.item ?? data ?? findListed(client, id, view.as);
  return { data: useMemo(() => known && withUnsent(known), [known, withUnsent]), error, isPaused, refetch };
}
