import { TRASH_DAYS } from '@vitrine/domain/collections/collections';
import { Id, type Page } from '@vitrine/domain/core/common';
import type { TrashCounts, TrashEntry, TrashFilters, TrashQuery } from '@vitrine/domain/collections/trash';
import { z } from 'zod';
import { DAY } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { isUniqueViolation } from '#platform/database/connection.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict, found } from '#platform/http/errors.ts';
import { mediaUrl } from '#platform/http/media_urls.ts';
import { pageByKey } from '#platform/http/paging.ts';
import { updateCollection } from '../repository.ts';
import { eraseAll, eraseFromCollection } from './erasing.ts';
import { lockExpiredCollection, lockExpiredItems } from './erasing_repository.ts';
import * as trash from './repository.ts';

const TRASH_MS = TRASH_DAYS * DAY;
const LAST_SORTABLE_MS = Date.UTC(9999, 0);

/** What was trashed at or before this is gone, even if no sweep has taken it yet. */
export const oldestInTrash = (ctx: Context): Date => ctx.clock.after(-TRASH_MS);

function eraseExpiredItems(ctx: Context): Promise<number> {
  return transaction(ctx, async (ctx) => eraseAll(ctx, await lockExpiredItems(ctx.db, oldestInTrash(ctx))));
}

function eraseExpiredCollection(ctx: Context): Promise<number> {
  return transaction(ctx, async (ctx) => {
    const expired = await lockExpiredCollection(ctx.db, oldestInTrash(ctx));
    if (expired) await eraseFromCollection(ctx, expired.id);
    return expired ? 1 : 0;
  });
}

export const trashSweeps = [eraseExpiredItems, eraseExpiredCollection];

function trashView(ctx: Context, { trashedAt, photo, ...entry }: trash.TrashRow): TrashEntry {
  const goneAt = trashedAt.getTime() + TRASH_MS;
  return {
    ...entry,
    photoUrl: photo && mediaUrl(ctx, photo),
    goneAt: new Date(goneAt).toISOString(),
    daysLeft: Math.ceil((goneAt - ctx.clock.now().getTime()) / DAY),
  };
}

export function getTrash(ctx: Context, ownerId: string, query: TrashQuery): Promise<Page<TrashEntry>> {
  return pageByKey(query, {
    key: z.tuple([z.int().min(0).max(LAST_SORTABLE_MS), Id]),
    fetch: (slice) => trash.listTrash(ctx.db, ownerId, oldestInTrash(ctx), query, slice),
    keyOf: (row): trash.TrashKey => [row.trashedAt.getTime(), row.id],
    view: (row) => trashView(ctx, row),
  });
}

export function countTrash(ctx: Context, ownerId: string, filters: TrashFilters): Promise<TrashCounts> {
  return trash.countTrash(ctx.db, ownerId, oldestInTrash(ctx), filters);
}

export function restoreCollection(ctx: Context, ownerId: string, id: string): Promise<void> {
  return transaction(ctx, async (ctx) => {
    const { name } = found(
      await trash.lockUnexpiredCollection(ctx.db, ownerId, id, oldestInTrash(ctx)),
      'collection',
    );
    await updateCollection(ctx.db, id, { trashedAt: null, merged: false }).catch((error: unknown) => {
      if (!isUniqueViolation(error, 'collections_name_key')) throw error;
      throw conflict(
        'name_taken',
        `Another of your collections is now called “${name}”. Rename that one first.`,
      );
    });
  });
}

/** It expires at once, and the sweep takes what one batch leaves, so the reply does not wait for 100,000 rows. */
export function eraseCollection(ctx: Context, ownerId: string, id: string): Promise<void> {
  return transaction(ctx, async (ctx) => {
    const { trashedAt } = found(
      await trash.lockUnexpiredCollection(ctx.db, ownerId, id, oldestInTrash(ctx)),
      'collection',
    );
    if (!trashedAt) throw conflict('not_in_trash', 'Only what is in the Trash can be deleted for good.');
    await updateCollection(ctx.db, id, { trashedAt: new Date(0) });
    await eraseFromCollection(ctx, id);
  });
}
