import { isComplete, type Checklist } from '@vitrine/domain/checklists/checklists';
import { LRUCache } from 'lru-cache';
import type { Scope } from '#features/collections/public.ts';
import type { Context } from '#platform/context.ts';
import { defineResource } from '#platform/resources.ts';
import {
  countOwned,
  findSetsOfItems,
  listSetKeysIn,
  readStamps,
  type Counted,
  type Owned,
  type Stamps,
} from './progress_repository.ts';
import { findChecklists, listTracked, type ChecklistRow } from './repository.ts';
import { checklistView } from './views.ts';

const answers = defineResource(() => new LRUCache<string, Owned>({ max: 50_000 }));

/** All that a count depends on, so that an answer is never stale and never another viewer's. */
function basisOf(
  { id, revision, digest, entryCount, setKeys }: Omit<Counted, keyof Owned>,
  stamps: Stamps,
): string {
  return `${id} ${revision} ${digest} ${entryCount} ${setKeys.map((key) => stamps[key]).join()}`;
}

/** Counts the owner's items that the viewer may see. Only sets whose pieces have changed are counted again. */
export async function withProgress(
  ctx: Context,
  scope: Scope,
  ownerId: string | null,
  lists: readonly ChecklistRow[],
): Promise<Checklist[]> {
  if (!ownerId || lists.length === 0) return lists.map((list) => checklistView(ctx, list));
  const stamps = await readStamps(ctx.db, scope, ownerId);
  const owned = new Map(lists.map((list) => [list.id, answers(ctx).get(basisOf(list, stamps))]));
  const unknown = lists.filter(({ id, setKeys }) => !owned.get(id) && setKeys.some((key) => key in stamps));
  if (unknown.length > 0) {
    const fresh = await countOwned(
      ctx.db,
      scope,
      ownerId,
      unknown.map(({ id }) => id),
    );
    for (const { numbers, entries, ...list } of fresh.counts) {
      owned.set(list.id, { numbers, entries });
      answers(ctx).set(basisOf(list, fresh.stamps), { numbers, entries });
    }
  }
  return lists.map((list) => checklistView(ctx, list, owned.get(list.id)));
}

/** Finished sets follow those that are still being worked on. */
function nearestToDone(a: Checklist, b: Checklist): number {
  const rank = (list: Checklist): number => (isComplete(list) ? -1 : list.owned / (list.total || 1));
  return rank(b) - rank(a) || a.name.localeCompare(b.name);
}

export async function trackedSets(ctx: Context, scope: Scope, ownerId: string): Promise<Checklist[]> {
  const lists = await listTracked(ctx.db, { viewerId: scope.viewerId, collectorId: ownerId });
  return (await withProgress(ctx, scope, ownerId, lists)).sort(nearestToDone);
}

/** The tracked sets of which the viewer may see a piece. With a collection that they may see, only the sets in it. */
export async function setsShownBy(
  ctx: Context,
  scope: Scope,
  ownerId: string,
  collectionId?: string,
): Promise<Checklist[]> {
  const tracked = await listTracked(ctx.db, { viewerId: scope.viewerId, collectorId: ownerId });
  const present = collectionId && tracked.length > 0 && new Set(await listSetKeysIn(ctx.db, collectionId));
  const lists = tracked.filter(({ setKeys }) => !present || setKeys.some((key) => present.has(key)));
  return (await withProgress(ctx, scope, ownerId, lists))
    .filter(({ owned }) => owned > 0)
    .sort(nearestToDone);
}

/** By item id: a set that its owner tracks it in, with as much of their progress as the viewer may see. */
export async function setsOfItems(
  ctx: Context,
  scope: Scope,
  itemIds: readonly string[],
): Promise<Map<string, Checklist>> {
  const sets = new Map<string, Checklist>();
  if (itemIds.length === 0) return sets;
  const homes = await findSetsOfItems(ctx.db, scope, itemIds);
  const byOwner = [...Map.groupBy(homes, (home) => home.ownerId)];
  await Promise.all(
    byOwner.map(async ([ownerId, theirs]) => {
      const ids = theirs.map(({ checklistId }) => checklistId);
      const lists = await findChecklists(ctx.db, { viewerId: scope.viewerId, collectorId: ownerId }, ids);
      for (const list of await withProgress(ctx, scope, ownerId, lists))
        for (const { itemId, checklistId } of theirs) if (checklistId === list.id) sets.set(itemId, list);
    }),
  );
  return sets;
}
