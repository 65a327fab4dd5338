import { itemSearchRoutes, type IndexShelf } from '@vitrine/domain/collections/item_search';
import { accountStore } from './account_store';
import { call } from '@/services/api/http';

const FOLDER = 'item_index/';
const CONTENTS_KEY = `${FOLDER}contents`;

interface Contents {
  checkedAt: number;
  /** Each part is stored under its version. */
  versions: string[];
}

export interface ItemIndex {
  /** When the server last confirmed it. */
  checkedAt: number;
  shelves: IndexShelf[];
}

async function readContents(userId: string): Promise<Contents | null> {
  return JSON.parse((await accountStore(userId).getItem(CONTENTS_KEY)) ?? 'null') as Contents | null;
}

/** Null unless the device has all of it: a part of an index would answer "no" wrongly. */
export async function readItemIndex(userId: string): Promise<ItemIndex | null> {
  const contents = await readContents(userId);
  if (!contents) return null;
  const store = accountStore(userId);
  const parts = await Promise.all(contents.versions.map((version) => store.getItem(FOLDER + version)));
  if (!parts.every((part) => part !== null)) return null;
  return {
    checkedAt: contents.checkedAt,
    shelves: parts.flatMap((part) => JSON.parse(part) as IndexShelf[]),
  };
}

/** Downloads the parts that changed. The list of contents is written last, so an interruption keeps the old index. */
export async function updateItemIndex(userId: string, signal: AbortSignal): Promise<void> {
  const store = accountStore(userId);
  const checkedAt = Date.now();
  const storedKeys = (await store.getAllKeys()).filter(
    (key) => key.startsWith(FOLDER) && key !== CONTENTS_KEY,
  );
  const held = (await readContents(userId))?.versions ?? [];
  const versions: string[] = [];
  let cursor: string | undefined;
  do {
    const version = held[versions.length];
    const have = storedKeys.includes(FOLDER + version) ? version : undefined;
    const part = await call(itemSearchRoutes.index, { query: { cursor, have } }, { signal });
    if (part.shelves) await store.setItem(FOLDER + part.version, JSON.stringify(part.shelves));
    versions.push(part.version);
    cursor = part.nextCursor ?? undefined;
  } while (cursor);
  if (signal.aborted) return;
  await store.setItem(CONTENTS_KEY, JSON.stringify({ checkedAt, versions } satisfies Contents));
  const outdated = storedKeys.filter((key) => !versions.includes(key.slice(FOLDER.length)));
  await Promise.all(outdated.map((key) => store.removeItem(key)));
}
