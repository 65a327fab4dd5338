import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSession } from '@/hooks/accounts/use_session';
import { accountStore } from '@/services/storage/account_store';

export type ResumableStore<State> = StoreApi<State> & { collectionId: string; restored: Promise<void> };

/** Gives each collection a store of unconfirmed work. It is kept on the device, so that the work can be resumed. */
export function resumableStores<State>(
  name: string,
  initial: State,
  toKeep = (state: State): State => state,
): (collectionId: string) => ResumableStore<State> {
  const stores = new Map<string, ResumableStore<State>>();
  useSession.subscribe(({ user }) => {
    if (!user) stores.clear();
  });
  return (collectionId) => {
    const known = stores.get(collectionId);
    if (known) return known;
    const store = createStore<State>()(
      persist(() => initial, {
        name: `${name}/${collectionId}`,
        storage: createJSONStorage(() => accountStore(useSession.getState().user?.id ?? '')),
        skipHydration: true,
        partialize: toKeep,
      }),
    );
    const created = Object.assign(store, {
      collectionId,
      restored: Promise.resolve(store.persist.rehydrate()),
    });
    stores.set(collectionId, created);
    return created;
  };
}
