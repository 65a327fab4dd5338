import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { importRoutes, MAX_PHOTO_PAIRS } from '@vitrine/domain/collections/imports';
import { namingRoutes } from '@vitrine/domain/collections/naming';
import { countOf } from '@vitrine/domain/core/wording';
import { announce, announceError, announceSaved } from '@/hooks/feedback';
import { useRefresh } from '@/hooks/use_api';
import { call } from '@/services/api/http';
import { isRefusal } from '@/utils/request_error';
import { changeShots, dropShots, type PairingStore } from './photo_pairing';
import type { Shot } from './shot_placing';

export const batchOf = (shots: readonly Shot[]): Shot[] =>
  shots.filter(({ item }) => item).slice(0, MAX_PHOTO_PAIRS);

function pairsOf(batch: readonly Shot[]): { itemId: string; url: string }[] {
  return batch.map(({ item, url = '' }) => ({ itemId: item?.id ?? '', url }));
}

/** Sending the same pairs again changes nothing. A shot whose row has gone waits for another, and the rest go on. */
async function send(store: PairingStore, batch: Shot[]): Promise<Shot[]> {
  try {
    await call(importRoutes.pairPhotos, {
      params: { id: store.collectionId },
      body: { pairs: pairsOf(batch) },
    });
    return batch;
  } catch (error) {
    const { itemIds = [] } = (isRefusal(error) ? error.body : {}) as { itemIds?: string[] };
    const lostRow = ({ item }: Shot): boolean => itemIds.includes(item?.id ?? '');
    changeShots(store, (shots) =>
      shots.map((shot) => (lostRow(shot) ? { key: shot.key, url: shot.url, settled: true } : shot)),
    );
    const rest = batch.filter((shot) => !lostRow(shot));
    if (rest.length === 0 || rest.length === batch.length) throw error;
    return send(store, rest);
  }
}

export function useConfirmPairs(store: PairingStore): UseMutationResult<void, Error, void> {
  const refreshAll = useRefresh();
  const refresh = (): Promise<unknown> => refreshAll('collections', importRoutes.needsPhoto);

  async function undo(sent: Shot[]): Promise<void> {
    const { kept } = await call(namingRoutes.undo, { body: { photos: pairsOf(sent) } });
    changeShots(store, (shots) => [...sent, ...shots]);
    announce(
      kept > 0
        ? `Undone, except for ${countOf(kept, 'item')} listed or changed since`
        : 'The photos are off again',
    );
    await refresh();
  }

  return useMutation({
    async mutationFn() {
      const batch = batchOf(store.getState().shots);
      const sent = await send(store, batch);
      dropShots(store, sent);
      const lost = batch.length - sent.length;
      announceSaved(
        `${countOf(sent.length, 'photo')} added${lost > 0 ? `. ${countOf(lost, 'row has', 'rows have')} changed or gone.` : ''}`,
        { label: 'Undo', onPress: () => undo(sent).catch(announceError) },
      );
    },
    onError: (error: Error) => announceError(error),
    onSettled: refresh,
  });
}
