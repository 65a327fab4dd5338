import {
  CHECKLIST_LIMITS,
  type Checklist,
  type ChecklistChanges,
  type NewChecklist,
  type NewEntry,
} from '@vitrine/domain/checklists/checklists';
import { parseRange } from '@vitrine/domain/checklists/ranges';
import { countOf } from '@vitrine/domain/core/wording';
import type { Context } from '#platform/context.ts';
import { conflict, forbidden, invalidField } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import { entriesOf } from '../entry_repository.ts';
import { getChecklist, requireChecklist } from '../service.ts';
import type { Heading } from '../tables.ts';
import { spellChecklist, trackChecklists, untrackChecklist } from '../tracking/service.ts';
import {
  countMadeBy,
  listStoredEntries,
  lockChecklistsOf,
  saveRevisions,
  withdrawChecklists,
} from './repository.ts';
import { revise, type Latest } from './revising.ts';

export function blankChecklist(shared: boolean): Latest {
  const heading: Heading = {
    name: '',
    category: 'other',
    game: null,
    code: null,
    year: null,
    printedTotal: null,
    aliases: [],
  };
  return { id: newId(), shared, revision: 0, digest: '', heading };
}

/** What is not stated stays, and an empty text clears. */
export function headingAfter(heading: Heading, stated: Partial<Heading>): Heading {
  const facts = Object.entries(heading).map(([fact, before]) => {
    const after = stated[fact as keyof Heading];
    return [fact, after === undefined ? before : after || null];
  });
  return Object.fromEntries(facts) as Heading;
}

export async function refuseTooMany(ctx: Context, makerId: string): Promise<void> {
  if ((await countMadeBy(ctx.db, makerId)) > CHECKLIST_LIMITS.made)
    throw conflict(
      'too_many',
      `You can keep ${countOf(CHECKLIST_LIMITS.made, 'checklist')}. Delete some first.`,
    );
}

function entriesIn({ entries, range }: ChecklistChanges): NewEntry[] | undefined {
  if (range === undefined) return entries;
  const parsed = parseRange(range);
  if ('problem' in parsed) throw invalidField('range', parsed.problem);
  return parsed.numbers.map((number) => ({ number }));
}

export async function createChecklist(
  ctx: Context,
  makerId: string,
  input: NewChecklist,
): Promise<Checklist> {
  const blank = blankChecklist(input.shared ?? false);
  const first = revise(blank, [], headingAfter(blank.heading, input), entriesIn(input));
  await saveRevisions(ctx.db, makerId, [first], ctx.clock.now());
  await refuseTooMany(ctx, makerId);
  await trackChecklists(ctx, makerId, [blank.id]);
  return getChecklist(ctx, makerId, blank.id);
}

async function lockOwnChecklist(ctx: Context, makerId: string, id: string): Promise<Latest> {
  await requireChecklist(ctx, makerId, id);
  const [latest] = await lockChecklistsOf(ctx.db, makerId, id);
  if (!latest)
    throw forbidden('not_owner', 'Only its maker can change this checklist. Make a copy to correct it.');
  return latest;
}

export async function editChecklist(
  ctx: Context,
  makerId: string,
  id: string,
  changes: ChecklistChanges,
): Promise<Checklist> {
  const latest = await lockOwnChecklist(ctx, makerId, id);
  const entries = entriesIn(changes);
  const next = revise(
    { ...latest, shared: changes.shared ?? latest.shared },
    entries ? await listStoredEntries(ctx.db, id) : [],
    headingAfter(latest.heading, changes),
    entries,
  );
  await saveRevisions(ctx.db, makerId, [next], ctx.clock.now());
  return getChecklist(ctx, makerId, id);
}

export async function deleteChecklist(ctx: Context, makerId: string, id: string): Promise<void> {
  await lockOwnChecklist(ctx, makerId, id);
  await withdrawChecklists(ctx.db, [id]);
}

/** Those of `ids` that are still the maker's or, without `ids`, all of theirs. */
export async function deleteChecklistsOf(
  ctx: Context,
  makerId: string,
  ids?: readonly string[],
): Promise<void> {
  const made = (await lockChecklistsOf(ctx.db, makerId)).map(({ id }) => id);
  await withdrawChecklists(ctx.db, ids ? made.filter((id) => ids.includes(id)) : made);
}

export async function copyChecklist(ctx: Context, userId: string, id: string): Promise<Checklist> {
  const original = await requireChecklist(ctx, userId, id);
  const entries = await entriesOf(ctx.db, userId, [id]);
  await untrackChecklist(ctx, userId, id);
  const copy = await createChecklist(ctx, userId, { ...original, shared: false, entries });
  return spellChecklist(ctx, userId, copy.id, original.spellings);
}
