import { itemSearchRoutes } from '@vitrine/domain/collections/item_search';
import { Item } from '@vitrine/domain/collections/items';
import { call } from '@/services/api/http';
import { accountStore } from './account_store';
import { packJson, unpackJson } from './packed_json';

const FOLDER = 'item_index/';
const CONTENTS_KEY = `${FOLDER}contents`;
/** A copy that was made when items had other fields is downloaded again. */
const SHAPE = Object.keys(Item.shape).join();

interface Contents {
  shape: string;
  checkedAt: number;
  /** Each is stored under its version. The last has no end. */
  parts: { version: string; until?: string }[];
}

async function readContents(userId: string): Promise<Contents | null> {
  const contents = JSON.parse(
    (await accountStore(userId).getItem(CONTENTS_KEY)) ?? 'null',
  ) as Contents | null;
  return contents?.shape === SHAPE ? contents : null;
}

export interface ItemCopy<Entry> {
  /** When the server last confirmed it. */
  checkedAt: number;
  entries: Entry[];
}

/** Null unless the device has all of it: a part would answer "no" wrongly. It is read part by part, so that taps get through. */
export async function readItemCopy<Entry>(
  userId: string,
  entryOf: (item: Item) => Entry,
): Promise<ItemCopy<Entry> | null> {
  const contents = await readContents(userId);
  if (!contents) return null;
  const entries: Entry[] = [];
  for (const { version } of contents.parts) {
    const packed = await accountStore(userId).getItem(FOLDER + version);
    if (packed === null) return null;
    entries.push(...((await unpackJson(packed)) as Item[]).map(entryOf));
  }
  return { checkedAt: contents.checkedAt, entries };
}

/** Downloads the parts that changed. The list of contents is written last, so an interruption keeps the old copy. */
export async function updateItemCopy(userId: string, signal: AbortSignal): Promise<void> {
  const store = accountStore(userId);
  const contents: Contents = { shape: SHAPE, checkedAt: Date.now(), parts: [] };
  const storedKeys = (await store.getAllKeys()).filter(
    (key) => key.startsWith(FOLDER) && key !== CONTENTS_KEY,
  );
  const held = (await readContents(userId))?.parts ?? [];
  let cursor: string | undefined;
  do {
    const { version, until } = held.find((part) => !part.until || part.until > (cursor ?? '')) ?? {};
    const have = storedKeys.includes(FOLDER + version) ? version : undefined;
    const part = await call(itemSearchRoutes.copy, { query: { cursor, until, have } }, { signal });
    const packed = part.items && (await packJson(part.items));
    if (signal.aborted) return;
    if (packed) await store.setItem(FOLDER + part.version, packed);
    cursor = part.nextCursor ?? undefined;
    if (part.items?.length !== 0) contents.parts.push({ version: part.version, until: cursor });
  } while (cursor);
  await store.setItem(CONTENTS_KEY, JSON.stringify(contents));
  const current = new Set(contents.parts.map(({ version }) => FOLDER + version));
  await Promise.all(storedKeys.filter((key) => !current.has(key)).map((key) => store.removeItem(key)));
}
