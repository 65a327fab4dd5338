import type { PairingSort } from '@vitrine/domain/collections/imports';
import { uploadPhoto } from '@/hooks/media/photos';
import { identifyInTurn } from '@/hooks/scans/identify';
import { resumableStores, type ResumableStore } from '@/hooks/scans/resumable_store';
import { randomKey } from '@/services/api/ids';
import type { LocalPhoto } from '@/types/local_file';
import { messageOf } from '@/utils/request_error';
import { movedTo, paired, withReading, type PairedItem, type Shot } from './shot_placing';

export interface Pairing {
  shots: Shot[];
  skippedIds: string[];
  sort: PairingSort;
}

export type PairingStore = ResumableStore<Pairing>;

/** A browser's address for a file ends with its page. */
function resumable({ local, ...shot }: Shot): Shot {
  if (shot.url) return shot;
  return {
    ...shot,
    local: local?.uri.startsWith('file:') ? local : undefined,
    problem: 'This photo was not uploaded.',
  };
}

export const pairingStore = resumableStores<Pairing>(
  'pairing',
  { shots: [], skippedIds: [], sort: 'added' },
  (pairing) => ({ ...pairing, shots: pairing.shots.map(resumable) }),
);

export function changeShots(store: PairingStore, change: (shots: Shot[]) => Shot[]): void {
  store.setState(({ shots }) => ({ shots: change(shots) }));
}

function changeShot(store: PairingStore, key: string, change: (shot: Shot, shots: Shot[]) => Shot): void {
  changeShots(store, (shots) => shots.map((shot) => (shot.key === key ? change(shot, shots) : shot)));
}

const underWay = new Set<string>();
let uploads: Promise<unknown> = Promise.resolve();

async function uploadAndRead(
  store: PairingStore,
  { key, local, settled, read, url: known }: Shot,
): Promise<void> {
  const uploading = known ?? (local && uploads.then(() => uploadPhoto(local)));
  if (uploading instanceof Promise) uploads = uploading.catch(() => undefined);
  const uploaded = await uploading;
  changeShot(store, key, (shot) => ({ ...shot, url: uploaded }));
  if (!uploaded || settled || read) return;
  const { url, suggestions } = await identifyInTurn(uploaded);
  changeShot(store, key, (shot, shots) =>
    withReading(shots, { ...shot, url }, suggestions, store.collectionId),
  );
}

/** Uploads and reads whatever still needs it. */
export async function advanceShots(store: PairingStore): Promise<void> {
  await store.restored;
  for (const shot of store.getState().shots) {
    if (shot.problem || underWay.has(shot.key) || (shot.url && (shot.settled || shot.read))) continue;
    underWay.add(shot.key);
    void uploadAndRead(store, shot)
      .catch((error: unknown) =>
        changeShot(store, shot.key, (failed) => ({ ...failed, problem: messageOf(error) })),
      )
      .finally(() => underWay.delete(shot.key));
  }
}

/** For photos that are to find their own rows: files of the device, or cuts that the server has already. */
export async function addShots(store: PairingStore, photos: readonly (LocalPhoto | string)[]): Promise<void> {
  await store.restored;
  const group = randomKey();
  const added = photos.map((photo) => ({
    key: randomKey(),
    group,
    ...(typeof photo === 'string' ? { url: photo } : { local: photo }),
  }));
  changeShots(store, (shots) => [...shots, ...added]);
  await advanceShots(store);
}

/** A photo taken for this row, in place of any that it has. */
export function shootRow(store: PairingStore, item: PairedItem, local: LocalPhoto): Promise<void> {
  const taken = { key: randomKey(), local, item: paired(item), settled: true };
  const isOfRow = (shot: Shot): boolean => shot.item?.id === item.id;
  changeShots(store, (shots) =>
    shots.some(isOfRow) ? shots.map((shot) => (isOfRow(shot) ? taken : shot)) : [...shots, taken],
  );
  return advanceShots(store);
}

export function retryShot(store: PairingStore, key: string, local: LocalPhoto | undefined): Promise<void> {
  changeShot(store, key, (shot) => ({ ...shot, local, problem: undefined }));
  return advanceShots(store);
}

export function moveShot(store: PairingStore, key: string, row: PairedItem | undefined): void {
  changeShots(store, (shots) => movedTo(shots, key, row));
}

export function dropShots(store: PairingStore, dropped: readonly Shot[]): void {
  changeShots(store, (shots) => shots.filter((shot) => !dropped.some(({ key }) => key === shot.key)));
}
