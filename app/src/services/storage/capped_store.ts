import type { TextStore } from '@/types/text_store';

export type CappedStore = Omit<TextStore, 'getAllKeys'>;

/** Keeps at most `capacity` characters under `folder`, dropping what was written longest ago. */
export function cappedStore(store: TextStore, folder: string, capacity: number): CappedStore {
  const ledgerKey = `${folder}.sizes`;
  const keyOf = (key: string): string => `${folder}/${key}`;
  let ledger = store
    .getItem(ledgerKey)
    .then((saved) => new Map(JSON.parse(saved ?? '[]') as [string, number][]));

  /** Changes take turns. A failed write only means that less is cached. */
  async function change(apply: (sizes: Map<string, number>) => Promise<void>): Promise<void> {
    ledger = ledger.then(async (sizes) => {
      await apply(sizes).catch(() => undefined);
      await store.setItem(ledgerKey, JSON.stringify([...sizes])).catch(() => undefined);
      return sizes;
    });
    await ledger;
  }

  async function drop(sizes: Map<string, number>, key: string): Promise<void> {
    sizes.delete(key);
    await store.removeItem(keyOf(key));
  }

  return {
    getItem: (key) => store.getItem(keyOf(key)),
    removeItem: (key) => change((sizes) => drop(sizes, key)),
    setItem: (key, value) =>
      change(async (sizes) => {
        if (value.length > capacity / 4) return drop(sizes, key);
        sizes.delete(key);
        let total = [...sizes.values()].reduce((sum, size) => sum + size, value.length);
        for (const [oldest, size] of sizes) {
          if (total <= capacity) break;
          await drop(sizes, oldest);
          total -= size;
        }
        sizes.set(key, value.length);
        // An older value must not pass for this one.
        await store.setItem(keyOf(key), value).catch(() => drop(sizes, key));
      }),
  };
}
