import { useMutation } from '@tanstack/react-query';
import { itemSearchRoutes } from '@vitrine/domain/item_search';
import { useState } from 'react';
import { announceError } from '@/hooks/feedback';
import { call } from '@/services/http';
import type { Browse } from './use_browse';

export interface Selection {
  /** Null while not selecting. It outlasts a change of search, so that picks can be gathered from several. */
  ids: ReadonlySet<string> | null;
  selectingAll: boolean;
  toggle(id: string): void;
  /** Adds all that match, loaded or not. */
  selectAll(): void;
  /** Starts selecting, with nothing selected. */
  selectNone(): void;
  end(): void;
}

export function useSelection({ source, filters }: Browse): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const all = useMutation({
    mutationFn: () =>
      call(itemSearchRoutes.ids, { query: { ...filters, collectionId: source.collectionId } }),
    onSuccess: (matching) => setIds((before) => before && new Set([...before, ...matching.ids])),
    onError: announceError,
  });
  return {
    ids,
    selectingAll: all.isPending,
    toggle: (id) =>
      setIds((before) => {
        const after = new Set(before);
        if (!after.delete(id)) after.add(id);
        return after;
      }),
    selectAll: () => all.mutate(),
    selectNone: () => setIds(new Set()),
    end: () => setIds(null),
  };
}
