import type { Checklist, EntryLabel } from '@vitrine/domain/checklists/checklists';
import { checklistRoutes } from '@vitrine/domain/checklists/routes';
import { call } from '@/services/api/http';
import { accountStore } from './account_store';

const PREFIX = 'missing/';
/** One piece may go and another come, and leave the counts as they were. */
const TRUSTED_MS = 3_600_000;

/** What a set lacks: by number, and by every entry. */
export interface MissingList {
  numbers: EntryLabel[];
  entries: EntryLabel[];
  counts: string;
  savedAt: number;
}

const countsOf = ({ owned, total, withVariants }: Checklist): string =>
  [owned, total, withVariants.owned, withVariants.total].join();

export async function readMissingList(userId: string, id: string): Promise<MissingList | undefined> {
  const stored = await accountStore(userId).getItem(PREFIX + id);
  return stored ? (JSON.parse(stored) as MissingList) : undefined;
}

export async function fetchMissingList(
  userId: string,
  list: Checklist,
  signal: AbortSignal,
): Promise<MissingList> {
  const read = async (variants: boolean): Promise<EntryLabel[]> =>
    (
      await call(
        checklistRoutes.text,
        { params: { id: list.id }, query: { show: 'missing', variants } },
        { signal },
      )
    ).entries;
  const entries = await read(true);
  const numbers = list.withVariants.total > list.total ? await read(false) : entries;
  const missing = { numbers, entries, counts: countsOf(list), savedAt: Date.now() };
  if (list.tracked && !signal.aborted)
    await accountStore(userId).setItem(PREFIX + list.id, JSON.stringify(missing));
  return missing;
}

/** Brings the device's copies in line with the tracked sets, reading only those that have changed or aged. */
export async function keepMissingLists(
  userId: string,
  tracked: readonly Checklist[],
  signal: AbortSignal,
): Promise<void> {
  const store = accountStore(userId);
  const kept = new Set(tracked.map(({ id }) => PREFIX + id));
  for (const key of await store.getAllKeys())
    if (key.startsWith(PREFIX) && !kept.has(key)) await store.removeItem(key);
  for (const list of tracked) {
    const saved = await readMissingList(userId, list.id);
    if (saved?.counts !== countsOf(list) || Date.now() - saved.savedAt > TRUSTED_MS)
      await fetchMissingList(userId, list, signal);
  }
}
