import type { AddedPieces, ScannedPieces } from '@vitrine/domain/collections/naming';
import {
  addCopy,
  createItem,
  editItem,
  findItem,
  pairPhotos,
  trashItem,
  unpairPhotos,
  type ItemRow,
} from '#features/collections/public.ts';
import type { Context } from '#platform/context.ts';

export async function addPieces(
  ctx: Context,
  ownerId: string,
  { items, ...changes }: ScannedPieces,
): Promise<AddedPieces> {
  await pairPhotos(ctx, ownerId, undefined, changes.photos);
  for (const id of changes.oneMoreOf.toSorted()) await addCopy(ctx, ownerId, id);
  const itemIds = [];
  for (const item of items) itemIds.push((await createItem(ctx, ownerId, item)).id);
  return { itemIds, ...changes };
}

/** Resolves to how many stay, because they have been put on sale, sold or changed since. */
export async function takeBackPieces(ctx: Context, ownerId: string, added: AddedPieces): Promise<number> {
  async function lockIfOwn(id: string): Promise<ItemRow | undefined> {
    const item = await findItem(ctx.db, { viewerId: ownerId }, id, true);
    return item?.ownerId === ownerId ? item : undefined;
  }
  let kept = added.photos.length - (await unpairPhotos(ctx, ownerId, added.photos));
  for (const id of added.oneMoreOf.toSorted()) {
    const item = await lockIfOwn(id);
    if (item && item.quantity > Math.max(1, item.heldPieces))
      await editItem(ctx, ownerId, id, { quantity: item.quantity - 1 });
    else kept++;
  }
  for (const id of added.itemIds) {
    const item = await lockIfOwn(id);
    if (item?.quantity === 1 && item.heldPieces === 0) await trashItem(ctx, ownerId, id);
    else if (item) kept++;
  }
  return kept;
}
