import { namingRoutes, type AddedPieces } from '@vitrine/domain/collections/naming';
import { SCAN_LIMITS } from '@vitrine/domain/collections/scans';
import { countOf } from '@vitrine/domain/core/wording';
import { announce, announceError, announceSaved } from '@/hooks/feedback';
import { useRefresh } from '@/hooks/use_api';
import { call } from '@/services/api/http';
import { randomKey } from '@/services/api/ids';
import { isRefusal } from '@/utils/request_error';
import { planRun, requestFor } from './run_plan';
import { changePiece, dropPieces, readPiece, type RunStore, type ScanRun } from './scan_run';

function nextRequest(store: RunStore): ScanRun['unanswered'] {
  const { pieces, condition } = store.getState();
  const settings = { collectionId: store.collectionId, condition };
  const steps = planRun(pieces, settings).slice(0, SCAN_LIMITS.cuts);
  const body = requestFor(steps, settings);
  return body ? { idempotencyKey: randomKey(), body, pieceKeys: steps.map(({ piece }) => piece.key) } : null;
}

/** For pieces whose answers spoke of the collector's items, once those may have changed. */
function askAgainAboutCopies(store: RunStore): void {
  for (const piece of store.getState().pieces) {
    if (piece.chosen?.copies.length) changePiece(store, piece.key, { chosen: undefined });
    if (piece.suggestions?.some(({ copies }) => copies.length > 0)) readPiece(store, piece);
  }
}

/** Gives a function that adds every piece of the run that has a name. */
export function useAddRun(store: RunStore): () => Promise<void> {
  const refreshAreas = useRefresh();
  const refresh = (): void => void refreshAreas('collections', 'imports');

  async function undo(body: AddedPieces, idempotencyKey: string): Promise<void> {
    const { kept } = await call(namingRoutes.undo, { body }, { idempotencyKey });
    announce(kept > 0 ? `Undone, except for ${countOf(kept, 'item')} listed or changed since` : 'Undone');
    refresh();
  }

  return async () => {
    const request = store.getState().unanswered ?? nextRequest(store);
    if (!request) return;
    store.setState({ unanswered: request });
    const { body, idempotencyKey, pieceKeys } = request;
    const added = await call(namingRoutes.add, { body }, { idempotencyKey }).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
      store.setState({ unanswered: null });
      // They were added, and one has been erased since.
      if (error.body.code === 'since_deleted') dropPieces(store, pieceKeys);
      askAgainAboutCopies(store);
      throw error;
    });
    dropPieces(store, pieceKeys);
    store.setState({ unanswered: null });
    refresh();
    const undoKey = randomKey();
    announceSaved(`${countOf(pieceKeys.length, 'piece')} saved`, {
      label: 'Undo',
      onPress: () => undo(added, undoKey).catch(announceError),
    });
  };
}
