import { MAX_FAVOURITES } from '@vitrine/domain/collections/favourites';
import type { Item } from '@vitrine/domain/collections/items';
import { requireVisiblePerson } from '#features/people/public.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict } from '#platform/http/errors.ts';
import { waitForTurn } from '../bulk/selection_repository.ts';
import { lockOwnItem } from '../items/service.ts';
import { itemView } from '../items/views.ts';
import type { Scope } from '../scope.ts';
import { deleteFavourite, insertFavourite, keepOnlyFavourites, listFavourites } from './repository.ts';

export async function getFavourites(ctx: Context, { viewerId }: Scope, ownerId: string): Promise<Item[]> {
  await requireVisiblePerson(ctx, viewerId, ownerId);
  return (await listFavourites(ctx.db, viewerId, ownerId)).map((row) => itemView(ctx, viewerId, row));
}

export function addFavourite(ctx: Context, ownerId: string, itemId: string): Promise<void> {
  return transaction(ctx, async (ctx) => {
    await waitForTurn(ctx.db, ownerId);
    const { quantity } = await lockOwnItem(ctx, ownerId, itemId);
    if (quantity === 0) throw conflict('sold_out', 'A piece that is sold out cannot be a favourite.');
    const shown = (await listFavourites(ctx.db, ownerId, ownerId)).map(({ id }) => id);
    if (shown.includes(itemId)) return;
    if (shown.length >= MAX_FAVOURITES)
      throw conflict(
        'too_many_favourites',
        `Your profile has room for ${MAX_FAVOURITES} favourites. Remove one first.`,
      );
    // One that was sold or deleted gives up its place, so that its return cannot make one too many.
    await keepOnlyFavourites(ctx.db, ownerId, shown);
    await insertFavourite(ctx.db, { itemId, ownerId, createdAt: ctx.clock.now() });
  });
}

export async function removeFavourite(ctx: Context, ownerId: string, itemId: string): Promise<void> {
  await lockOwnItem(ctx, ownerId, itemId);
  await deleteFavourite(ctx.db, itemId);
}
