import type { Checklist, NewEntry } from '@vitrine/domain/checklists/checklists';
import { gameKey, nameKey } from '@vitrine/domain/collections/identity_keys';
import { fold } from '@vitrine/domain/collections/text_search';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { withProgress } from '../progress.ts';
import { findChecklists } from '../repository.ts';
import type { Heading, StoredEntry } from '../tables.ts';
import { listStoredEntries, lockChecklistsOf, saveRevisions } from './repository.ts';
import { digestOf, revise, type Latest, type Revision } from './revising.ts';
import { blankChecklist, headingAfter, refuseTooMany } from './service.ts';

/** A set as a file gives it. One with no entries leaves those that are stored. */
export interface LoadedSet
  extends Pick<Heading, 'name' | 'category'>, Partial<Omit<Heading, 'name' | 'category'>> {
  entries: NewEntry[];
}

/** Few enough that working out their keys does not hold up other requests. */
const ENTRIES_A_BATCH = 4000;

const titleOf = ({ category, name }: Pick<Heading, 'category' | 'name'>): string =>
  `${category} ${fold(name)}`;

function factsClash(stored: Heading, { code, year, game }: LoadedSet): boolean {
  const differ = (a?: string | number | null, b?: string | number | null): boolean =>
    Boolean(a && b && a !== b);
  if (differ(gameKey(stored.game ?? ''), gameKey(game ?? ''))) return true;
  return stored.code && code ? fold(stored.code) !== fold(code) : differ(stored.year, year);
}

/** Two games can each have a "Base". They are told apart by having almost no names in common. */
function namesClash(stored: readonly StoredEntry[], entries: readonly NewEntry[]): boolean {
  const known = new Set(stored.map(({ pieceName }) => pieceName).filter(Boolean));
  const given = new Set(entries.map(({ name }) => nameKey(name)).filter(Boolean));
  return (
    [...given].filter((name) => known.has(name)).length < Math.floor(Math.min(known.size, given.size) / 3)
  );
}

/** A sample of a set, or a plain list of a master set, is kept beside it: in its place it would lose entries. */
function saysMuchLess(stored: readonly StoredEntry[], entries: readonly NewEntry[]): boolean {
  const present = stored.filter(({ until }) => until === null);
  const hasVariants = (list: readonly NewEntry[]): boolean => list.some(({ variant }) => variant);
  return present.length > 2 * entries.length + 4 || (hasVariants(present) && !hasVariants(entries));
}

/** Takes the set's earlier self out of `namesakes`, and revises it. */
async function reviseNamesake(
  ctx: Context,
  namesakes: Latest[],
  set: LoadedSet,
): Promise<[Latest, Revision] | undefined> {
  const entries = set.entries.length > 0 ? set.entries : undefined;
  for (const [at, latest] of namesakes.entries()) {
    if (factsClash(latest.heading, set)) continue;
    const stored =
      entries && digestOf(entries) !== latest.digest ? await listStoredEntries(ctx.db, latest.id) : [];
    if (stored.length > 0 && (namesClash(stored, set.entries) || saysMuchLess(stored, set.entries))) continue;
    namesakes.splice(at, 1);
    const stated = Object.fromEntries(Object.entries(set).filter(([, value]) => value));
    const aliases = [...new Set([...latest.heading.aliases, ...(set.aliases ?? [])])];
    return [latest, revise(latest, stored, headingAfter(latest.heading, { ...stated, aliases }), entries)];
  }
  return undefined;
}

/** Stores a file's sets, or updates those that the maker already has. The operator, null, loads them for everyone. */
export function storeChecklists(
  ctx: Context,
  makerId: string | null,
  sets: readonly LoadedSet[],
): Promise<Checklist[]> {
  return transaction(ctx, async (ctx) => {
    const existing = Map.groupBy(await lockChecklistsOf(ctx.db, makerId), ({ heading }) => titleOf(heading));
    const ids: string[] = [];
    let [batch, size]: [Revision[], number] = [[], 0];
    for (const [at, set] of sets.entries()) {
      const blank = blankChecklist(makerId === null);
      const [before, after] = (await reviseNamesake(ctx, existing.get(titleOf(set)) ?? [], set)) ?? [
        blank,
        revise(blank, [], headingAfter(blank.heading, set), set.entries),
      ];
      ids.push(after.id);
      if (after.digest !== before.digest || after.revision !== before.revision) batch.push(after);
      size += after.added.length + after.changed.length;
      if (batch.length > 0 && (size >= ENTRIES_A_BATCH || at === sets.length - 1)) {
        await saveRevisions(ctx.db, makerId, batch, ctx.clock.now());
        [batch, size] = [[], 0];
      }
    }
    if (makerId) await refuseTooMany(ctx, makerId);
    const scope = { viewerId: makerId };
    return withProgress(ctx, scope, makerId, await findChecklists(ctx.db, scope, ids));
  });
}
