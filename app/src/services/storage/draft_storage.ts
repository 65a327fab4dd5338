import type { Draft } from '@/types/draft';
import { accountStore } from './account_store';

/** Raise it with any change to `Draft` that older records do not satisfy, and convert them in `load`. */
const FORMAT_VERSION = 1;
const PREFIX = 'drafts/';

export interface DraftStorage {
  load(): Promise<Draft[]>;
  has(id: string): Promise<boolean>;
  save(draft: Draft): Promise<void>;
  remove(id: string): Promise<void>;
}

/** A record of another version, or a damaged one, stays where it is and does not stop the rest. */
function readRecord(record: string | null): Draft[] {
  try {
    const { version, draft } = JSON.parse(record ?? '') as { version: number; draft: Draft };
    return version === FORMAT_VERSION ? [draft] : [];
  } catch {
    return [];
  }
}

/** One record a draft, so that a keystroke rewrites only its own. The store runs calls in the order made. */
export function draftStorage(userId: string): DraftStorage {
  const store = accountStore(userId);
  return {
    async load() {
      const keys = (await store.getAllKeys()).filter((key) => key.startsWith(PREFIX));
      const records = await Promise.all(keys.map((key) => store.getItem(key)));
      return records.flatMap(readRecord).sort((a, b) => a.order - b.order);
    },
    has: async (id) => (await store.getItem(PREFIX + id)) !== null,
    save: (draft) => store.setItem(PREFIX + draft.id, JSON.stringify({ version: FORMAT_VERSION, draft })),
    remove: (id) => store.removeItem(PREFIX + id),
  };
}
