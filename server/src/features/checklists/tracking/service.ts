import {
  CHECKLIST_LIMITS,
  type Checklist,
  type ChecklistUpdate,
} from '@vitrine/domain/checklists/checklists';
import { setKey } from '@vitrine/domain/collections/identity_keys';
import { CATEGORY_LABELS } from '@vitrine/domain/core/categories';
import { countOf } from '@vitrine/domain/core/wording';
import type { Context } from '#platform/context.ts';
import { conflict, found, notFound } from '#platform/http/errors.ts';
import { runHook } from '#platform/hooks.ts';
import { setsNamed } from '../hooks.ts';
import { dropUnused } from '../making/repository.ts';
import { findChecklists } from '../repository.ts';
import { getChecklist, requireChecklist } from '../service.ts';
import type { Heading } from '../tables.ts';
import * as trackers from './repository.ts';

export async function trackChecklists(ctx: Context, userId: string, ids: readonly string[]): Promise<void> {
  await trackers.lockChecklists(ctx.db, ids);
  const lists = await findChecklists(ctx.db, { viewerId: userId }, ids);
  if (lists.length < new Set(ids).size) throw notFound('checklist');
  if ((await trackers.insertTrackers(ctx.db, userId, ids)) > CHECKLIST_LIMITS.tracked)
    throw conflict(
      'too_many',
      `You can track ${countOf(CHECKLIST_LIMITS.tracked, 'set')}. Stop tracking some first.`,
    );
  await runHook(ctx, setsNamed, { userId, ids });
}

export async function untrackChecklist(ctx: Context, userId: string, checklistId: string): Promise<void> {
  await dropUnused(ctx.db, await trackers.deleteTrackers(ctx.db, { userId, checklistId }));
}

export async function untrackAll(ctx: Context, userId: string): Promise<void> {
  await dropUnused(ctx.db, await trackers.deleteTrackers(ctx.db, { userId }));
}

export async function spellChecklist(
  ctx: Context,
  userId: string,
  id: string,
  spellings: string[],
): Promise<Checklist> {
  await trackChecklists(ctx, userId, [id]);
  const setKeys = spellings.map((spelling) => setKey(spelling)).filter(Boolean);
  await trackers.updateTracker(ctx.db, userId, id, { spellings: [...new Set(spellings)], setKeys });
  await runHook(ctx, setsNamed, { userId, ids: [id] });
  return getChecklist(ctx, userId, id);
}

function inWords({ name, category, game, code, year, aliases, printedTotal }: Heading): Map<string, string> {
  const facts = {
    Name: name,
    Kind: CATEGORY_LABELS[category],
    Game: game,
    Code: code,
    Year: year,
    'Other names': aliases.join(', '),
    'Printed total': printedTotal,
  };
  return new Map(Object.entries(facts).map(([label, value]) => [label, String(value ?? '')]));
}

export async function describeUpdate(ctx: Context, userId: string, id: string): Promise<ChecklistUpdate> {
  const list = await requireChecklist(ctx, userId, id);
  const next = inWords(found(await trackers.findHeading(ctx.db, id, list.latest), 'checklist'));
  const facts = [...inWords(list)].map(([label, before]) => ({
    label,
    before,
    after: next.get(label) ?? '',
  }));
  return {
    revision: list.latest,
    facts: facts.filter(({ before, after }) => before !== after),
    removed: await trackers.listEntriesOnlyIn(ctx.db, id, list.revision, list.latest),
    added: await trackers.listEntriesOnlyIn(ctx.db, id, list.latest, list.revision),
  };
}

/** The yes is to the revision that they were shown. */
export async function acceptUpdate(
  ctx: Context,
  userId: string,
  id: string,
  revision: number,
): Promise<Checklist> {
  await trackers.lockChecklists(ctx.db, [id]);
  if ((await requireChecklist(ctx, userId, id)).latest !== revision)
    throw conflict('changed_again', 'This checklist has changed again. Look over the changes once more.');
  await trackers.updateTracker(ctx.db, userId, id, { revision });
  await dropUnused(ctx.db, [id]);
  return getChecklist(ctx, userId, id);
}
