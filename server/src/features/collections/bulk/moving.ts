import type { Move } from '@vitrine/domain/collections/bulk';
import { countOf } from '@vitrine/domain/core/wording';
import type { Context } from '#platform/context.ts';
import { conflict } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import { requireOwnCollection } from '../access.ts';
import { refuseIfHeld, type Holdable } from '../holds.ts';
import type { Change, ItemWith } from './facts.ts';
import { findRejoins } from '../twins/joining.ts';
import type { Done } from '../undo/journal.ts';
import { splitItems } from './rewrite_repository.ts';
import { rewriteItems, writeChanges } from './rewriting.ts';
import { lockLiveItems } from './selection.ts';
import { whollySpareAmong } from './selection_repository.ts';

function piecesToMove({ title, quantity }: ItemWith<'quantity'>, { pieces, sparesOnly }: Move): number {
  if (pieces && pieces > quantity) {
    const message = `“${title}” has only ${countOf(quantity, 'piece')}.`;
    throw conflict('too_few_pieces', message, { fields: { pieces: message } });
  }
  return sparesOnly ? quantity - 1 : (pieces ?? quantity);
}

/** Pieces that leave an item become a new one, with the same photos, facts and cost per piece. */
export async function moveItems(ctx: Context, ownerId: string, move: Move): Promise<Done> {
  const { collectionId } = move;
  const { ids, homes } = await lockLiveItems(ctx, ownerId, move, collectionId);
  const target = await requireOwnCollection(ctx, ownerId, collectionId);
  const whollySpare = move.sparesOnly ? await whollySpareAmong(ctx.db, ids) : undefined;
  const wholeSpares = new Map<string, number>();
  const splits: Change[] = [];
  const held: Holdable[] = [];
  const whole = await rewriteItems(ctx, ids, {
    reads: ['collectionId', 'quantity'],
    doing: 'move items out of For Sale',
    skipListed: move.skipListed,
    destinations: [target],
    next(item) {
      if (whollySpare?.has(item.id)) wholeSpares.set(item.id, item.quantity);
      const pieces = wholeSpares.get(item.id) ?? piecesToMove(item, move);
      if (pieces === item.quantity) return { collectionId };
      if (pieces <= 0 || item.collectionId === collectionId) return null;
      if (item.quantity - pieces < item.heldPieces) held.push(item);
      else {
        const before = { collectionId: item.collectionId };
        splits.push({ id: newId(), before, after: { collectionId }, split: { originalId: item.id, pieces } });
      }
      return null;
    },
  });
  if (!move.skipListed) await refuseIfHeld(ctx.db, held, 'move so many pieces');
  await writeChanges(ctx, splits, splitItems);

  const changes = [...whole, ...splits];
  const pieces = changes.reduce((sum, { id, split }) => sum + (split?.pieces ?? wholeSpares.get(id) ?? 0), 0);
  const what =
    pieces > 0 ? countOf(pieces, move.sparesOnly ? 'spare' : 'piece') : countOf(whole.length, 'item');
  const left = new Set(changes.map(({ before }) => before.collectionId));
  return {
    description: `Moved ${what} to ${target.name}`,
    changes,
    joins: await findRejoins(ctx, ownerId, changes),
    sources: homes.filter(({ id }) => left.has(id)),
  };
}
