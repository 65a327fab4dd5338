import type { PairingSort } from '@vitrine/domain/collections/imports';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSession } from '@/hooks/accounts/use_session';
import { uploadPhoto } from '@/hooks/media/photos';
import { accountStore } from '@/services/storage/account_store';
import { randomKey } from '@/services/api/ids';
import type { LocalPhoto } from '@/types/local_file';
import { messageOf } from '@/utils/request_error';

/** A photo that waits for its item. It has a `url` once it is uploaded. */
export interface Shot {
  key: string;
  url?: string;
  local?: LocalPhoto;
  problem?: string;
}

export interface Pairing {
  shots: Shot[];
  skippedIds: string[];
  sort: PairingSort;
}

export type PairingStore = StoreApi<Pairing> & { restored: Promise<void> };

const stores = new Map<string, PairingStore>();
let uploads = Promise.resolve();

useSession.subscribe(({ user }) => {
  if (!user) stores.clear();
});

/** A collection's unconfirmed batch. It is kept on the device, so that it can be resumed. */
export function pairingStore(collectionId: string): PairingStore {
  const known = stores.get(collectionId);
  if (known) return known;
  const store = createStore<Pairing>()(
    persist((): Pairing => ({ shots: [], skippedIds: [], sort: 'added' }), {
      name: `pairing/${collectionId}`,
      storage: createJSONStorage(() => accountStore(useSession.getState().user?.id ?? '')),
      skipHydration: true,
      // An upload that was cut off keeps its place, or the photos after it would slip onto the wrong items.
      partialize: (pairing) => ({
        ...pairing,
        shots: pairing.shots.map(({ key, url, local }) =>
          url
            ? { key, url }
            : {
                key,
                local: local?.uri.startsWith('file:') ? local : undefined,
                problem: 'This photo was not uploaded.',
              },
        ),
      }),
    }),
  );
  const created = Object.assign(store, { restored: Promise.resolve(store.persist.rehydrate()) });
  stores.set(collectionId, created);
  return created;
}

async function append(store: PairingStore, added: Shot[]): Promise<void> {
  await store.restored;
  store.setState(({ shots }) => ({ shots: [...shots, ...added] }));
}

/** Puts photos that the server already has in line for the next items. Open `NeedsPhoto` next. */
export function pairUploadedPhotos(collectionId: string, urls: readonly string[]): Promise<void> {
  return append(
    pairingStore(collectionId),
    urls.map((url) => ({ key: randomKey(), url })),
  );
}

/** Uploads a shot's photo, or another in its place. */
export function uploadShot(store: PairingStore, key: string, local: LocalPhoto): void {
  const settle = (outcome: Partial<Shot>): void =>
    store.setState(({ shots }) => ({
      shots: shots.map((shot) => (shot.key === key ? { key, local, ...outcome } : shot)),
    }));
  settle({});
  uploads = uploads
    .then(() => uploadPhoto(local))
    .then(
      (url) => settle({ url }),
      (error: unknown) => settle({ problem: messageOf(error) }),
    );
}

export async function addShots(store: PairingStore, photos: readonly LocalPhoto[]): Promise<void> {
  const shots = photos.map((local) => ({ key: randomKey(), local }));
  await append(store, shots);
  for (const { key, local } of shots) uploadShot(store, key, local);
}

export function dropShots(store: PairingStore, keys: readonly string[]): void {
  store.setState(({ shots }) => ({ shots: shots.filter(({ key }) => !keys.includes(key)) }));
}

export function swapWithNext(store: PairingStore, index: number): void {
  store.setState(({ shots }) => ({
    shots: [...shots.slice(0, index), ...shots.slice(index, index + 2).reverse(), ...shots.slice(index + 2)],
  }));
}
