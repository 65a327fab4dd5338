import { inserted, pocketLabel, swapped, type Placement } from '@vitrine/domain/collections/pocket_rules';
import type { Rearrangement } from '@vitrine/domain/collections/pockets';
import { SORTS, type ItemSort, type SortOrder } from '@vitrine/domain/collections/sorts';
import { countOf } from '@vitrine/domain/core/wording';
import type { Context } from '#platform/context.ts';
import { conflict, found, notFound } from '#platform/http/errors.ts';
import { allIdsInOrder } from '../finding/repository.ts';
import type { StoredCollection } from '../repository.ts';
import { placedAround, placedBetween } from './repository.ts';

export interface PocketPlan {
  description: string;
  /** Where at least the items of `after` are now. */
  before: Placement[];
  after: Placement[];
}

export async function planMoves(
  ctx: Context,
  { id, name, pocketsPerPage }: StoredCollection,
  moves: Placement[],
): Promise<PocketPlan> {
  const before = await placedAround(ctx.db, id, moves);
  const here = new Set(before.map(({ itemId }) => itemId));
  if (!moves.every(({ itemId }) => here.has(itemId))) throw notFound('item');
  const [only, another] = moves;
  const where = only && !another ? `to ${pocketLabel(only.pocket, pocketsPerPage)} of` : 'within';
  return {
    description: `${before.length > moves.length ? 'Swapped' : 'Moved'} ${countOf(moves.length, 'item')} ${where} ${name}`,
    before,
    after: swapped(before, moves),
  };
}

async function planInsert(
  ctx: Context,
  { id, name, pocketsPerPage }: StoredCollection,
  move: Placement,
): Promise<PocketPlan> {
  const around = await placedAround(ctx.db, id, [move]);
  const item = found(
    around.find(({ itemId }) => itemId === move.itemId),
    'item',
  );
  const before = await placedBetween(
    ctx.db,
    id,
    Math.min(item.pocket, move.pocket),
    Math.max(item.pocket, move.pocket),
  );
  return {
    description: `Inserted 1 item at ${pocketLabel(move.pocket, pocketsPerPage)} of ${name}`,
    before,
    after: inserted(before, item, move.pocket),
  };
}

async function planGap(
  ctx: Context,
  { id, name, pocketsPerPage }: StoredCollection,
  gap: number,
  step: 1 | -1,
): Promise<PocketPlan> {
  const before = await placedBetween(ctx.db, id, gap);
  if (step < 0 && before[0]?.pocket === gap) throw conflict('pocket_taken', 'That pocket is not empty.');
  return {
    description: `${step > 0 ? 'Left a' : 'Closed the'} gap at ${pocketLabel(gap, pocketsPerPage)} of ${name}`,
    before,
    after: before.map(({ itemId, pocket }) => ({ itemId, pocket: pocket + step })),
  };
}

async function planSort(
  ctx: Context,
  { id, name }: StoredCollection,
  sort: ItemSort,
  order: SortOrder = SORTS[sort].usualOrder,
): Promise<PocketPlan> {
  const ids = await allIdsInOrder(ctx.db, id, { sort, order });
  const keepsOrder = sort === 'pocket' && order === 'asc';
  return {
    description: keepsOrder
      ? `Closed the gaps in ${name}`
      : `Arranged ${name} by ${SORTS[sort].label.toLowerCase()}`,
    before: await placedBetween(ctx.db, id),
    after: ids.map((itemId, pocket) => ({ itemId, pocket })),
  };
}

export function planRearrangement(
  ctx: Context,
  collection: StoredCollection,
  asked: Rearrangement,
): Promise<PocketPlan> {
  switch (asked.action) {
    case 'insert':
      return planInsert(ctx, collection, asked);
    case 'open_gap':
      return planGap(ctx, collection, asked.pocket, 1);
    case 'close_gap':
      return planGap(ctx, collection, asked.pocket, -1);
    case 'sort':
      return planSort(ctx, collection, asked.sort, asked.order);
  }
}
