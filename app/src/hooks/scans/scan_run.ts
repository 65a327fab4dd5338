import type { Condition } from '@vitrine/domain/collections/conditions';
import type { ScannedPieces } from '@vitrine/domain/collections/naming';
import { randomKey } from '@/services/api/ids';
import { messageOf } from '@/utils/request_error';
import { identifyInTurn } from './identify';
import { resumableStores, type ResumableStore } from './resumable_store';
import type { RunPiece } from './run_plan';

export interface ScanRun {
  pieces: RunPiece[];
  condition: Condition | null;
  /** A request whose reply has not come. It is sent again as it was, so that it cannot count twice. */
  unanswered: { idempotencyKey: string; body: ScannedPieces; pieceKeys: string[] } | null;
}

export type RunStore = ResumableStore<ScanRun>;

export const runStore = resumableStores<ScanRun>(
  'scan_run',
  { pieces: [], condition: null, unanswered: null },
  (run) =>
    // A condition is chosen for one sitting, and never assumed for the next.
    run.pieces.length > 0 ? run : { ...run, condition: null },
);

export function changePiece(store: RunStore, key: string, changes: Partial<RunPiece>): void {
  store.setState(({ pieces }) => ({
    pieces: pieces.map((piece) => (piece.key === key ? { ...piece, ...changes } : piece)),
  }));
}

export function dropPieces(store: RunStore, keys: readonly string[]): void {
  store.setState(({ pieces }) => ({ pieces: pieces.filter(({ key }) => !keys.includes(key)) }));
}

const underWay = new Set<string>();

export function readPiece(store: RunStore, { key, url }: RunPiece): void {
  if (underWay.has(key)) return;
  underWay.add(key);
  changePiece(store, key, { problem: undefined, suggestions: undefined });
  void identifyInTurn(url)
    .catch((error: unknown) => ({ problem: messageOf(error) }))
    .then((outcome) => {
      underWay.delete(key);
      changePiece(store, key, outcome);
    });
}

export async function readUnread(store: RunStore): Promise<void> {
  await store.restored;
  for (const piece of store.getState().pieces) if (!piece.suggestions) readPiece(store, piece);
}

/** `cells` are the cuts' pockets on their page, which follows every page that is stored or waiting. */
export async function addPage(
  store: RunStore,
  urls: readonly string[],
  binder: { cells?: number[]; pocketCount: number; pocketsPerPage: number },
): Promise<void> {
  await store.restored;
  const { pieces } = store.getState();
  const used = Math.max(binder.pocketCount, ...pieces.map(({ pocket }) => pocket + 1));
  const first = Math.ceil(used / binder.pocketsPerPage) * binder.pocketsPerPage;
  const added = urls.map((url, at) => ({
    key: randomKey(),
    url,
    pocket: binder.cells ? first + (binder.cells[at] ?? at) : used + at,
  }));
  store.setState({ pieces: [...pieces, ...added] });
  await readUnread(store);
}
