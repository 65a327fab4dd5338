import { CHECKLIST_LIMITS, type NewEntry } from '@vitrine/domain/checklists/checklists';
import { LIST_FILE_LIMITS } from '@vitrine/domain/checklists/files';
import { ITEM_LIMITS } from '@vitrine/domain/collections/items';
import { formatCount } from '@vitrine/domain/core/wording';
import type { LoadedSet } from '#features/checklists/public.ts';
import { tooLarge } from '#platform/http/errors.ts';
import { shorten } from '../reading/cells.ts';
import { folded, keyOf } from '../vocabulary/words.ts';

export type SetHeading = Omit<LoadedSet, 'entries'>;

const CODE_LENGTH = 40;

function fitted(text: string | null | undefined, max: number = ITEM_LIMITS.detail): string | undefined {
  return text
    ? shorten(
        text
          .replace(/[\s\0]+/g, ' ')
          .trim()
          .toWellFormed(),
        max,
      ) || undefined
    : undefined;
}

function refusePast(limit: number, count: number, what: string, holder = 'The file'): void {
  if (count > limit)
    throw tooLarge(`${holder} has more than ${formatCount(limit)} ${what}. Split it, and add each part.`);
}

/** Collects a file's sets within the limits, each entry once. */
export class FoundSets {
  readonly #sets = new Map<string, { set: LoadedSet; seen: Set<string> }>();
  #entries = 0;

  add(heading: SetHeading, given?: NewEntry): void {
    const { set, seen } = this.#open(heading);
    const [number, name, variant, language] = [
      given?.number,
      given?.name,
      given?.variant,
      given?.language,
    ].map((text) => fitted(text));
    const key = [number, name, variant, language, given?.year].join('\n');
    if (!(number ?? name) || seen.has(key)) return;
    seen.add(key);
    set.entries.push({ number, name, variant, language, year: given?.year });
    refusePast(LIST_FILE_LIMITS.entries, ++this.#entries, 'entries');
    refusePast(CHECKLIST_LIMITS.entries, seen.size, 'entries', 'One set');
  }

  /** A year that all of a set's entries share is the set's. */
  list(): LoadedSet[] {
    return [...this.#sets.values()].map(({ set }) => {
      const years = [...new Set(set.entries.flatMap(({ year }) => year ?? []))];
      if (years.length === 1) for (const entry of set.entries) entry.year = undefined;
      return years.length > 0 ? { ...set, year: Math.min(...years) } : set;
    });
  }

  #open(heading: SetHeading): { set: LoadedSet; seen: Set<string> } {
    const { name, code, game, category, aliases = [] } = heading;
    const key = folded(`${name}\n${keyOf(code ?? '')}\n${game}\n${category}`);
    let found = this.#sets.get(key);
    if (!found) {
      const texts = {
        name: fitted(name) ?? 'Unnamed set',
        code: fitted(code, CODE_LENGTH),
        game: fitted(game),
        aliases: [...new Set(aliases.flatMap((alias) => fitted(alias) ?? []))],
      };
      found = { set: { ...heading, ...texts, entries: [] }, seen: new Set() };
      refusePast(LIST_FILE_LIMITS.sets, this.#sets.set(key, found).size, 'sets');
    }
    return found;
  }
}
