import type { Checklist, Entry, SetSummary, StatedEntry } from '@vitrine/domain/checklists/checklists';
import type { ChecklistQuery, EntryQuery, ShowQuery } from '@vitrine/domain/checklists/routes';
import { factsOfEntry } from '@vitrine/domain/checklists/sought';
import { BLANK_FACTS } from '@vitrine/domain/collections/item_facts';
import type { Item } from '@vitrine/domain/collections/items';
import { Id, type Page } from '@vitrine/domain/core/common';
import { z } from 'zod';
import { getItem, insertItems, requireOwnCollection } from '#features/collections/public.ts';
import { requireVisiblePerson } from '#features/people/public.ts';
import type { Context } from '#platform/context.ts';
import { found } from '#platform/http/errors.ts';
import { pageByKey } from '#platform/http/paging.ts';
import { newId } from '#platform/ids.ts';
import * as entries from './entry_repository.ts';
import { withProgress } from './progress.ts';
import { findChecklists, searchChecklists, type ChecklistRow } from './repository.ts';
import { entryView } from './views.ts';

/** The access check of every read of one checklist, and of a collector's progress in it. */
export async function requireChecklist(
  ctx: Context,
  viewerId: string | null,
  id: string,
  collectorId?: string,
): Promise<ChecklistRow> {
  if (collectorId) await requireVisiblePerson(ctx, viewerId, collectorId);
  return found((await findChecklists(ctx.db, { viewerId, collectorId }, [id]))[0], 'checklist');
}

export async function getChecklist(
  ctx: Context,
  viewerId: string | null,
  id: string,
  collectorId?: string,
): Promise<Checklist> {
  const list = await requireChecklist(ctx, viewerId, id, collectorId);
  return found((await withProgress(ctx, { viewerId }, collectorId ?? viewerId, [list]))[0], 'checklist');
}

const CountAndId = z.tuple([z.int32(), Id]);

export async function listChecklists(
  ctx: Context,
  viewerId: string,
  query: ChecklistQuery,
): Promise<Page<Checklist>> {
  const { items, nextCursor } = await pageByKey(query, {
    key: CountAndId,
    fetch: (slice) => searchChecklists(ctx.db, viewerId, query, slice),
    keyOf: ({ trackerCount, id }): [number, string] => [trackerCount, id],
    view: (row) => row,
  });
  return { items: await withProgress(ctx, { viewerId }, viewerId, items), nextCursor };
}

export async function openSheet(
  ctx: Context,
  viewerId: string | null,
  checklistId: string,
  { userId, show, variants }: ShowQuery & { userId?: string },
): Promise<entries.Sheet & { list: ChecklistRow }> {
  const list = await requireChecklist(ctx, viewerId, checklistId, userId);
  return { list, scope: { viewerId }, ownerId: userId ?? viewerId, checklistId, show, variants };
}

/** A line that stands for a whole number names no variant. */
function asLine<Line extends StatedEntry>(entry: Line, { variants = true }: ShowQuery): Line {
  return variants ? entry : { ...entry, variant: '', language: '' };
}

export async function listEntries(
  ctx: Context,
  viewerId: string | null,
  id: string,
  query: EntryQuery,
): Promise<Page<Entry>> {
  const sheet = await openSheet(ctx, viewerId, id, query);
  return pageByKey(query, {
    key: CountAndId,
    fetch: (slice) => entries.listEntries(ctx.db, sheet, slice),
    keyOf: ({ position, id }): [number, string] => [position, id],
    view: (row) => asLine(entryView(ctx, row), query),
  });
}

export async function listAllEntries(
  ctx: Context,
  viewerId: string,
  id: string,
  query: ShowQuery,
): Promise<StatedEntry[]> {
  const stated = await entries.listStatedEntries(ctx.db, await openSheet(ctx, viewerId, id, query));
  return stated.map((entry) => asLine(entry, query));
}

export async function summariseSet(
  ctx: Context,
  viewerId: string,
  id: string,
  query: ShowQuery,
): Promise<SetSummary> {
  return entries.summarise(ctx.db, await openSheet(ctx, viewerId, id, query));
}

export async function tickEntry(
  ctx: Context,
  ownerId: string,
  checklistId: string,
  { entryId, collectionId }: { entryId: string; collectionId: string },
): Promise<Item> {
  const list = await requireChecklist(ctx, ownerId, checklistId);
  const [entry] = await entries.entriesOf(ctx.db, ownerId, [checklistId], entryId);
  const item = { ...BLANK_FACTS, ...factsOfEntry(list, found(entry, 'entry')), id: newId(), collectionId };
  await requireOwnCollection(ctx, ownerId, collectionId);
  await insertItems(ctx.db, ownerId, [item], ctx.clock.now());
  return getItem(ctx, { viewerId: ownerId }, item.id);
}
