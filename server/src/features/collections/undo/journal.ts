import { UNDO_HOURS, type BulkResult, type PastAction } from '@vitrine/domain/collections/bulk';
import type { Audience } from '@vitrine/domain/collections/collections';
import type { Page, PageQuery } from '@vitrine/domain/core/common';
import { HOUR } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { deleteWhenDue } from '#platform/database/expiry_repository.ts';
import { newId } from '#platform/ids.ts';
import { pageById } from '#platform/http/paging.ts';
import type { Change } from '../bulk/facts.ts';
import { insertAction, listActions } from './journal_repository.ts';
import { inBatches } from '../bulk/rewriting.ts';
import type { MergeRecord } from './tables.ts';
import type { PocketRecord } from '../pockets/tables.ts';
import { joinItems } from '../twins/joining.ts';
import type { Join } from '../twins/tables.ts';

const UNDO_MS = UNDO_HOURS * HOUR;

export const forgetOldActions = deleteWhenDue('bulkActions', 'createdAt', UNDO_MS);

export const oldestUndoable = (ctx: Context): Date => ctx.clock.after(-UNDO_MS);

export interface Done {
  description: string;
  changes: Change[];
  /** The collections that items left. */
  sources?: readonly Audience[];
  merge?: MergeRecord;
  pockets?: PocketRecord;
  /** Still to be made: they belong to the action, which has no id before it is recorded. */
  joins?: Join[];
}

/** Keeps what an action changed, for its Undo. */
export async function record(
  ctx: Context,
  ownerId: string,
  { description, changes, sources = [], merge, pockets, joins = [] }: Done,
): Promise<BulkResult> {
  const count = (pockets?.changes ?? changes).length || joins.length;
  if (count === 0 && !merge) return { count: 0, description: 'Nothing needed changing', undoId: null };
  const action = {
    id: newId(),
    ownerId,
    description,
    sources: JSON.stringify(sources.map(({ id, visibility }) => ({ id, visibility }))),
    merge: JSON.stringify(merge ?? null),
    pockets: pockets && JSON.stringify(pockets),
    createdAt: ctx.clock.now(),
  };
  await insertAction(ctx.db, action, inBatches(changes));
  await joinItems(ctx, ownerId, joins, action.id);
  return { count, description, undoId: action.id };
}

export function listPastActions(ctx: Context, ownerId: string, query: PageQuery): Promise<Page<PastAction>> {
  return pageById(
    query,
    (slice) => listActions(ctx.db, ownerId, oldestUndoable(ctx), slice),
    (action) => ({ ...action, createdAt: action.createdAt.toISOString() }),
  );
}
