import { collectionRoutes } from '@vitrine/domain/collections/collections';
import { cellsOnPage } from '@vitrine/domain/collections/page_cells';
import { scaleQuad } from '@vitrine/domain/collections/quads';
import type { Scan } from '@vitrine/domain/collections/scans';
import { addShots, pairingStore } from '@/hooks/imports/photo_pairing';
import { useNavigate } from '@/hooks/use_navigate';
import { call } from '@/services/api/http';
import { addPage, runStore } from './scan_run';

/** Passes a page's cuts on, and after the last page takes the scanner off the stack. */
export function useHandOverCuts(
  target: 'add' | 'needs_photo' = 'add',
): (collectionId: string, page: Scan, isLast: boolean) => Promise<void> {
  const navigation = useNavigate();
  return async (collectionId, page, isLast) => {
    const urls = page.cuts.map(({ url }) => url);
    if (target === 'needs_photo') await addShots(pairingStore(collectionId), urls);
    else {
      const binder = await call(collectionRoutes.get, { params: { id: collectionId }, query: {} });
      const quads = page.cuts.map(({ corners }) => scaleQuad(corners, page.width, page.height));
      await addPage(runStore(collectionId), urls, {
        ...binder,
        cells: cellsOnPage(quads, page, binder.pocketsPerPage),
      });
    }
    if (isLast) navigation.popTo(target === 'needs_photo' ? 'NeedsPhoto' : 'CheckPieces', { collectionId });
  };
}
