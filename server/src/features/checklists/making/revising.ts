import { hash, randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { NewEntry, StatedEntry } from '@vitrine/domain/checklists/checklists';
import { soughtEntries, type SoughtPiece } from '@vitrine/domain/checklists/sought';
import type { Heading, StoredEntry } from '../tables.ts';

/** A checklist at its latest revision. */
export interface Latest {
  id: string;
  shared: boolean;
  revision: number;
  digest: string;
  heading: Heading;
}

/** The writes that bring a checklist to a new state. */
export interface Revision extends Latest {
  added: StoredEntry[];
  /** Moved or retired. */
  changed: StoredEntry[];
}

function stated({ number = '', name = '', variant = '', language = '', year = null }: NewEntry): StatedEntry {
  return { number, name, variant, language, year };
}

const wording = (entry: NewEntry): string => Object.values(stated(entry)).join('\t');

export const digestOf = (entries: readonly NewEntry[]): string =>
  hash('sha1', entries.map(wording).join('\n'), 'base64url');

const placeOf = ({ pieceNumber, pieceName, pieceVariant }: SoughtPiece): string =>
  `${pieceNumber || pieceName}\t${pieceVariant}`;

/** An entry that has gone stays, for those on earlier revisions, behind the entry that it followed. */
function withRetired(
  next: readonly StoredEntry[],
  stored: readonly StoredEntry[],
  revision: number,
): StoredEntry[] {
  const runs = new Map(next.map((entry) => [entry.id, [entry]]));
  const leading: StoredEntry[] = [];
  let run = leading;
  for (const entry of stored) {
    const own = runs.get(entry.id);
    if (own) run = own;
    else run.push({ ...entry, until: entry.until ?? revision });
  }
  return [leading, ...runs.values()].flat().map((entry, position) => ({ ...entry, position }));
}

/** `stored` has the retired entries too. Entries that say the same keep their ids. */
function compareEntries(
  { id: checklistId, shared, revision }: Latest,
  stored: readonly StoredEntry[],
  entries: readonly NewEntry[],
): Pick<Revision, 'added' | 'changed'> {
  const unclaimed = Map.groupBy(stored.filter(({ until }) => until === null).reverse(), wording);
  const pieces = soughtEntries(entries);
  const next = entries.map((entry, position): StoredEntry => {
    const before = unclaimed.size > 0 ? unclaimed.get(wording(entry))?.pop() : undefined;
    const { id, since } = before ?? { id: randomUUID(), since: 0 };
    return {
      id,
      checklistId,
      since,
      until: null,
      position,
      ...stated(entry),
      ...(pieces[position] as SoughtPiece),
    };
  });
  const all = stored.length > 0 ? withRetired(next, stored, revision + 1) : next;
  const before = new Map(stored.map((entry) => [entry.id, entry]));
  const added = all.filter(({ id }) => !before.has(id));
  const changed = all.filter(
    (entry) => before.has(entry.id) && !isDeepStrictEqual(before.get(entry.id), entry),
  );
  const vacated = new Set(all.filter(({ until }) => until !== null).map(placeOf));
  // A correction waits with the entry that it replaces, and nothing reaches trackers while the list is not shared.
  for (const entry of added) if (!shared || vacated.has(placeOf(entry))) entry.since = revision + 1;
  return { added, changed };
}

/** A new checklist starts from revision 0. Without `entries`, they stay as they are. */
export function revise(
  latest: Latest,
  stored: readonly StoredEntry[],
  heading: Heading,
  entries?: readonly NewEntry[],
): Revision {
  const digest = entries ? digestOf(entries) : latest.digest;
  const { added, changed } =
    entries && digest !== latest.digest
      ? compareEntries(latest, stored, entries)
      : { added: [], changed: [] };
  const needsConsent =
    latest.revision === 0 ||
    !isDeepStrictEqual(heading, latest.heading) ||
    added.some(({ since }) => since > 0) ||
    changed.some(({ until }) => until === latest.revision + 1);
  return { ...latest, heading, digest, revision: latest.revision + Number(needsConsent), added, changed };
}
