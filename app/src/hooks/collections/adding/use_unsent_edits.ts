import { withChanges } from '@vitrine/domain/collections/fact_merging';
import type { Item } from '@vitrine/domain/collections/items';
import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useCurrency } from '@/hooks/use_server_info';
import { useDrafts } from './drafts';
import { queuedChanges } from './queued_writes';

/** Gives the owner's copy of an item the edits that are saved on this device and not yet sent. */
export function useUnsentEdits(): (item: Item) => Item {
  const currency = useCurrency();
  const edits = useDrafts(useShallow(({ drafts }) => queuedChanges(drafts)));
  return useCallback(
    (stored) =>
      edits.reduce((item, { write, photos }) => {
        if (write?.kind !== 'edit' || write.itemId !== item.id || !item.private) return item;
        const edited = withChanges(item, write.changes, currency);
        if (!write.withPhotos) return edited;
        const { photoUris } = useDrafts.getState();
        return {
          ...edited,
          placeholders: [],
          photoUrls: photos.map(({ id, url }) => photoUris[id] ?? url ?? ''),
        };
      }, stored),
    [edits, currency],
  );
}
