import type { StatedEntry } from '@vitrine/domain/checklists/checklists';
import { groupByPiece, identityOf, type Described } from '@vitrine/domain/collections/identity';
import { groupOf, numberOf } from '@vitrine/domain/collections/item_fields';
import type { Category } from '@vitrine/domain/core/categories';
import { requireOwnCollection } from '#features/collections/public.ts';
import type { Context } from '#platform/context.ts';
import { flatMapYielding } from '#platform/work/yielding.ts';
import { listPiecesIn } from './repository.ts';

function entryOf(piece: Described): StatedEntry {
  const { title = '', details = {} } = piece;
  const { name, number } = identityOf(piece);
  return {
    number: numberOf(details) ?? number,
    name: name && title,
    variant: details.variant ?? '',
    language: '',
    year: null,
  };
}

/** The largest set first. Each piece comes once, in whatever languages it is owned. */
export async function setsInCollection(
  ctx: Context,
  ownerId: string,
  collectionId: string,
): Promise<{ name: string; category: Category; entries: StatedEntry[] }[]> {
  await requireOwnCollection(ctx, ownerId, collectionId);
  const pieces = await listPiecesIn(ctx.db, collectionId);
  for (const { details } of pieces) delete details.language;
  const bySet = Map.groupBy(pieces, ({ category, pieceSet }) => `${category} ${pieceSet}`);
  const sets = await flatMapYielding(bySet.values(), (members) =>
    members.slice(0, 1).map(({ details, category }) => ({
      name: groupOf(details) ?? '',
      category,
      entries: groupByPiece(members).flatMap((copies) => copies.slice(0, 1).map(entryOf)),
    })),
  );
  return sets.sort((a, b) => b.entries.length - a.entries.length);
}
