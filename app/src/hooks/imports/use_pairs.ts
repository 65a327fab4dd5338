import { MAX_PAGE_SIZE } from '@vitrine/domain/core/common';
import { importRoutes, MAX_PHOTO_PAIRS } from '@vitrine/domain/collections/imports';
import type { Item } from '@vitrine/domain/collections/items';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useApiPages, type PagedQuery } from '@/hooks/use_api';
import { advanceShots, changeShots, pairingStore, type Pairing, type PairingStore } from './photo_pairing';
import { freeRows, groupToSettle, withGroupSettled } from './shot_placing';
import { useMissingPhotoCount } from './use_missing_photo_count';

export interface Pairs extends Pairing {
  store: PairingStore;
  query: PagedQuery<Item>;
  /** The next items that have neither a photo nor a shot. */
  next: Item[];
  remaining: number | undefined;
}

export function usePairs(collectionId: string): Pairs {
  const store = pairingStore(collectionId);
  const pairing = useStore(store);
  const query = useApiPages(
    importRoutes.needsPhoto,
    { params: { id: collectionId }, query: { sort: pairing.sort, limit: MAX_PAGE_SIZE } },
    { staleTime: 0 },
  );
  const remaining = useMissingPhotoCount(collectionId);
  const skipped = new Set(pairing.skippedIds);
  const next = freeRows(query.data ?? [], pairing.shots).filter(({ id }) => !skipped.has(id));

  const { hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  const needsMore = next.length < MAX_PHOTO_PAIRS && hasNextPage && fetchStatus === 'idle' && !isError;
  useEffect(() => {
    if (needsMore) void fetchNextPage();
  }, [needsMore, fetchNextPage]);

  useEffect(() => void advanceShots(store), [store]);

  const canSettle =
    query.data && fetchStatus === 'idle' && !needsMore && groupToSettle(pairing.shots).length > 0;
  useEffect(() => {
    if (canSettle) changeShots(store, (shots) => withGroupSettled(shots, next));
  }, [canSettle, store, next]);

  return { ...pairing, store, query, next, remaining };
}
