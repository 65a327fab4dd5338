import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { MAX_PAGE_SIZE } from '@vitrine/domain/core/common';
import { importRoutes, MAX_PHOTO_PAIRS } from '@vitrine/domain/collections/imports';
import type { Item } from '@vitrine/domain/collections/items';
import { countOf } from '@vitrine/domain/core/wording';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { announceError, announceSaved } from '@/hooks/feedback';
import { useApiPages, useRefresh, type PagedQuery } from '@/hooks/use_api';
import { call } from '@/services/api/http';
import { dropShots, pairingStore, type Pairing, type PairingStore, type Shot } from './photo_pairing';
import { useMissingPhotoCount } from './use_missing_photo_count';

export interface Pairs extends Pairing {
  store: PairingStore;
  query: PagedQuery<Item>;
  /** The next items that need a photo. The first shot goes with the first, and so on. */
  items: Item[];
  remaining: number | undefined;
  /** The shots that have an item. */
  batch: Shot[];
  save: UseMutationResult<void, Error, void>;
}

export function usePairs(collectionId: string): Pairs {
  const store = pairingStore(collectionId);
  const pairing = useStore(store);
  const refresh = useRefresh();
  const params = { id: collectionId };
  const query = useApiPages(
    importRoutes.needsPhoto,
    { params, query: { sort: pairing.sort, limit: MAX_PAGE_SIZE } },
    { staleTime: 0 },
  );
  const remaining = useMissingPhotoCount(collectionId);
  const skipped = new Set(pairing.skippedIds);
  const items = (query.data ?? []).filter(({ id }) => !skipped.has(id)).slice(0, MAX_PHOTO_PAIRS);
  const batch = pairing.shots.slice(0, items.length);

  const { hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  const needsMore = items.length < MAX_PHOTO_PAIRS && hasNextPage && fetchStatus === 'idle' && !isError;
  useEffect(() => {
    if (needsMore) void fetchNextPage();
  }, [needsMore, fetchNextPage]);

  const save = useMutation({
    async mutationFn() {
      const pairs = items
        .slice(0, batch.length)
        .map(({ id }, index) => ({ itemId: id, url: batch[index]?.url ?? '' }));
      await call(importRoutes.pairPhotos, { params, body: { pairs } });
      dropShots(
        store,
        batch.map(({ key }) => key),
      );
      announceSaved(`${countOf(pairs.length, 'photo')} added`);
    },
    onError: (error: Error) => announceError(error),
    onSettled: () => refresh('collections', importRoutes.needsPhoto),
  });
  return { ...pairing, store, query, items, batch, save, remaining };
}
