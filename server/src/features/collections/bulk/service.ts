import type { BulkAction, BulkChanges, BulkResult } from '@vitrine/domain/collections/bulk';
import { changedFieldLabels } from '@vitrine/domain/collections/bulk_fields';
import { countOf } from '@vitrine/domain/core/wording';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict } from '#platform/http/errors.ts';
import { edited, retagged } from './edits.ts';
import { record, type Done } from '../undo/journal.ts';
import { moveItems } from './moving.ts';
import { eraseForGood } from '../trash/erasing.ts';
import { rewriteItems } from './rewriting.ts';
import { lockLiveItems, lockTrashedItems } from './selection.ts';

type Action<Name> = Extract<BulkAction, { action: Name }>;

const hashtags = (tags: string[]): string => tags.map((tag) => `#${tag}`).join(' ');

async function tagItems(ctx: Context, ownerId: string, bulk: Action<'tag'>): Promise<Done> {
  const { add = [], remove = [], skipListed } = bulk;
  const { ids } = await lockLiveItems(ctx, ownerId, bulk);
  const changes = await rewriteItems(ctx, ids, {
    reads: ['tags'],
    next: (item) => ({ tags: retagged(item, add, remove) }),
    doing: 'change tags',
    skipListed,
  });
  const items = countOf(changes.length, 'item');
  if (remove.length === 0) return { changes, description: `Added ${hashtags(add)} to ${items}` };
  if (add.length === 0) return { changes, description: `Removed ${hashtags(remove)} from ${items}` };
  return { changes, description: `Changed the tags of ${items}` };
}

async function editItems(ctx: Context, ownerId: string, bulk: Action<'edit'>): Promise<Done> {
  const { ids } = await lockLiveItems(ctx, ownerId, bulk);
  const changes = await rewriteItems(ctx, ids, {
    reads: Object.keys(bulk.changes) as (keyof BulkChanges)[],
    next: (item) => edited(item, bulk.changes, ctx.config.CURRENCY),
    doing: 'change what buyers see',
    skipListed: bulk.skipListed,
  });
  const fields = changedFieldLabels(bulk.changes).join(', ');
  return { changes, description: `Changed ${fields} on ${countOf(changes.length, 'item')}` };
}

async function trashItems(ctx: Context, ownerId: string, bulk: Action<'trash'>): Promise<Done> {
  const { ids } = await lockLiveItems(ctx, ownerId, bulk);
  const trashedAt = ctx.clock.now().toISOString();
  const changes = await rewriteItems(ctx, ids, {
    reads: ['trashedAt'],
    next: () => ({ trashedAt }),
    doing: 'delete these items',
    skipListed: bulk.skipListed,
  });
  return { changes, description: `Deleted ${countOf(changes.length, 'item')}` };
}

async function restoreItems(ctx: Context, ownerId: string, bulk: Action<'restore'>): Promise<Done> {
  const { ids } = await lockTrashedItems(ctx, ownerId, bulk);
  const changes = await rewriteItems(ctx, ids, {
    reads: ['trashedAt'],
    next: () => ({ trashedAt: null }),
    doing: 'restore these items',
  });
  return { changes, description: `Restored ${countOf(changes.length, 'item')}` };
}

async function eraseItems(ctx: Context, ownerId: string, bulk: Action<'erase'>): Promise<BulkResult> {
  const { ids, trashed } = await lockTrashedItems(ctx, ownerId, bulk);
  if (trashed < ids.length)
    throw conflict('not_in_trash', 'Only what is in the Trash can be deleted for good.');
  await eraseForGood(ctx, ownerId, ids);
  return { count: trashed, description: `Deleted ${countOf(trashed, 'item')} for good`, undoId: null };
}

function applyUndoable(
  ctx: Context,
  ownerId: string,
  bulk: Exclude<BulkAction, Action<'erase'>>,
): Promise<Done> {
  switch (bulk.action) {
    case 'move':
      return moveItems(ctx, ownerId, bulk);
    case 'tag':
      return tagItems(ctx, ownerId, bulk);
    case 'edit':
      return editItems(ctx, ownerId, bulk);
    case 'trash':
      return trashItems(ctx, ownerId, bulk);
    case 'restore':
      return restoreItems(ctx, ownerId, bulk);
  }
}

export function applyBulk(ctx: Context, ownerId: string, bulk: BulkAction): Promise<BulkResult> {
  return transaction(ctx, async (ctx) =>
    bulk.action === 'erase'
      ? eraseItems(ctx, ownerId, bulk)
      : record(ctx, ownerId, await applyUndoable(ctx, ownerId, bulk)),
  );
}
