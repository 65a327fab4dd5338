import { TRASH_DAYS } from '@vitrine/domain/collections';
import type { Page, PageQuery } from '@vitrine/domain/common';
import type { TrashEntry } from '@vitrine/domain/trash';
import { DAY } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { isUniqueViolation } from '#platform/database/connection.ts';
import { deleteWhenDue } from '#platform/database/expiry_repository.ts';
import { conflict, found } from '#platform/errors.ts';
import { pageById } from '#platform/paging.ts';
import { listTrash, untrashCollection } from './repository.ts';

export const TRASH_MS = TRASH_DAYS * DAY;

export const trashSweeps = [
  deleteWhenDue('items', 'trashedAt', TRASH_MS),
  deleteWhenDue('collections', 'trashedAt', TRASH_MS),
];

export function getTrash(ctx: Context, ownerId: string, query: PageQuery): Promise<Page<TrashEntry>> {
  return pageById(
    query,
    (slice) => listTrash(ctx.db, ownerId, slice),
    (row) => ({ ...row, goneAt: new Date(row.trashedAt.getTime() + TRASH_MS).toISOString() }),
  );
}

export async function restoreCollection(ctx: Context, ownerId: string, id: string): Promise<void> {
  try {
    found(await untrashCollection(ctx.db, ownerId, id), 'collection');
  } catch (error) {
    if (!isUniqueViolation(error, 'collections_name_key')) throw error;
    throw conflict('name_taken', 'Another of your collections now has this name. Rename that one first.');
  }
}
