import { useMutation } from '@tanstack/react-query';
import { bulkRoutes } from '@vitrine/domain/collections/bulk';
import { itemSearchRoutes } from '@vitrine/domain/collections/item_search';
import { announceError } from '@/hooks/feedback';
import { call } from '@/services/api/http';
import { usePicks, type Picks } from '../arranging/use_picks';
import type { Browse } from './use_browse';

/** Up to this many are picked by id, so that the results of several searches can be gathered. */
const GATHERED_BY_ID = 1000;

export interface Selection extends Picks {
  selectingAll: boolean;
  /** Adds all that match, loaded or not. */
  selectAll(): void;
}

export function useSelection({ source, filters }: Browse): Selection {
  const matching = { ...filters, collectionId: source.collectionId };
  const { add, addAll, ...picks } = usePicks(matching);
  const all = useMutation({
    async mutationFn() {
      const { items } = await call(bulkRoutes.summarise, { body: { matching } });
      if (items > GATHERED_BY_ID) addAll(items);
      else add((await call(itemSearchRoutes.ids, { query: matching })).ids);
    },
    onError: announceError,
  });
  return { ...picks, selectingAll: all.isPending, selectAll: () => all.mutate() };
}
